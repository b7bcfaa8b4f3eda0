import type { Language } from '@marketplace/contract/language';
import type { TransferState } from '@marketplace/contract/orders/transferStates';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { showFailure } from '../contexts/toasts';
import { saveCsv } from '../services/moderation/saveCsv';
import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';

const EXPORT_TIMEOUT_MS = 120_000;

export const usePayoutsQuery = () => useApiInfiniteQuery('GET /me/payouts', { persist: true, staleTime: 0 });

export const useLedgerQuery = (state: TransferState) => useApiInfiniteQuery('GET /moderation/ledger', { query: { state }, staleTime: 0 });

export const useMoveTransferMutation = mutationHook('PATCH /orders/:id/transfers/:transferId', {
  refetchOnError: ['/orders', '/me/payouts'],
});

const ON_THE_LEDGER = { refetchOnError: ['/moderation/ledger'] } as const;
export const useRecordTransferMutation = mutationHook('PUT /moderation/ledger/:id/transfer', ON_THE_LEDGER);
export const useUndoTransferMutation = mutationHook('DELETE /moderation/ledger/:id/transfer', ON_THE_LEDGER);
export const useRefundEntryMutation = mutationHook('POST /moderation/ledger/:id/refund', ON_THE_LEDGER);

export function useLedgerExport() {
  const { api } = useServices();
  return useMutation({
    async mutationFn({ language, name }: { language: Language; name: string }) {
      const csv: unknown = await api.call('GET /moderation/ledger.csv', { query: { language }, timeoutMs: EXPORT_TIMEOUT_MS });
      // Reading a reply as text drops the mark by which a spreadsheet knows UTF-8.
      await saveCsv(String(csv).replace(/^\uFEFF?/, '\uFEFF'), name);
    },
    onError: showFailure,
  });
}
