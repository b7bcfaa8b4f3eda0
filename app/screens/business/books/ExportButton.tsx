import type { Invoice, LedgerPayment } from '@marketplace/contract/api/business';
import { mdiPrinterOutline, mdiShareVariantOutline } from '@mdi/js';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { usePaperExport } from '../../../hooks/business/usePaperExport';
import { useWords } from '../../../hooks/useWords';

export function ExportButton({ source, variant }: { source: Invoice | LedgerPayment; variant: 'primary' | 'secondary' }) {
  const { t } = useWords();
  const { way, start, isBusy, hasFailed } = usePaperExport(source);
  const icon = way === 'share' ? mdiShareVariantOutline : mdiPrinterOutline;
  return (
    <>
      {hasFailed && <Callout tone="danger" text={t('business.invoices.exportFailed')} />}
      <Button variant={variant} icon={icon} label={t(`business.invoices.${way}`)} busy={isBusy} onPress={start} />
    </>
  );
}
