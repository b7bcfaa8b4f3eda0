import type { CartGroup, CartLine } from '@marketplace/contract/api/orders';
import { orderDeliveryMode } from '@marketplace/contract/listings/delivery';
import { priceText } from '@marketplace/contract/money';
import { AppText } from '../../components/ui/AppText';
import { Column, Divider, Row } from '../../components/ui/Layout';
import { useWords } from '../../hooks/useWords';

export function AmountRow({ label, amount, strong }: { label: string; amount: string; strong?: boolean }) {
  return (
    <Row wrap justify="space-between">
      <AppText variant={strong ? 'strong' : 'small'} colour={strong ? 'text' : 'muted'}>
        {label}
      </AppText>
      <AppText variant={strong ? 'heading' : 'small'}>{amount}</AppText>
    </Row>
  );
}

/** Under the lines of an order, or of a group that will be one. */
export function Totals({
  of,
}: {
  of: Pick<CartGroup, 'deliveryFeeMinor' | 'totalMinor' | 'currency'> & { lines: Pick<CartLine, 'deliveryMode' | 'problem'>[] };
}) {
  const { t, language } = useWords();
  const amount = (minor: number) => priceText(minor, of.currency, language);
  const mode = orderDeliveryMode(
    of.lines.filter(line => !line.problem),
    of.deliveryFeeMinor
  );
  return (
    <Column gap="sm">
      <Divider />
      <AmountRow label={t('orders.delivery')} amount={mode === 'paid' ? amount(of.deliveryFeeMinor) : t(`orders.noFee.${mode}`)} />
      <AmountRow label={t('orders.total')} amount={amount(of.totalMinor)} strong />
    </Column>
  );
}
