import type { Order } from '@marketplace/contract/api/orders';
import { mdiFileDocumentOutline } from '@mdi/js';
import { Button } from '../../../components/Button';
import { useReply } from '../../../hooks/api/useReply';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';

/** On a seller's order: opens its invoice, or starts one. */
export function OrderInvoiceButton({ order }: { order: Order }) {
  const { t } = useWords();
  const go = useGo();
  const { data } = useReply('GET /invoices', { query: { orderId: order.id }, enabled: order.side === 'seller' });
  const invoice = data?.items[0];
  if (!data || (!invoice && order.status === 'cancelled')) return null;
  return (
    <Button
      variant="secondary"
      icon={mdiFileDocumentOutline}
      label={t(invoice ? 'business.invoices.view' : 'business.invoices.create')}
      onPress={() => (invoice ? go.to('Invoice', { id: invoice.id }) : go.to('NewInvoice', { orderId: order.id }))}
    />
  );
}
