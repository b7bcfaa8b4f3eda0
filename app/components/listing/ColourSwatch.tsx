import { COLOURS, type ColourId } from '@marketplace/contract/catalogue/colours';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { RADIUS } from '../../utils/theme';

/** Decorative: the colour's name is always written beside it. */
export function ColourSwatch({ colour }: { colour: ColourId }) {
  const styles = useStyles();
  const bands = COLOURS[colour].swatch.map(backgroundColor => ({ flex: 1, backgroundColor }));
  return (
    <View style={styles.swatch}>
      {bands.map(band => (
        <View key={band.backgroundColor} style={band} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  swatch: {
    width: 18,
    height: 18,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colours.outline,
  },
}));
