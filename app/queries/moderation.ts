import type { Sent } from '@marketplace/contract/api/index';
import type { PendingListing, QueueFilter } from '@marketplace/contract/api/moderationFields';
import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const usePendingListingsQuery = (filter: QueueFilter) =>
  useApiInfiniteQuery('GET /moderation/listings', { query: { ...filter, free: 'true', priceEdits: 'false' }, keepPrevious: true });

export const usePendingListingQuery = (id: string, listed?: PendingListing) =>
  useApiQuery('GET /moderation/listings/:id', { params: { id }, placeholderData: listed, gcTime: 0 });

export const useCasesQuery = () => useApiInfiniteQuery('GET /moderation/cases', { query: { free: 'true' } });

export const useCaseQuery = (id: string) => useApiQuery('GET /moderation/cases/:id', { params: { id }, gcTime: 0 });

export const useCaseReportsQuery = (id: string, enabled: boolean) =>
  useApiInfiniteQuery('GET /moderation/cases/:id/reports', { params: { id }, query: { limit: 100 }, enabled });

export const useDecisionLogQuery = (query?: Sent<'GET /moderation/decisions', 'query'>) =>
  useApiInfiniteQuery('GET /moderation/decisions', { query });

export const useShopDirectoryQuery = (q: string | undefined) =>
  useApiInfiniteQuery('GET /moderation/shops', { query: { q }, keepPrevious: true });

export const useShopRecordQuery = (id: string) => useApiQuery('GET /moderation/shops/:id', { params: { id } });

export const useAccountDirectoryQuery = (q: string | undefined) =>
  useApiInfiniteQuery('GET /moderation/accounts', { query: { q }, keepPrevious: true });

export const useAccountRecordQuery = (id: string) => useApiQuery('GET /moderation/accounts/:id', { params: { id }, staleTime: 0 });

export const useCurrentRateQuery = () => useApiQuery('GET /exchange-rate');

// A refusal usually means that someone else acted first.
const DECISION = { showsOwnError: true, refetchOnError: ['/moderation'] } as const;

export const useDecideListingMutation = mutationHook('POST /moderation/listings/:id/decision', DECISION);
export const useDecideCaseMutation = mutationHook('POST /moderation/cases/:id/decision', DECISION);
export const useReverseDecisionMutation = mutationHook('POST /moderation/decisions/:id/reversal', DECISION);
export const useSuspendAccountMutation = mutationHook('POST /moderation/accounts/:id/suspension', DECISION);
export const useSuspendShopMutation = mutationHook('POST /moderation/shops/:id/suspension', DECISION);
export const useResetShopMutation = mutationHook('POST /moderation/shops/:id/reset', DECISION);
export const useDismissReporterMutation = mutationHook('POST /moderation/accounts/:id/dismissal', DECISION);
export const useStopReportingMutation = mutationHook('POST /moderation/accounts/:id/reporting-stop', DECISION);
export const useApproveTogetherMutation = mutationHook('POST /moderation/approvals');
export const useClaimBatchMutation = mutationHook('POST /moderation/batches', { showsOwnError: true });
export const useClaimMutation = mutationHook('POST /moderation/claims', { showsOwnError: true });
export const useBadgeMutation = mutationHook('PUT /moderation/shops/:id/badge', DECISION);
export const useSetRateMutation = mutationHook('PUT /moderation/exchange-rate');
