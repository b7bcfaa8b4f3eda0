import { CATEGORY_IDS } from '@marketplace/contract/catalogue/table';
import { LIMITS } from '@marketplace/contract/limits';
import { isSearchable, shopSections, type ShopSection } from '@marketplace/contract/shops/shopSections';
import { useState } from 'react';
import { useShopCategoriesQuery, useShopListingsQuery, useShopQuery, useShopServicesQuery } from '../../queries/shops';
import { useUser } from '../accounts/useUser';
import { isInitialLoad } from '../isInitialLoad';
import { useExchangeRate } from '../search/useExchangeRate';
import { useDebouncedCallback } from '../useDebouncedCallback';
import { useScreenParams } from '../useGo';
import { useWords } from '../useWords';

/** What narrows a shop's goods. It is kept in the website's address, so that Back and a copied link keep it. */
export type ShopFilters = Partial<Record<'q' | 'category' | 'kind', string>>;

export function useShopScreen(id: string) {
  const { language } = useWords();
  const [params, setParams] = useScreenParams('Shop');
  const filters = {
    q: params.q?.slice(0, LIMITS.queryMax),
    category: CATEGORY_IDS.find(known => known === params.category),
    kind: params.kind,
  };
  const [typed, setTyped] = useState(filters.q ?? '');
  const searchSoon = useDebouncedCallback((text: string) => setParams({ q: text.trim() || undefined }));

  const shop = useShopQuery(id, { persist: true });
  const listings = useShopListingsQuery(id, filters);
  const categories = useShopCategoriesQuery(id);
  const services = useShopServicesQuery(id);
  const counts = categories.data?.items ?? [];
  // The cards wait for the rate, so it is asked for with the rest and not a round trip later.
  useExchangeRate();
  const user = useUser();

  const choose = (section?: ShopSection) => setParams({ category: section?.filter.category, kind: section?.filter.kind });
  function type(text: string) {
    setTyped(text);
    searchSoon(text);
  }
  function clear() {
    type('');
    setParams({ q: undefined, category: undefined, kind: undefined });
  }

  return {
    shop,
    // Categories and services go above the listings, which wait rather than be pushed down.
    isSettling: isInitialLoad(categories) || isInitialLoad(services),
    listings: { ...listings, refetch: () => Promise.all([shop.refetch(), listings.refetch(), categories.refetch()]) },
    isOwn: user?.shopId === id,
    isBlocked: user?.blockedIds.includes(id) ?? false,
    finder: {
      ...{ filters, typed, type, choose, clear },
      isNarrowed: Object.values(filters).some(Boolean),
      hasSearch: isSearchable(counts) || typed !== '',
      sections: shopSections(counts, language),
    },
  };
}

export type GoodsFinder = ReturnType<typeof useShopScreen>['finder'];
