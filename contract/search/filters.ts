import type { ListingContent } from '../api/listingFields';
import { findChoice, readAttribute, type Reading } from '../catalogue/attributes';
import { brandName } from '../catalogue/brands';
import { COLOUR_IDS, COLOURS } from '../catalogue/colours';
import { CONDITION_IDS, CONDITIONS } from '../catalogue/conditions';
import { kindAndParent } from '../catalogue/kinds';
import { label, named, type LabelId } from '../catalogue/labels';
import { CATALOGUE, CATEGORY_IDS, type CategoryId } from '../catalogue/table';
import type { Attribute, Choice, Label } from '../catalogue/types';
import { attributeText } from '../catalogue/wording';
import { CITIES, findCity } from '../cities';
import type { FieldProblem } from '../errors';
import type { Language } from '../language';
import { nameKey } from '../text';

export const ATTRIBUTE_PREFIX = 'attr.';

/** The choices on which other filters' values depend. */
export interface Scope {
  category?: CategoryId;
  city?: string;
}

export type Filterable = Omit<ListingContent, 'photos'>;

/** Indexing, counts, the API's parameter, the address and the filter sheet all follow from one of these. */
export interface Filter {
  /** Its parameter, in the API and in the address. */
  name: string;
  label: Label;
  /** The filter that must be chosen first. Changing that one drops this one. */
  within?: keyof Scope;
  /** It takes several values, separated by commas, and finds any of them. */
  multiple?: boolean;
  /** It says what the goods are, so it is one tap away and comes before the price. */
  leading?: boolean;
  /** Set where sellers type the values: those found are offered too, in this order. */
  order?: 'count' | 'size';
  /** The values offered before anything is counted. */
  offered: (scope: Scope) => string[];
  read: (typed: string, scope: Scope) => Reading;
  word: (value: string, language: Language, scope: Scope) => string;
  /** The values under which a listing is found. */
  valuesOf: (listing: Filterable) => unknown;
}

type Name = LabelId<'filters'> & keyof Filterable;

/** A filter on the listing's field of the same name, whose values come from a list. */
const listed = (name: Name, choicesIn: (scope: Scope) => Choice[], problem: FieldProblem = 'unknown_value'): Filter => ({
  name,
  label: label('filters', name),
  offered: scope => choicesIn(scope).map(({ id }) => id),
  read(typed, scope) {
    const choice = findChoice(choicesIn(scope), typed);
    return choice ? { value: choice.id } : { problem };
  },
  word: (value, language, scope) => choicesIn(scope).find(({ id }) => id === value)?.label[language] ?? value,
  valuesOf: listing => listing[name],
});

const places = (rows: readonly { id: string; name: string }[]): Choice[] => rows.map(({ id, name }) => named(id, name));
const categoriesIn = ({ category }: Scope): readonly CategoryId[] => (category ? [category] : CATEGORY_IDS);
const communesIn = ({ city }: Scope) => places(CITIES.flatMap(({ id, communes }) => (!city || id === city ? communes : [])));

const CATEGORIES = CATEGORY_IDS.map(id => ({ id, label: CATALOGUE[id].label }));
const CITY_CHOICES = places(CITIES);
const BRANDS_OF_EACH = [...new Set(CATEGORY_IDS.flatMap(id => CATALOGUE[id].brands.slice(0, 2)))];

/** In the order of the filter sheet, where a category's attributes join them. */
export const FILTERS: Filter[] = [
  { ...listed('category', () => CATEGORIES), leading: true },
  {
    ...listed('kind', scope => categoriesIn(scope).flatMap(id => CATALOGUE[id].kinds), 'not_in_category'),
    within: 'category',
    leading: true,
    valuesOf: ({ category, kind }) => category && kindAndParent(category, kind),
  },
  {
    name: 'brand',
    label: label('filters', 'brand'),
    leading: true,
    order: 'count',
    offered: ({ category }) => (category ? CATALOGUE[category].brands : BRANDS_OF_EACH),
    read: typed => ({ value: typed }),
    word: brandName,
    valuesOf: ({ brand }) => brand,
  },
  {
    ...listed('city', () => CITY_CHOICES),
    read(typed) {
      const city = findCity(typed);
      return city ? { value: city.id } : { problem: 'unknown_value' };
    },
  },
  { ...listed('commune', communesIn, 'not_in_city'), within: 'city' },
  listed('condition', () => CONDITION_IDS.map(id => ({ id, label: CONDITIONS[id] }))),
  listed('colour', () => COLOUR_IDS.map(id => ({ id, label: COLOURS[id].label }))),
];

const attributeFilter = (attribute: Attribute): Filter => ({
  name: ATTRIBUTE_PREFIX + attribute.name,
  label: attribute.label,
  within: 'category',
  multiple: true,
  leading: attribute.leading,
  order: 'choices' in attribute ? undefined : attribute.type === 'number' ? 'size' : 'count',
  offered: () => ('choices' in attribute ? attribute.choices.map(({ id }) => id) : 'usual' in attribute ? attribute.usual.map(String) : []),
  read: typed => readAttribute(attribute, typed),
  word: (value, language) => attributeText(attribute, value, language),
  valuesOf: ({ attributes }) => attributes[attribute.name],
});

const attributeFilters = new Map(CATEGORY_IDS.map(id => [id, CATALOGUE[id].attributes.map(attributeFilter)]));

function inSheetOrder(category: CategoryId | undefined): Filter[] {
  const attributes = categoriesIn({ category }).flatMap(id => attributeFilters.get(id) ?? []);
  const afterKind = FILTERS.findIndex(({ name }) => name === 'kind') + 1;
  return [
    ...FILTERS.slice(0, afterKind),
    ...attributes.filter(({ leading }) => leading),
    ...FILTERS.slice(afterKind),
    ...attributes.filter(({ leading }) => !leading),
  ];
}

const filtersByCategory: Partial<Record<CategoryId | 'all', Filter[]>> = {};

/** The filters of a category, in the order of the sheet. With no category, those of every one, so an attribute's name may repeat. */
export const filtersOf = (category: CategoryId | undefined): readonly Filter[] =>
  (filtersByCategory[category ?? 'all'] ??= inSheetOrder(category));

/** Whether choosing another value of `changed` drops the filter called `name`. */
export const isWithin = (name: string, changed: string): boolean =>
  filtersOf(undefined).some(filter => filter.name === name && filter.within === changed);

/** Each filter value under which a listing is found. */
export const filterValuesOf = (listing: Filterable): [name: string, value: string][] =>
  filtersOf(listing.category ?? undefined).flatMap(({ name, valuesOf }) =>
    [valuesOf(listing) ?? []].flat().flatMap((value): [string, string][] => (value === '' ? [] : [[name, String(value)]]))
  );

/** Equal for two spellings of one value. "NIKE" and "Nike " are one brand, as are "3.1" and "31"; 1.5 and 15 inches are two sizes. */
export const valueKey = (name: string, value: string): string => (name !== 'brand' && /^[\d.]+$/.test(value) ? value : nameKey(value));
