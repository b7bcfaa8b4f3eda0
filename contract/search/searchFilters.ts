import type { SORTS } from '../api/search';
import type { ColourId } from '../catalogue/colours';
import type { ConditionId } from '../catalogue/conditions';
import { CATEGORY_IDS, type CategoryId } from '../catalogue/table';
import { findCity } from '../cities';
import { LIMITS } from '../limits';
import { CURRENCY_IDS, MAX_MINOR, type Currency } from '../money';
import { filtersOf, isWithin, type Filter, type Scope } from './filters';
import { nameKey, tidyLine } from '../text';

export type Sort = (typeof SORTS)[number];
export const SORT_IDS = ['relevance', 'newest', 'price_asc', 'price_desc', 'nearest'] as const satisfies readonly Sort[];

/** A search as the website's address and the API both write it. Prices are in hundredths; an attribute's values are joined by commas. */
export interface Filters {
  [name: string]: string | undefined;
  category?: CategoryId;
  city?: string;
  colour?: ColourId;
  condition?: ConditionId;
  currency?: Currency;
  sort?: Sort;
}

export type FilterChanges = Record<string, string | undefined>;

export const oneOf = <Id extends string>(ids: readonly Id[], typed = ''): Id | undefined =>
  ids.find(id => id === typed.toLowerCase() || id === typed.toUpperCase());

const textOf = (typed: string | undefined, max: number) => tidyLine([...tidyLine(typed ?? '')].slice(0, max).join(''));

const amountOf = (typed = '') => (/^\d+$/.test(typed) && Number(typed) <= MAX_MINOR.CDF ? String(Number(typed)) : undefined);

function readValues({ multiple, read }: Filter, typed: string, scope: Scope): string {
  const readings = multiple ? typed.split(',').map(one => read(tidyLine(one), scope)) : [read(textOf(typed, LIMITS.brandMax), scope)];
  const values = readings.flatMap(reading => ('value' in reading && nameKey(String(reading.value)) ? String(reading.value) : []));
  return [...new Set(values)].join(',');
}

/** What an address asks for. A link can be old or retyped, so whatever the server would refuse is left out. */
export function readFilters(given: Record<string, unknown>): Filters {
  // A name repeated in an address comes as a list, and one without a value as null.
  const params: FilterChanges = Object.fromEntries(Object.entries(given).map(([name, value]) => [name, String(value ?? '')]));
  const scope = { category: oneOf(CATEGORY_IDS, params.category), city: findCity(params.city ?? '')?.id };
  const declared = filtersOf(scope.category).filter(({ within }) => !within || scope[within]);
  const [minPrice, maxPrice] = [amountOf(params.minPrice), amountOf(params.maxPrice)];
  const sort = oneOf(SORT_IDS, params.sort);

  const filters: Filters = {
    q: textOf(params.q, LIMITS.queryMax),
    ...Object.fromEntries(declared.map(filter => [filter.name, readValues(filter, params[filter.name] ?? '', scope)])),
    ...scope,
    minPrice,
    maxPrice,
    currency: minPrice || maxPrice ? oneOf(CURRENCY_IDS, params.currency) : undefined,
    discounted: oneOf(['true', '1'], params.discounted) && 'true',
    sort,
    near: sort === 'nearest' ? findCity(params.near ?? '')?.id : undefined,
  };
  return Object.fromEntries(Object.entries(filters).filter(([, value]) => value));
}

/** Another category drops the kind and attributes of the last one, another city its commune, and another currency its prices. */
export function changeFilters(filters: Filters, changes: FilterChanges): Filters {
  const changed = Object.keys(changes).filter(name => changes[name] !== filters[name]);
  const leavesCurrency = changes.currency !== undefined && changes.currency !== (filters.currency ?? 'CDF');
  const isDropped = (name: string) =>
    (leavesCurrency && (name === 'minPrice' || name === 'maxPrice')) || changed.some(other => isWithin(name, other));
  return readFilters({ ...Object.fromEntries(Object.entries(filters).filter(([name]) => !isDropped(name))), ...changes });
}

/** Brands and free text match however they are spelled, but 1.5 is not 15. */
export const isSameValue = (a: string, b: string): boolean => (/^[\d.x]+$/.test(a) ? a === b : nameKey(a) === nameKey(b));

const takesSeveral = (filters: Filters, name: string): boolean =>
  filtersOf(filters.category).some(filter => filter.name === name && filter.multiple);

export const valuesOf = (filters: Filters, name: string): string[] =>
  takesSeveral(filters, name) ? (filters[name]?.split(',') ?? []) : [filters[name] ?? []].flat();

/** Tapping an option. An attribute takes several values at once, and any other filter one. */
export function toggled(filters: Filters, name: string, value: string): FilterChanges {
  const values = valuesOf(filters, name);
  const others = values.filter(other => !isSameValue(other, value));
  if (others.length < values.length) return { [name]: others.join(',') };
  return { [name]: takesSeveral(filters, name) ? [...values, value].join(',') : value };
}
