import type { Invoice, LedgerPayment } from '@marketplace/contract/api/business';
import { useMutation } from '@tanstack/react-query';
import { EXPORT_WAY, exportPdf } from '../../services/business/exportPdf';
import { invoicePaper, paperHtml, receiptPaper } from '../../services/business/paper';
import { log } from '../../utils/log';
import { useWords } from '../useWords';

export function usePaperExport(source: Invoice | LedgerPayment) {
  const { language } = useWords();
  const { mutate, isPending, isError } = useMutation({
    networkMode: 'always',
    mutationFn() {
      const paper = 'receiptNo' in source ? receiptPaper(source) : invoicePaper(source);
      return exportPdf(paperHtml(paper, language), paper.number);
    },
    onError: error => log.warn(error),
  });
  return { way: EXPORT_WAY, start: () => mutate(), isBusy: isPending, hasFailed: isError };
}
