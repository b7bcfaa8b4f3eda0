import type { LedgerTotal, Transfer } from '@marketplace/contract/api/transfers';
import { priceText } from '@marketplace/contract/money';
import type { TransferState } from '@marketplace/contract/orders/transferStates';
import { TextField } from '../../../components/forms/TextField';
import { AppText } from '../../../components/ui/AppText';
import { Column, Row } from '../../../components/ui/Layout';
import { Panel } from '../../../components/ui/Panel';
import { StatusPill } from '../../../components/ui/StatusPill';
import { joined } from '../../../domain/business/businessWords';
import type { useTransferForm } from '../../../hooks/orders/useTransferForms';
import { useWords } from '../../../hooks/useWords';
import type { Tone } from '../../../utils/theme';
import { dateText } from '../../../utils/time';
import { AmountRow } from '../Totals';

const TONES: Record<TransferState, Tone> = {
  held: 'neutral',
  disputed: 'danger',
  due: 'warning',
  sent: 'info',
  missing: 'danger',
  received: 'success',
};

export function TransferHeading({ title, transfer }: { title: string; transfer: Transfer }) {
  const { t, language } = useWords();
  const { amountMinor, currency, state, sentAt, reference } = transfer;
  return (
    <Column gap="xs">
      <AppText variant="strong">{title}</AppText>
      <Row justify="space-between" wrap>
        <AppText variant="title">{priceText(amountMinor, currency, language)}</AppText>
        <StatusPill label={t(`transfers.state.${state}`)} tone={TONES[state]} />
      </Row>
      {sentAt && (
        <AppText variant="small" selectable>
          {joined(dateText(sentAt), reference && t('orders.payment.reference', { reference }))}
        </AppText>
      )}
    </Column>
  );
}

type Sum = Exclude<keyof LedgerTotal, 'currency'>;

/** A panel for each currency, since the two are never added together. */
export function TransferTotals({ totals, rows }: { totals: LedgerTotal[]; rows: [Sum, label: string][] }) {
  const { t, language } = useWords();
  return totals.map(total => (
    <Panel key={total.currency} gap="xs">
      <AmountRow label={t('transfers.collected')} amount={priceText(total.collectedMinor, total.currency, language)} strong />
      {rows.map(([sum, label]) => (
        <AmountRow key={sum} label={label} amount={priceText(total[sum], total.currency, language)} />
      ))}
    </Panel>
  ));
}

export function ReferenceField({ form, optional }: { form: ReturnType<typeof useTransferForm>; optional?: boolean }) {
  const { t } = useWords();
  return (
    <TextField
      label={t('transfers.reference')}
      hint={t('transfers.referenceHint')}
      optional={optional}
      autoCapitalize="characters"
      autoCorrect={false}
      value={form.values.reference}
      error={form.errorAt('reference')}
      onChangeText={reference => form.edit({ reference })}
    />
  );
}
