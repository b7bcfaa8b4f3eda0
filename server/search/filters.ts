import type { Parsed } from '@marketplace/contract/api/index';
import { CITIES, findCommune } from '@marketplace/contract/cities';
import type { FieldProblem, FieldProblems } from '@marketplace/contract/errors';
import { LIMITS } from '@marketplace/contract/limits';
import { MAX_MINOR } from '@marketplace/contract/money';
import { ATTRIBUTE_PREFIX, FILTERS, filtersOf, type Filter, type Scope } from '@marketplace/contract/search/filters';
import { refuseProblems } from '../core/errors';
import { tagOf, type Clause } from './indexing/tokens';
import type { PriceRanges } from './planner/priceRanges';
import type { Selection } from './planner/selection';

export type FilterQuery = Parsed<'GET /search/facets', 'query'>;

/** By filter name, the stored values of which a listing must have one. */
export type Choices = Record<string, string[]>;

const VALUES_MAX = 60;

/** Several categories may each have an attribute of one name. A value need only suit one of them. */
function readValues(filters: Filter[], sent: unknown, scope: Scope): string[] | FieldProblem {
  if (filters.length === 0) return 'not_in_category';
  const typed = [sent]
    .flat()
    .flatMap(list => (filters[0]?.multiple ? String(list).split(',') : String(list)))
    .filter(Boolean);
  if (typed.length > VALUES_MAX) return 'too_many_items';
  if (typed.some(one => one.length > LIMITS.queryMax)) return 'too_long';
  const values: string[] = [];
  for (const one of typed) {
    const readings = filters.map(filter => filter.read(one, scope));
    const reading = readings.find(result => 'value' in result) ?? readings[0];
    if (reading && 'problem' in reading) return reading.problem;
    values.push(String(reading?.value));
  }
  return values;
}

/** Refuses a kind, commune or attribute that no listing could have, which would otherwise look like an empty catalogue. */
export function readChoices(query: FilterQuery): Choices {
  const choices: Choices = {};
  const problems: FieldProblems = {};
  for (const [name, sent] of Object.entries(query)) {
    const isAttribute = name.startsWith(ATTRIBUTE_PREFIX);
    const filters = (isAttribute ? filtersOf(query.category) : FILTERS).filter(filter => filter.name === name);
    if (sent === undefined || (filters.length === 0 && !isAttribute)) continue;
    const result = readValues(filters, sent, query);
    if (typeof result === 'string') problems[name] = result;
    else if (result.length > 0) choices[name] = result;
  }
  refuseProblems(problems);
  return choices;
}

export const clausesOf = (choices: Choices): Clause[] =>
  Object.entries(choices).map(([filter, values]) => ({ anyOf: values.map(value => [tagOf(filter, value)]) }));

/** The bounds in each currency. Until a moderator has set a rate, only prices in the bounds' own currency can be compared. */
export function priceRanges({ minPrice, maxPrice, currency = 'CDF' }: FilterQuery, cdfPerUsd: number | undefined): PriceRanges | undefined {
  if (minPrice === undefined && maxPrice === undefined) return undefined;
  const own: [number, number] = [minPrice ?? 0, maxPrice ?? MAX_MINOR.CDF];
  // Rounded to a millionth first, so that a bound equal to a converted price keeps it.
  const convert = (minor: number, rate: number) =>
    Math.min(Number((currency === 'CDF' ? minor / rate : minor * rate).toFixed(6)), Number.MAX_SAFE_INTEGER);
  const other: [number, number] = cdfPerUsd ? [Math.ceil(convert(own[0], cdfPerUsd)), Math.floor(convert(own[1], cdfPerUsd))] : [1, 0];
  return currency === 'CDF' ? { CDF: own, USD: other } : { CDF: other, USD: own };
}

export const chosen = (choices: Choices, words: Clause[] = []): Selection => ({
  match: [...words, ...clausesOf(choices)],
  indexed: { city: choices.city?.[0], category: choices.category?.[0], brand: choices.brand?.[0], colour: choices.colour?.[0] },
});

/** The listings that pass a query's filters and hold these words. */
export const selectedBy = (query: FilterQuery, words: Clause[], cdfPerUsd?: number): Selection => ({
  ...chosen(readChoices(query), words),
  discounted: query.discounted,
  prices: priceRanges(query, cdfPerUsd),
});

export const inCity = (selection: Selection, city: string): Selection => ({
  ...selection,
  match: [...selection.match, ...clausesOf({ city: [city] })],
  indexed: { ...selection.indexed, city },
});

/** The place that a query is kept to. A commune may be given without its city. */
export function placeOf({ city, commune = '' }: FilterQuery): { city: string; commune?: string } | undefined {
  const cityId = city ?? (commune ? CITIES.find(({ id }) => findCommune(id, commune))?.id : undefined);
  return cityId ? { city: cityId, commune: findCommune(cityId, commune)?.id } : undefined;
}
