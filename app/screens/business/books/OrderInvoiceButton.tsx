import type { Order } from '@marketplace/contract/api/orders';
import { mdiFileDocumentOutline } from '@mdi/js';
import { Button } from '../../../components/ui/Button';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';

/** Opens the order's invoice for either side, or lets the seller start one. */
export function OrderInvoiceButton({ order }: { order: Order }) {
  const { t } = useWords();
  const go = useGo();
  const { invoiceId } = order;
  if (!invoiceId && (order.side === 'buyer' || order.status === 'cancelled')) return null;
  return (
    <Button
      variant="secondary"
      icon={mdiFileDocumentOutline}
      label={t(invoiceId ? 'business.invoices.view' : 'business.invoices.create')}
      onPress={() => (invoiceId ? go.to('Invoice', { id: invoiceId }) : go.to('NewInvoice', { orderId: order.id }))}
    />
  );
}
