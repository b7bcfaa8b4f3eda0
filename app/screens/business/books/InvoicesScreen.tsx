import { priceText } from '@marketplace/contract/money';
import { mdiFileDocumentOutline, mdiPlus } from '@mdi/js';
import { Button } from '../../../components/ui/Button';
import { PagedList } from '../../../components/ui/PagedList';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { joined } from '../../../domain/business/businessWords';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { useInvoicesQuery } from '../../../queries/invoices';
import { dateText } from '../../../utils/time';
import { EntryCard } from '../EntryCard';
import { forSellers } from '../forSellers';
import { InvoicePill } from './InvoicePill';

export const InvoicesScreen = forSellers(function Invoices() {
  const { t, language } = useWords();
  const go = useGo();
  const pages = useInvoicesQuery();
  const add = <Button icon={mdiPlus} label={t('business.invoices.create')} onPress={() => go.to('NewInvoice')} />;
  return (
    <ScreenFrame title={t('business.invoices.title')} scrolls={false} footer={add}>
      <PagedList
        pages={pages}
        empty={{ icon: mdiFileDocumentOutline, title: t('business.invoices.none'), hint: t('business.invoices.noneHint') }}
        renderItem={invoice => (
          <EntryCard
            title={invoice.customerName}
            amount={priceText(invoice.totalMinor, invoice.currency, language)}
            caption={joined(invoice.number, dateText(invoice.createdAt))}
            mark={<InvoicePill invoice={invoice} />}
            onPress={() => go.to('Invoice', { id: invoice.id })}
          />
        )}
      />
    </ScreenFrame>
  );
});
