import { t } from 'i18next';
import type { Facets } from '../api/search';
import { attributesOf } from '../catalogue/kinds';
import type { Language } from '../language';
import { priceText } from '../money';
import { ATTRIBUTE_PREFIX, filtersOf, type Filter } from './filters';
import { isSameValue, toggled, valuesOf, type FilterChanges, type Filters } from './searchFilters';

export interface FilterOption {
  value: string;
  label: string;
  /** Absent where the matches are too many to count exactly. */
  count?: number;
  selected: boolean;
}

export interface FilterGroup {
  name: string;
  label: string;
  /** It says what the goods are. */
  leading?: boolean;
  options: FilterOption[];
}

const filtersOffered = (filters: Filters): Filter[] => filtersOf(filters.category).filter(({ within }) => !within || filters[within]);

function optionsOf(filter: Filter, filters: Filters, facets: Facets | undefined, language: Language): FilterOption[] {
  const { name, multiple, order } = filter;
  const counts = facets?.options[name];
  // Missing counts mean two things. For a filter in use, there were too many matches to count; for any other, no match has a value.
  const isCounted = Boolean(counts) || (typeof facets?.total === 'number' && !filters[name]);
  const chosen = valuesOf(filters, name);
  // A comma would be read as two values.
  const found = Object.entries(counts ?? {}).filter(([value]) => !multiple || !value.includes(','));
  const typed = order ? [...found.map(([value]) => value), ...chosen] : [];
  const values = [...filter.offered(filters)];
  for (const value of typed) if (!values.some(other => isSameValue(other, value))) values.push(value);

  const options = values.map(value => ({
    value,
    label: filter.word(value, language, filters),
    count: isCounted ? (counts?.[value] ?? (order && found.find(([other]) => isSameValue(other, value))?.[1]) ?? 0) : undefined,
    selected: chosen.some(other => isSameValue(other, value)),
  }));
  if (order) options.sort((a, b) => (order === 'size' ? Number(a.value) - Number(b.value) : (b.count ?? 0) - (a.count ?? 0)));
  return options.filter(option => option.selected || option.count !== 0);
}

const suitsKind = ({ name }: Filter, { category, kind }: Filters): boolean =>
  !category || !name.startsWith(ATTRIBUTE_PREFIX) || attributesOf(category, kind).some(asked => ATTRIBUTE_PREFIX + asked.name === name);

/** The filters that apply to this search, most useful first. An option known to give nothing is not offered. */
export const filterGroups = (filters: Filters, facets: Facets | undefined, language: Language): FilterGroup[] =>
  filtersOffered(filters).flatMap(filter => {
    const suits = suitsKind(filter, filters);
    // Another kind's attribute, such as BTU among all home goods, shows only once matches are known to have it.
    const options = optionsOf(filter, filters, facets, language).filter(({ count, selected }) => suits || count || selected);
    return options.length > 0 ? { name: filter.name, label: filter.label[language], leading: suits && filter.leading, options } : [];
  });

export interface ActiveFilter {
  name: string;
  label: string;
  removal: FilterChanges;
}

function priceLabel({ minPrice, maxPrice, currency = 'CDF' }: Filters, language: Language): string | undefined {
  const [min, max] = [minPrice, maxPrice].map(bound => bound && priceText(Number(bound), currency, language));
  if (min && max) return `${min} – ${max}`;
  return min ? t('search.filters.from', { price: min, lng: language }) : max && t('search.filters.upTo', { price: max, lng: language });
}

/** One entry for each value in force, with the change that removes it. */
export function activeFilters(filters: Filters, language: Language): ActiveFilter[] {
  const values = filtersOffered(filters).flatMap(({ name, label, word }) =>
    valuesOf(filters, name).map(value => {
      const text = word(value, language, filters);
      // "42" says nothing by itself.
      return { name, label: /^\d+$/.test(text) ? `${label[language]} ${text}` : text, removal: toggled(filters, name, value) };
    })
  );
  const price = priceLabel(filters, language);
  return [
    ...values,
    ...(price ? [{ name: 'price', label: price, removal: { minPrice: undefined, maxPrice: undefined } }] : []),
    ...(filters.discounted
      ? [{ name: 'discounted', label: t('search.filters.discounted', { lng: language }), removal: { discounted: undefined } }]
      : []),
  ];
}
