import type { ListingContent } from '@marketplace/contract/api/listingFields';
import { usualPriceIn } from '@marketplace/contract/listings/usualPrice';
import { ATTRIBUTE_PREFIX } from '@marketplace/contract/search/filters';
import { useEffect, useState } from 'react';
import { usePriceGuideQuery, useSuggestedPriceQuery } from '../../queries/prices';
import { useDebouncedCallback } from '../useDebouncedCallback';

/** Nothing while it loads, offline, or where too few listings compare. */
export function useUsualPrice(listingId: string, enabled = true) {
  const { data } = usePriceGuideQuery(listingId, enabled);
  return enabled && data ? usualPriceIn(data) : undefined;
}

export type DescribedGoods = Pick<
  ListingContent,
  'title' | 'category' | 'kind' | 'brand' | 'condition' | 'attributes' | 'currency' | 'priceMinor'
>;

/** The same for a form, asked once typing pauses. */
export function useSuggestedPrice({ title, category, kind, brand, condition, attributes, currency }: DescribedGoods, except?: string) {
  const stated = [
    ...Object.entries({ category, kind, brand, condition, currency, except }),
    ...Object.entries(attributes).map(([name, value]) => [ATTRIBUTE_PREFIX + name, String(value)]),
  ];
  const typed = JSON.stringify({ title, ...Object.fromEntries(stated.filter(([, value]) => value)) });
  const [asked, setAsked] = useState(typed);
  const askSoon = useDebouncedCallback<string>(setAsked);
  useEffect(() => void askSoon(typed), [askSoon, typed]);
  const { data } = useSuggestedPriceQuery(JSON.parse(asked));
  return category && data?.currency === currency ? usualPriceIn(data) : undefined;
}
