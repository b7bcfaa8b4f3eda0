import type { Invoice, LedgerPayment } from '@marketplace/contract/api/business';
import { mdiPrinterOutline, mdiShareVariantOutline } from '@mdi/js';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { useDocumentExport } from '../../../hooks/business/useDocumentExport';
import { useWords } from '../../../hooks/useWords';

export function ExportButton({ source, variant }: { source: Invoice | LedgerPayment; variant: 'primary' | 'secondary' }) {
  const { t } = useWords();
  const { way, start, isBusy, hasFailed } = useDocumentExport(source);
  const icon = way === 'share' ? mdiShareVariantOutline : mdiPrinterOutline;
  return (
    <>
      {hasFailed && <Callout tone="danger" text={t('business.invoices.exportFailed')} />}
      <Button variant={variant} icon={icon} label={t(`business.invoices.${way}`)} busy={isBusy} onPress={start} />
    </>
  );
}
