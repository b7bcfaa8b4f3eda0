import type { CartLine, OrderLine } from '@marketplace/contract/api/orders';
import { priceText, type Currency } from '@marketplace/contract/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { InFrancs } from '../../components/ui/InFrancs';
import { Column, Row } from '../../components/ui/Layout';
import { Picture } from '../../components/ui/Picture';
import { Touchable } from '../../components/ui/Touchable';
import { sizeText } from '../../domain/orders/orderWords';
import { useGo } from '../../hooks/useGo';
import { usePriceWithFrancs } from '../../hooks/usePriceWithFrancs';
import { useWords } from '../../hooks/useWords';
import { RADIUS } from '../../utils/theme';

export const LINE_PHOTO_WIDTH = 64;

export function LinePhoto({ photo }: Pick<OrderLine, 'photo'>) {
  return photo && <Picture photo={photo} size="thumb" style={styles.photo} />;
}

/** An item in the cart or in an order. Pressing it opens the listing. */
export function LineSummary({ line, currency, trailing }: { line: CartLine | OrderLine; currency: Currency; trailing?: ReactNode }) {
  const { t, language } = useWords();
  const go = useGo();
  const price = usePriceWithFrancs();
  const each = line.qty > 1 && `${line.qty} × ${price(line.priceMinor, currency)}`;
  const details = [sizeText(line, language), each, line.deliveryMode === 'collection' && t('listings.delivery.collection')]
    .filter(Boolean)
    .join(' · ');

  return (
    <Row align="flex-start" gap="none">
      <Touchable role="link" style={styles.link} onPress={() => go.to('Listing', { ref: line.listingId })}>
        <Row gap="md" align="flex-start">
          <LinePhoto photo={line.photo} />
          <Column gap="xxs" grow>
            <AppText numberOfLines={2}>{line.title}</AppText>
            {details ? (
              <AppText variant="small" colour="muted">
                {details}
              </AppText>
            ) : null}
            <AppText variant="strong">{priceText(line.priceMinor * line.qty, currency, language)}</AppText>
            <InFrancs minor={line.priceMinor * line.qty} currency={currency} />
          </Column>
        </Row>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, minWidth: 0 },
  photo: { width: LINE_PHOTO_WIDTH, height: 72, borderRadius: RADIUS.md },
});
