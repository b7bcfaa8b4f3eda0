import type { InvoiceSummary } from '@marketplace/contract/api/business';
import { StatusPill } from '../../../components/ui/StatusPill';
import { standingOf } from '../../../domain/business/businessWords';
import { useWords } from '../../../hooks/useWords';

const LOOKS = { unpaid: 'warning', partPaid: 'info', paid: 'success', cancelled: 'neutral' } as const;

export function InvoicePill({ invoice }: { invoice: InvoiceSummary }) {
  const { t } = useWords();
  const standing = standingOf(invoice);
  return <StatusPill label={t(`business.invoices.status.${standing}`)} tone={LOOKS[standing]} />;
}

export function VoidPill() {
  const { t } = useWords();
  return <StatusPill label={t('business.payments.voided')} tone="danger" />;
}
