import type { Page } from '@marketplace/contract/api/fields';
import type { Reply } from '@marketplace/contract/api/index';
import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../contexts/services';
import type { CallInput, ItemOf, LastArgument, LooseInput, PagedCall } from '../services/api/calls';
import type { ApiClient } from '../services/api/client';
import { pagesKey } from '../services/api/queries';
import { persistence, type Persistence } from './useApiQuery';

interface Options extends Persistence {
  enabled?: boolean;
  staleTime?: number;
  meta?: QueryMeta;
  /** Shows the earlier list while one with other input loads. */
  keepPrevious?: boolean;
}

export type Pages<Item, PageReply = unknown> = UseInfiniteQueryResult<InfiniteData<PageReply>> & {
  items: Item[];
  /** For what a list's reply holds beside its items, such as counts. */
  firstPage: PageReply | undefined;
};

export const pagesQuery = <C extends PagedCall>(api: ApiClient, call: C, { params, query }: LooseInput) =>
  infiniteQueryOptions({
    queryKey: pagesKey(call, { params, query }),
    queryFn: ({ pageParam, signal }) => api.send(call, { params, query: { ...(query as object), cursor: pageParam || undefined }, signal }),
    initialPageParam: '',
    getNextPageParam: page => (page as Page<unknown>).nextCursor,
  });

/** A `{ items, nextCursor }` call, page after page. */
export function useApiInfiniteQuery<C extends PagedCall>(
  call: C,
  ...[given]: LastArgument<CallInput<C> & Options>
): Pages<ItemOf<C>, Reply<C>> {
  const { api } = useServices();
  const { params, query, body, persist, keepPrevious, ...options } = (given ?? {}) as LooseInput & Options;
  const result = useInfiniteQuery({
    ...pagesQuery(api, call, { params, query }),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...persistence(persist),
    ...options,
  });
  const pages = result.data?.pages;
  const items = useMemo(() => pages?.flatMap(page => (page as Page<ItemOf<C>>).items) ?? [], [pages]);
  return { ...result, items, firstPage: pages?.[0] };
}
