import { placeText } from '@marketplace/contract/cities';
import { priceNow } from '@marketplace/contract/listings/pricing';
import type { RefetchOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../contexts/services';
import { withFolds, withHeadingBefore } from '../../domain/search/gridEntries';
import { restartFeed, useDealsQuery, useFeedQuery } from '../../queries/search';
import { isInitialLoad } from '../isInitialLoad';
import { useNow } from '../useNow';
import { useWords } from '../useWords';
import { useExchangeRate } from './useExchangeRate';
import { useMyCity } from './useMyCity';

const DEALS_SHOWN = 10;

export function useHomeScreen() {
  const { t } = useWords();
  const services = useServices();
  const now = useNow();
  const { city, isKnown } = useMyCity();
  const feed = useFeedQuery(city, isKnown);
  const deals = useDealsQuery({ city, varied: true, limit: DEALS_SHOWN }, isKnown);
  const cards = feed.items;
  const rate = useExchangeRate();

  const entries = useMemo(() => {
    const firstElsewhere = city ? cards.findIndex(card => card.city !== city) : -1;
    const hint = city && firstElsewhere === 0 ? t('search.noneInCity', { city: placeText(city) }) : undefined;
    return withFolds(withHeadingBefore(cards, firstElsewhere, { id: 'elsewhere', heading: t('search.otherCities'), hint }));
  }, [cards, city, t]);

  /** Starts again from the first page, however far the person had scrolled. */
  function refetch(options?: RefetchOptions) {
    const isLong = (feed.data?.pages.length ?? 0) > 1;
    return Promise.all([isLong ? restartFeed(services, city) : feed.refetch(options), deals.refetch()]);
  }

  return {
    feed: { ...feed, items: entries, refetch },
    deals: deals.data?.items.filter(card => priceNow(card, now).discount) ?? [],
    /** The strip sits above the feed, so the feed waits for it rather than be pushed down. */
    isSettling: isInitialLoad(deals) || rate.isLoading,
  };
}
