import type { CategoryId } from '@marketplace/contract/catalogue/table';
import { closestHeading } from '@marketplace/contract/search/closestHeading';
import { activeFilters, filterGroups } from '@marketplace/contract/search/filterGroups';
import { changeFilters, readFilters, type FilterChanges } from '@marketplace/contract/search/searchFilters';
import { narrowingOf, searchOf } from '@marketplace/contract/search/searchQuery';
import { useMemo } from 'react';
import { useServices } from '../../contexts/services';
import { withHeadingBefore } from '../../domain/search/gridEntries';
import { prefetchSearch, useFacetsQuery, useSearchQuery } from '../../queries/search';
import { isInitialLoad } from '../isInitialLoad';
import { useScreenParams } from '../useGo';
import { useWords } from '../useWords';
import { useSameRate } from './useExchangeRate';
import { useMyCity } from './useMyCity';
import { useMyCommune } from './useMyCommune';

const NOTHING = { items: [], data: undefined };

/**
 * The search that this screen's address describes. Each set of filters has its own cache entry, so a slow reply can never
 * replace a newer one. On a category's page that category is `fixed`: it is not a filter to remove.
 */
export function useResults(fixed?: CategoryId) {
  const { t, language } = useWords();
  const services = useServices();
  const [params, setParams] = useScreenParams('Search');
  const myCity = useMyCity().city;
  const typed = useMemo(() => readFilters(params), [params]);

  const near = myCity ?? typed.near;
  const myCommune = useMyCommune(near);
  const search = searchOf(typed, near, myCommune.commune);
  const pages = useSearchQuery(search, { persist: Boolean(fixed) && Object.keys(typed).length === 1 });
  const answer = pages.isPlaceholderData ? undefined : pages.firstPage;

  // A place or a price that the server found among the words is shown as a filter, while the box keeps what was typed.
  const spelled = answer?.spelled;
  const filters = useMemo(() => (spelled ? readFilters({ ...typed, ...spelled, q: typed.q }) : typed), [typed, spelled]);
  const counted = useFacetsQuery(narrowingOf(typed));

  // Offline, the previous search's cards and counts are hidden, or they would be taken for this one's.
  const facets = counted.isPlaceholderData && counted.isPaused ? undefined : counted.data;
  const isUnanswered = pages.isPlaceholderData && pages.isPaused;
  const groups = useMemo(
    () => filterGroups(filters, facets, language).filter(group => !fixed || group.name !== 'category'),
    [filters, facets, language, fixed]
  );
  const active = activeFilters(filters, language).filter(filter => !fixed || filter.name !== 'category');

  const changed = (changes: FilterChanges) => changeFilters('q' in changes || !spelled ? typed : { ...filters, q: spelled.q }, changes);

  function change(changes: FilterChanges) {
    const cleared = Object.fromEntries(Object.keys(params).map(name => [name, undefined]));
    setParams({ ...cleared, ...changed(changes) });
  }

  /** Removes the filters and keeps the words, unless they are all there is to remove. */
  function clear() {
    change(
      active.length > 0
        ? Object.fromEntries(active.flatMap(({ removal }) => Object.keys(removal).map(name => [name, undefined])))
        : { q: undefined }
    );
  }

  const firstClose = pages.items.findIndex(card => card.approximate);
  const items = useMemo(
    () => withHeadingBefore(pages.items, firstClose, closestHeading(t, pages.firstPage)),
    [pages.items, firstClose, pages.firstPage, t]
  );

  useSameRate(answer?.cdfPerUsd);
  return {
    filters,
    sort: search.sort,
    myCity,
    near,
    myCommune,
    groups,
    active,
    total: facets?.total ?? undefined,
    /** The first counts, which decide what options there are, have not come yet. */
    isCounting: isInitialLoad(counted),
    pages: { ...pages, items, hasNextPage: pages.hasNextPage && !pages.isPlaceholderData, ...(isUnanswered && NOTHING) },
    isUpdating: pages.isPlaceholderData && !pages.isPaused,
    correctedTo: answer?.correctedTo,
    referenced: answer?.byReference ? answer.items[0] : undefined,
    /** Every card is only close to what was asked. */
    isOnlyClose: firstClose === 0 && !isUnanswered,
    change,
    /** Asks for the cards of a change about to be made, so that they travel while the screen is drawn again. */
    prefetch: (changes: FilterChanges) => prefetchSearch(services, searchOf(changed(changes), near, myCommune.commune)),
    clear,
  };
}

export type Results = ReturnType<typeof useResults>;
