import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../utils/theme';
import { AppText } from '../ui/AppText';

/** A short mark that stays readable over any photo: orange for a discount, dark otherwise. */
export function PhotoTag({ text, deal }: { text: string; deal?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, deal && styles.deal]}>
      <AppText variant="tag" colour={deal ? 'onDeal' : 'onPhoto'} maxFontSizeMultiplier={1.5}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  tag: { paddingHorizontal: 6, paddingVertical: SPACE.xxs, borderRadius: RADIUS.sm + 2, backgroundColor: colours.photoBackdrop },
  deal: { backgroundColor: colours.dealFill },
}));
