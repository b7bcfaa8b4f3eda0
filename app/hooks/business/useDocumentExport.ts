import type { Invoice, LedgerPayment } from '@marketplace/contract/api/business';
import { useMutation } from '@tanstack/react-query';
import { useExchangeRateQuery } from '../../queries/exchangeRate';
import { invoiceDocument, documentHtml, receiptDocument } from '../../services/business/documents';
import { EXPORT_WAY, exportPdf } from '../../services/business/exportPdf';
import { log } from '../../utils/log';
import { useWords } from '../useWords';

export function useDocumentExport(source: Invoice | LedgerPayment) {
  const { language } = useWords();
  const { data, dataUpdatedAt } = useExchangeRateQuery();
  const { mutate, isPending, isError } = useMutation({
    networkMode: 'always',
    mutationFn() {
      const printable = 'receiptNo' in source ? receiptDocument(source) : invoiceDocument(source);
      return exportPdf(documentHtml(printable, language, data && { cdfPerUsd: data.cdfPerUsd, at: dataUpdatedAt }), printable.number);
    },
    onError: error => log.warn(error),
  });
  return { way: EXPORT_WAY, start: () => mutate(), isBusy: isPending, hasFailed: isError };
}
