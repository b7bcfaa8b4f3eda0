import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../utils/theme';
import { AppText } from './AppText';

const MOST_SHOWN = 99;

/** Draws nothing for zero. */
export function CountBadge({ count, style }: { count?: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="tag" colour="onDanger" maxFontSizeMultiplier={1.3}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colours.danger,
  },
}));
