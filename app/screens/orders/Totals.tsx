import type { Cart, CartGroup, CartLine } from '@marketplace/contract/api/orders';
import { orderDeliveryMode } from '@marketplace/contract/listings/delivery';
import { priceText, type Currency } from '@marketplace/contract/money';
import { AppText } from '../../components/ui/AppText';
import { Column, Divider, Row } from '../../components/ui/Layout';
import { totalsText } from '../../domain/orders/orderWords';
import { useFrancs } from '../../hooks/useFrancs';
import { useWords } from '../../hooks/useWords';

export function AmountRow({ label, amount, note, strong }: { label: string; amount: string; note?: string; strong?: boolean }) {
  return (
    <Column gap="none">
      <Row wrap justify="space-between">
        <AppText variant={strong ? 'strong' : 'small'} colour={strong ? 'text' : 'muted'}>
          {label}
        </AppText>
        <AppText variant={strong ? 'heading' : 'small'}>{amount}</AppText>
      </Row>
      {note && (
        <Row justify="flex-end">
          <AppText variant="small" colour="muted">
            {note}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

/** An amount that a buyer sees, with the franc figure of one in dollars. */
export function PriceRow({ label, minor, currency, strong }: { label: string; minor: number; currency: Currency; strong?: boolean }) {
  const { language } = useWords();
  return <AmountRow label={label} amount={priceText(minor, currency, language)} note={useFrancs()(minor, currency)} strong={strong} />;
}

export function CartTotal({ totals }: Pick<Cart, 'totals'>) {
  const { t, language } = useWords();
  const { CDF, USD = 0 } = totals;
  const francs = useFrancs()(USD, 'USD');
  // Beside a total in francs, the figure must say which part it converts.
  const note = francs && CDF ? `${priceText(USD, 'USD', language)} ${francs}` : francs;
  return <AmountRow label={t('orders.total')} amount={totalsText(totals, language)} note={note} strong />;
}

/** Under the lines of an order, or of a group that will be one. */
export function Totals({
  of,
}: {
  of: Pick<CartGroup, 'deliveryFeeMinor' | 'totalMinor' | 'currency'> & { lines: Pick<CartLine, 'deliveryMode' | 'problem'>[] };
}) {
  const { t } = useWords();
  const mode = orderDeliveryMode(
    of.lines.filter(line => !line.problem),
    of.deliveryFeeMinor
  );
  return (
    <Column gap="sm">
      <Divider />
      {mode === 'paid' ? (
        <PriceRow label={t('orders.delivery')} minor={of.deliveryFeeMinor} currency={of.currency} />
      ) : (
        <AmountRow label={t('orders.delivery')} amount={t(`orders.noFee.${mode}`)} />
      )}
      <PriceRow label={t('orders.total')} minor={of.totalMinor} currency={of.currency} strong />
    </Column>
  );
}
