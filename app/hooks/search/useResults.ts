import type { Sent } from '@marketplace/contract/api/index';
import type { CategoryId } from '@marketplace/contract/catalogue/table';
import { useMemo } from 'react';
import { activeFilters, filterGroups } from '../../domain/search/filterGroups';
import { changeFilters, readFilters, type FilterChanges } from '../../domain/search/searchFilters';
import { spelledFilters } from '../../domain/search/spelledFilters';
import { useFacetsQuery, useSearchQuery } from '../../queries/search';
import { isInitialLoad } from '../isInitialLoad';
import { useScreenParams } from '../useGo';
import { useWords } from '../useWords';
import { useSameRate } from './useExchangeRate';
import { useMyCity } from './useMyCity';

const NOTHING = { items: [], data: undefined };

/**
 * The search that this screen's address describes. Each set of filters has its own cache entry, so a slow reply can never
 * replace a newer one. On a category's page that category is `fixed`: it is not a filter to remove.
 */
export function useResults(fixed?: CategoryId) {
  const { language } = useWords();
  const [params, setParams] = useScreenParams('Search');
  const myCity = useMyCity().city;
  const filters = useMemo(() => readFilters(params), [params]);

  const { sort: asked, near = myCity, ...narrowing } = filters;
  const isPossible = asked === 'nearest' ? Boolean(near) : asked !== 'relevance' || Boolean(filters.q);
  const sort = (isPossible ? asked : undefined) ?? (filters.q ? 'relevance' : 'newest');
  const query = narrowing as Sent<'GET /search/facets', 'query'>;
  const pages = useSearchQuery(
    { ...query, sort, near: sort === 'nearest' ? near : undefined },
    { persist: Boolean(fixed) && Object.keys(filters).length === 1 }
  );
  const counted = useFacetsQuery(query);

  // Offline, the previous search's cards and counts are hidden, or they would be taken for this one's.
  const facets = counted.isPlaceholderData && counted.isPaused ? undefined : counted.data;
  const isUnanswered = pages.isPlaceholderData && pages.isPaused;
  const groups = useMemo(
    () => filterGroups(filters, facets, language).filter(group => !fixed || group.name !== 'category'),
    [filters, facets, language, fixed]
  );
  const active = activeFilters(filters, language).filter(filter => !fixed || filter.name !== 'category');

  function change(changes: FilterChanges) {
    const cleared = Object.fromEntries(Object.keys(params).map(name => [name, undefined]));
    setParams({ ...cleared, ...changeFilters(filters, changes) });
  }

  /** Removes the filters and keeps the words, unless they are all there is to remove. */
  function clear() {
    change(
      active.length > 0
        ? Object.fromEntries(active.flatMap(({ removal }) => Object.keys(removal).map(name => [name, undefined])))
        : { q: undefined }
    );
  }

  const spelled = useMemo(() => spelledFilters(filters.q), [filters.q]);
  const proposal = spelled && {
    labels: activeFilters(readFilters(spelled), language).map(({ label }) => label),
    accept: () => change(spelled),
  };

  const answer = pages.isPlaceholderData ? undefined : pages.firstPage;
  useSameRate(answer?.cdfPerUsd);
  return {
    filters,
    sort,
    myCity,
    groups,
    active,
    total: facets?.total ?? undefined,
    /** The first counts, which decide what options there are, have not come yet. */
    isCounting: isInitialLoad(counted),
    pages: { ...pages, hasNextPage: pages.hasNextPage && !pages.isPlaceholderData, ...(isUnanswered && NOTHING) },
    isUpdating: pages.isPlaceholderData && !pages.isPaused,
    correctedTo: answer?.correctedTo,
    referenced: answer?.byReference ? answer.items[0] : undefined,
    /** A place or a price among the words, offered as filters. */
    proposal,
    change,
    clear,
  };
}

export type Results = ReturnType<typeof useResults>;
