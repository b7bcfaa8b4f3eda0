import { priceText, type Currency } from '@marketplace/contract/money';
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
export function Totals({ of }: { of: { deliveryFeeMinor: number; totalMinor: number; currency: Currency } }) {
  const { t, language } = useWords();
  const amount = (minor: number) => priceText(minor, of.currency, language);
  return (
    <Column gap="sm">
      <Divider />
      <AmountRow label={t('orders.delivery')} amount={of.deliveryFeeMinor ? amount(of.deliveryFeeMinor) : t('orders.free')} />
      <AmountRow label={t('orders.total')} amount={amount(of.totalMinor)} strong />
    </Column>
  );
}
