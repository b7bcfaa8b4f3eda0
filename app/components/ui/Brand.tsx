import { PRODUCT_NAME } from '@marketplace/contract/language';
import { stackedName } from '@marketplace/contract/site/brand';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { Row } from './Layout';

/** The mark and the product's name. */
export function Brand({ stacked }: { stacked?: boolean }) {
  return (
    <Row>
      <BrandMark />
      <AppText variant="title" colour="primary" maxFontSizeMultiplier={1.3} style={stacked && styles.stacked}>
        {stacked ? stackedName(PRODUCT_NAME) : PRODUCT_NAME}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ stacked: { fontSize: 15, lineHeight: 17 } });
