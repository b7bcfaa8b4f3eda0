import type { Reply } from '@marketplace/contract/api/index';
import type { QueryClient } from '@tanstack/react-query';
import { replyKey } from '../services/api/queries';
import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export type OpenReport = Reply<'GET /me/reports/open'>['items'][number];

export const useOwnReportsQuery = () => useApiInfiniteQuery('GET /me/reports');

export const useOpenReportsQuery = (enabled: boolean) =>
  useApiQuery('GET /me/reports/open', { enabled, persist: true, staleTime: 10 * 60_000 });

/** Shows at once that the target has this open report, or none. */
export async function keepOpenReport(queryClient: QueryClient, targetId: string, report?: OpenReport): Promise<void> {
  const queryKey = replyKey('GET /me/reports/open');
  // A fetch begun before the write would answer with the older list.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<{ items: OpenReport[] }>(queryKey, held => ({
    items: [...(held?.items ?? []).filter(other => other.targetId !== targetId), ...(report ? [report] : [])],
  }));
  void queryClient.invalidateQueries({ queryKey });
}

// A second report of the same thing amends the first.
export const useReportMutation = mutationHook('POST /reports', { takesCorrections: true });
export const useTakeBackReportMutation = mutationHook('DELETE /reports/:id');
export const useNumberCheckMutation = mutationHook('POST /number-checks', { showsOwnError: true });

export const useListingWarningQuery = (id: string) => useApiQuery('GET /listings/:id/warning', { params: { id } });

/** The key of the uploads that go with a report or an answer. */
export const ATTACHING = ['attachments'];
