import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useInvoicesQuery = () => useApiInfiniteQuery('GET /invoices', { persist: true, staleTime: 0 });

export const useInvoiceQuery = (id: string) => useApiQuery('GET /invoices/:id', { params: { id }, persist: true, staleTime: 0 });

export const useIssueInvoiceMutation = mutationHook('POST /invoices');
export const useCancelInvoiceMutation = mutationHook('POST /invoices/:id/cancel', { refetchOnError: ['/invoices'] });
