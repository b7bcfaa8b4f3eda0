import type { PageReply } from '@marketplace/contract/site/serverPage';
import { covers } from '@marketplace/contract/stalePaths';
import { onlineManager, QueryClient, type InfiniteData, type Query, type QueryFilters } from '@tanstack/react-query';
import { CallFailure } from '../../utils/failure';
import { pathOf, type LooseInput, type ReadCall } from './calls';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: CallFailure;
  }
}

const FRESH_MS = 30_000;
const RETRIES = 2;
const PAGES_WORTH_REFETCHING = 3;

/** Keys start with the concrete path, so that the server can name what is stale. */
export const replyKey = (call: ReadCall, input: LooseInput = {}) => [pathOf(call, input.params), input.query ?? {}, 'reply'] as const;
export const pagesKey = (call: ReadCall, input: LooseInput = {}) => [pathOf(call, input.params), input.query ?? {}, 'pages'] as const;

/** Keeps replies that came another way, for a screen that reads them whole or as a list's first page. */
export function keepReplies(queryClient: QueryClient, replies: PageReply[]): void {
  for (const { call, input, reply } of replies) {
    queryClient.setQueryData(replyKey(call, input), reply);
    if ('nextCursor' in reply) queryClient.setQueryData(pagesKey(call, input), { pages: [reply], pageParams: [''] });
  }
}

export const underPaths = (paths: readonly string[]): QueryFilters => ({
  predicate: ({ queryKey: [path] }) => covers(paths, String(path)),
});

/** A list refetches every page it holds, which for a long scroll costs too much to do unasked. */
export const isCheapToRefetch = (query: Pick<Query, 'state'>): boolean =>
  ((query.state.data as Partial<InfiniteData<unknown>> | null | undefined)?.pages?.length ?? 0) <= PAGES_WORTH_REFETCHING;

function isWorthRetrying(failures: number, error: unknown): boolean {
  if (!(error instanceof CallFailure && error.isPassing)) return false;
  // Offline, the retry waits for the network. Online, a timeout has already kept the person waiting: show the retry button.
  return !onlineManager.isOnline() || (failures < RETRIES && error.code !== 'timeout');
}

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: FRESH_MS,
        retry: isWorthRetrying,
        refetchOnWindowFocus: isCheapToRefetch,
        refetchOnReconnect: isCheapToRefetch,
      },
      // Offline, a write fails at once and says so, rather than being sent later unannounced.
      mutations: { networkMode: 'always' },
    },
  });
