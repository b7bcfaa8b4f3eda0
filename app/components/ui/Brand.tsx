import { PRODUCT_NAME } from '@marketplace/contract/language';
import { mdiStorefront } from '@mdi/js';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function BrandMark({ size = 32 }: { size?: number }) {
  const shape = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View style={[useStyles().mark, shape]}>
      <Icon path={mdiStorefront} size={size * 0.68} colour="onPrimary" />
    </View>
  );
}

/** The mark and the product's name. `stacked` puts one word on each line, to leave a phone's bar room for the search box. */
export function Brand({ stacked }: { stacked?: boolean }) {
  const styles = useStyles();
  return (
    <Row>
      <BrandMark />
      <AppText variant="title" colour="primary" maxFontSizeMultiplier={1.3} style={stacked && styles.stacked}>
        {stacked ? PRODUCT_NAME.replace(' ', '\n') : PRODUCT_NAME}
      </AppText>
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  stacked: { fontSize: 15, lineHeight: 17 },
  mark: { alignItems: 'center', justifyContent: 'center', backgroundColor: colours.primary },
}));
