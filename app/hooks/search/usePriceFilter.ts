import type { Currency } from '@marketplace/contract/money';
import type { FilterChanges } from '@marketplace/contract/search/searchFilters';
import { useState } from 'react';
import { minorIn, typedAmount, type TypedAmount } from '../../utils/typedAmount';
import { useDebouncedCallback } from '../useDebouncedCallback';
import { useWords } from '../useWords';
import type { Results } from './useResults';

interface Range {
  minPrice: TypedAmount;
  maxPrice: TypedAmount;
  currency: Currency;
}

const boundsOf = ({ minPrice, maxPrice, currency }: Range) => ({
  minPrice: minorIn(minPrice, currency)?.toString(),
  maxPrice: minorIn(maxPrice, currency)?.toString(),
  currency,
});
const keyOf = ({ minPrice, maxPrice, currency = 'CDF' }: FilterChanges) =>
  minPrice || maxPrice ? [minPrice, maxPrice, currency].join() : '';
const isCrossed = ({ minPrice, maxPrice }: FilterChanges) => Number(minPrice) > Number(maxPrice);

/** The bounds as typed. They follow the address when something else changes it. */
export function usePriceFilter({ filters, change }: Results) {
  const { language } = useWords();
  const inForce = keyOf(filters);

  function rangeInForce(currencyIfNone: Currency): Range {
    const currency = inForce ? (filters.currency ?? 'CDF') : currencyIfNone;
    const bound = (minor: string | undefined) => typedAmount(Number(minor), currency, language);
    return { minPrice: bound(filters.minPrice), maxPrice: bound(filters.maxPrice), currency };
  }

  const [range, setRange] = useState(() => rangeInForce('CDF'));
  const [followed, setFollowed] = useState(inForce);
  if (followed !== inForce) {
    setFollowed(inForce);
    if (keyOf(boundsOf(range)) !== inForce) setRange(rangeInForce(range.currency));
  }

  const applySoon = useDebouncedCallback((typed: Range) => {
    if (!isCrossed(boundsOf(typed))) change(boundsOf(typed));
  });

  function edit(part: Partial<Range>) {
    setRange({ ...range, ...part });
    applySoon({ ...range, ...part });
  }
  return { range, isCrossed: isCrossed(boundsOf(range)), edit, applyNow: () => applySoon.flush() };
}
