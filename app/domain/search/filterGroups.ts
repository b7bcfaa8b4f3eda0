import type { Facets } from '@marketplace/contract/api/search';
import { brandName } from '@marketplace/contract/catalogue/brands';
import { COLOUR_IDS, COLOURS } from '@marketplace/contract/catalogue/colours';
import { CONDITION_IDS, CONDITIONS } from '@marketplace/contract/catalogue/conditions';
import { CATALOGUE, CATEGORY_IDS } from '@marketplace/contract/catalogue/table';
import type { Attribute, Choice } from '@marketplace/contract/catalogue/types';
import { attributeText } from '@marketplace/contract/catalogue/wording';
import { CITIES, findCity } from '@marketplace/contract/cities';
import type { Language } from '@marketplace/contract/language';
import { priceText } from '@marketplace/contract/money';
import { t } from 'i18next';
import { ATTRIBUTE_PREFIX, isSameValue, toggled, valuesOf, type FilterChanges, type Filters } from './searchFilters';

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
  /** An attribute that the category's cards show. */
  leading?: boolean;
  options: FilterOption[];
}

interface GroupPlan extends Omit<FilterGroup, 'options'> {
  /** The values offered before anything is counted. */
  listed: string[];
  word: (value: string) => string;
  /** For a filter whose values sellers type: how to order them together with those found. */
  order?: 'count' | 'size';
}

function listedPlan(name: string, label: string, choices: [value: string, label: string][]): GroupPlan {
  const labels = new Map(choices);
  return { name, label, listed: [...labels.keys()], word: value => labels.get(value) ?? value };
}

const worded = (choices: Choice[], language: Language) => choices.map(({ id, label }): [string, string] => [id, label[language]]);

function attributePlan(attribute: Attribute, language: Language): GroupPlan {
  const plan = {
    name: ATTRIBUTE_PREFIX + attribute.name,
    label: attribute.label[language],
    leading: attribute.leading,
    word: (value: string) => attributeText(attribute, value, language),
  };
  if ('choices' in attribute) return { ...plan, listed: attribute.choices.map(({ id }) => id) };
  return attribute.type === 'number'
    ? { ...plan, listed: attribute.usual.map(String), order: 'size' }
    : { ...plan, listed: [], order: 'count' };
}

function plansFor({ category, city }: Filters, language: Language): GroupPlan[] {
  const entry = category && CATALOGUE[category];
  const attributes = entry?.attributes.map(attribute => attributePlan(attribute, language)) ?? [];
  const brands = entry?.brands ?? [...new Set(CATEGORY_IDS.flatMap(id => CATALOGUE[id].brands.slice(0, 2)))];
  const named = (places: readonly { id: string; name: string }[] = []) => places.map(({ id, name }): [string, string] => [id, name]);
  return [
    listedPlan(
      'category',
      t('search.filters.category'),
      CATEGORY_IDS.map(id => [id, CATALOGUE[id].label[language]])
    ),
    listedPlan('kind', t('search.filters.kind'), worded(entry?.kinds ?? [], language)),
    ...attributes.filter(plan => plan.leading),
    { name: 'brand', label: t('search.filters.brand'), listed: brands, word: brandName, order: 'count' },
    listedPlan('city', t('common.city'), named(CITIES)),
    listedPlan('commune', t('search.filters.commune'), named(findCity(city ?? '')?.communes)),
    listedPlan(
      'condition',
      t('search.filters.condition'),
      CONDITION_IDS.map(id => [id, CONDITIONS[id][language]])
    ),
    listedPlan(
      'colour',
      t('search.filters.colour'),
      COLOUR_IDS.map(id => [id, COLOURS[id].label[language]])
    ),
    ...attributes.filter(plan => !plan.leading),
  ];
}

function optionsOf({ name, listed, word, order }: GroupPlan, filters: Filters, facets: Facets | undefined): FilterOption[] {
  const counts = facets?.options[name];
  // Missing counts mean two things. For a filter in use, there were too many matches to count; for any other, no match has a value.
  const isCounted = Boolean(counts) || (typeof facets?.total === 'number' && !filters[name]);
  const chosen = valuesOf(filters, name);
  // A comma would be read as two values.
  const found = Object.entries(counts ?? {}).filter(([value]) => name === 'brand' || !value.includes(','));
  const typed = order ? [...found.map(([value]) => value), ...chosen] : [];
  const values = [...listed];
  for (const value of typed) if (!values.some(other => isSameValue(other, value))) values.push(value);

  const options = values.map(value => ({
    value,
    label: word(value),
    count: isCounted ? (counts?.[value] ?? (order && found.find(([other]) => isSameValue(other, value))?.[1]) ?? 0) : undefined,
    selected: chosen.some(other => isSameValue(other, value)),
  }));
  if (order) options.sort((a, b) => (order === 'size' ? Number(a.value) - Number(b.value) : (b.count ?? 0) - (a.count ?? 0)));
  return options.filter(option => option.selected || option.count !== 0);
}

/** The filters that apply to this search, most useful first. An option known to give nothing is not offered. */
export const filterGroups = (filters: Filters, facets: Facets | undefined, language: Language): FilterGroup[] =>
  plansFor(filters, language)
    .map(plan => ({ name: plan.name, label: plan.label, leading: plan.leading, options: optionsOf(plan, filters, facets) }))
    .filter(group => group.options.length > 0);

export interface ActiveFilter {
  name: string;
  label: string;
  removal: FilterChanges;
}

function priceLabel({ minPrice, maxPrice, currency = 'CDF' }: Filters, language: Language): string | undefined {
  const [min, max] = [minPrice, maxPrice].map(bound => bound && priceText(Number(bound), currency, language));
  if (min && max) return `${min} – ${max}`;
  return min ? t('search.filters.from', { price: min }) : max && t('search.filters.upTo', { price: max });
}

/** One entry for each value in force, with the change that removes it. */
export function activeFilters(filters: Filters, language: Language): ActiveFilter[] {
  const values = plansFor(filters, language).flatMap(({ name, label, word }) =>
    valuesOf(filters, name).map(value => ({
      name,
      // "42" says nothing by itself.
      label: /^\d+$/.test(word(value)) ? `${label} ${word(value)}` : word(value),
      removal: toggled(filters, name, value),
    }))
  );
  const price = priceLabel(filters, language);
  return [
    ...values,
    ...(price ? [{ name: 'price', label: price, removal: { minPrice: undefined, maxPrice: undefined } }] : []),
    ...(filters.discounted ? [{ name: 'discounted', label: t('search.filters.discounted'), removal: { discounted: undefined } }] : []),
  ];
}
