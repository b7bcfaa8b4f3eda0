import type { SORTS } from '@marketplace/contract/api/search';
import { findChoice, readAttribute } from '@marketplace/contract/catalogue/attributes';
import { COLOUR_IDS, type ColourId } from '@marketplace/contract/catalogue/colours';
import { CONDITION_IDS, type ConditionId } from '@marketplace/contract/catalogue/conditions';
import { CATALOGUE, CATEGORY_IDS, type CategoryId } from '@marketplace/contract/catalogue/table';
import { findCity, findCommune } from '@marketplace/contract/cities';
import { LIMITS } from '@marketplace/contract/limits';
import { CURRENCY_IDS, MAX_MINOR, type Currency } from '@marketplace/contract/money';
import { nameKey, tidyLine } from '@marketplace/contract/text';

export type Sort = (typeof SORTS)[number];
export const SORT_IDS = ['relevance', 'newest', 'price_asc', 'price_desc', 'nearest'] as const satisfies readonly Sort[];

export const ATTRIBUTE_PREFIX = 'attr.';

/** A search as the website's address and the API both write it. Prices are in hundredths; an attribute's values are joined by commas. */
export interface Filters {
  [name: string]: string | undefined;
  category?: CategoryId;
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

function attributeFilters(category: CategoryId, params: FilterChanges): FilterChanges {
  const entries = CATALOGUE[category].attributes.map(attribute => {
    const name = ATTRIBUTE_PREFIX + attribute.name;
    const readings = (params[name] ?? '').split(',').map(typed => readAttribute(attribute, tidyLine(typed)));
    const values = readings.flatMap(reading => ('value' in reading && nameKey(String(reading.value)) ? String(reading.value) : []));
    return [name, [...new Set(values)].join(',')];
  });
  return Object.fromEntries(entries);
}

/** What an address asks for. A link can be old or retyped, so whatever the server would refuse is left out. */
export function readFilters(given: Record<string, unknown>): Filters {
  // A name repeated in an address comes as a list, and one without a value as null.
  const params: FilterChanges = Object.fromEntries(Object.entries(given).map(([name, value]) => [name, String(value ?? '')]));
  const category = oneOf(CATEGORY_IDS, params.category);
  const city = findCity(params.city ?? '')?.id;
  const [minPrice, maxPrice] = [amountOf(params.minPrice), amountOf(params.maxPrice)];
  const sort = oneOf(SORT_IDS, params.sort);
  const brand = textOf(params.brand, LIMITS.brandMax);

  const filters: Filters = {
    q: textOf(params.q, LIMITS.queryMax),
    category,
    kind: category && findChoice(CATALOGUE[category].kinds, params.kind ?? '')?.id,
    brand: nameKey(brand) && brand,
    ...(category && attributeFilters(category, params)),
    colour: oneOf(COLOUR_IDS, params.colour),
    condition: oneOf(CONDITION_IDS, params.condition),
    city,
    commune: city && findCommune(city, params.commune ?? '')?.id,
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
  const leaves = (name: string) => name in changes && changes[name] !== filters[name];
  const leavesCurrency = changes.currency !== undefined && changes.currency !== (filters.currency ?? 'CDF');
  const isDropped = (name: string) =>
    (leavesCurrency && (name === 'minPrice' || name === 'maxPrice')) ||
    (leaves('category') && (name === 'kind' || name.startsWith(ATTRIBUTE_PREFIX))) ||
    (leaves('city') && name === 'commune');
  return readFilters({ ...Object.fromEntries(Object.entries(filters).filter(([name]) => !isDropped(name))), ...changes });
}

/** Brands and free text match however they are spelled, but 1.5 is not 15. */
export const isSameValue = (a: string, b: string): boolean => (/^[\d.x]+$/.test(a) ? a === b : nameKey(a) === nameKey(b));

export const valuesOf = (filters: Filters, name: string): string[] =>
  name.startsWith(ATTRIBUTE_PREFIX) ? (filters[name]?.split(',') ?? []) : [filters[name] ?? []].flat();

/** Tapping an option. An attribute takes several values at once, and any other filter one. */
export function toggled(filters: Filters, name: string, value: string): FilterChanges {
  const values = valuesOf(filters, name);
  const others = values.filter(other => !isSameValue(other, value));
  if (others.length < values.length) return { [name]: others.join(',') };
  return { [name]: name.startsWith(ATTRIBUTE_PREFIX) ? [...values, value].join(',') : value };
}
