import { z } from 'zod';
import { LIMITS } from '../limits';
import { FILTERS } from '../search/filters';
import type { Endpoints } from './endpoint';
import { byId, byListingId, city, currency, line, minor, pageOf, pageQuery } from './fields';
import { attributes, category, colour, condition } from './listingFields';
import { listingCard } from './listings';
import { shop } from './shops';

export const cardPage = pageOf(listingCard);

export const SORTS = ['relevance', 'newest', 'price_asc', 'price_desc', 'nearest'] as const;

const flag = z.union([z.boolean(), z.stringbool()]);
const bound = z.coerce.number<number>().pipe(minor);

/** Also takes `attr.<name>` for each attribute of the category; several values, separated by commas, mean any of them. */
export const searchFilters = z
  .looseObject({
    q: line(LIMITS.queryMax),
    // Every declared filter is a parameter. Those that follow have a stricter type, for the OpenAPI document.
    ...(Object.fromEntries(FILTERS.map(({ name }) => [name, line(LIMITS.nameMax)])) as Record<'kind' | 'commune', ReturnType<typeof line>>),
    category,
    brand: line(LIMITS.brandMax),
    colour,
    condition,
    city,
    minPrice: bound,
    maxPrice: bound,
    /** The unit of the price bounds, francs by default. It filters nothing. */
    currency,
    discounted: flag,
  })
  .partial();

export const searchQuery = searchFilters.extend({
  ...pageQuery.shape,
  sort: z.enum(SORTS).optional(),
  /** The buyer's city. `nearest` measures from it, and `relevance` puts it first among equally good matches. */
  near: city.optional(),
  /** A commune of that city, for `nearest`. */
  nearCommune: line(LIMITS.nameMax).optional(),
  /** When too few listings match every word, the closest follow. */
  loose: flag.optional(),
});

const place = z.object({ city: z.string(), commune: z.string().optional() });
const spelledFilters = place.extend({ minPrice: z.int(), maxPrice: z.int(), currency }).partial().extend({ q: z.string() });
export type SpelledFilters = z.output<typeof spelledFilters>;

const facets = z.object({
  /** Null, with no options, when there are too many matches to count exactly. */
  total: z.int().nullable(),
  /** By filter name (`brand`, `attr.ram`…), then by value: what choosing that value would give. A filter with too many is left out. */
  options: z.record(z.string(), z.record(z.string(), z.int())),
});
export type Facets = z.output<typeof facets>;

export const listingSuggestion = z.object({
  category: category.optional(),
  kind: z.string().optional(),
  brand: z.string().optional(),
  colour: colour.optional(),
  attributes,
});
export type ListingSuggestion = z.output<typeof listingSuggestion>;

const exchangeRate = z.object({ cdfPerUsd: z.number().min(1).max(1_000_000) });
const cityPage = pageQuery.extend({
  city: city.optional(),
  /** Folds a shop's run of listings into its first three and a count. */
  varied: z.union([z.boolean(), z.stringbool()]).optional(),
});

export const searchEndpoints = {
  'GET /feed': { summary: 'Newest in the city, then newest elsewhere', access: 'public', query: cityPage, reply: cardPage },
  'GET /deals': { summary: 'Discounted listings, the city’s first', access: 'public', query: cityPage, reply: cardPage },
  'GET /search': {
    summary: 'Search and filter live listings',
    access: 'public',
    query: searchQuery,
    reply: cardPage.extend({
      /** The words searched for, when the ones typed matched nothing. */
      correctedTo: z.string().optional(),
      /** The place and prices among the words, which were applied as filters, and the words that were left. */
      spelled: spelledFilters.optional(),
      /** The words that an `approximate` card may lack. */
      ignoredWords: z.array(z.string()).optional(),
      /** The place asked for, when `approximate` cards go beyond it, nearest first. */
      widenedFrom: place.optional(),
      /** Set when the query is the reference of the one listing given. */
      byReference: z.literal(true).optional(),
      /** The rate at which dollars were compared with francs, for a sort or a filter by price. */
      cdfPerUsd: z.number().optional(),
    }),
  },
  'GET /search/shops': {
    summary: 'The shops whose names best match, on one page',
    access: 'public',
    query: z.object({ q: line(LIMITS.queryMax).default(''), limit: pageQuery.shape.limit }),
    reply: pageOf(shop),
  },
  'GET /search/facets': { summary: 'How many listings each filter option gives', access: 'public', query: searchFilters, reply: facets },
  'GET /suggestions/search': {
    summary: 'Completions of a query',
    access: 'public',
    query: z.object({ q: line(LIMITS.queryMax).default('') }),
    reply: z.object({ items: z.array(z.string()) }),
  },
  'GET /suggestions/listing': {
    summary: 'Category, kind, brand, colour and attributes read from a title',
    access: 'public',
    query: z.object({ title: line(LIMITS.queryMax).default('') }),
    reply: listingSuggestion,
  },
  'GET /listings/:id/similar': { summary: 'Similar listings', access: 'public', params: byListingId, query: pageQuery, reply: cardPage },
  'GET /shops/:id/listings': {
    summary: 'A shop’s live and sold listings',
    access: 'public',
    params: byId,
    query: z
      .object({ q: line(LIMITS.queryMax), category, kind: line(LIMITS.nameMax) })
      .partial()
      .extend(pageQuery.shape),
    reply: cardPage,
  },
  'GET /shops/:id/categories': {
    summary: 'How many of a shop’s listings are of each kind, commonest first',
    access: 'public',
    params: byId,
    reply: z.object({ items: z.array(z.object({ category, kind: z.string().nullable(), count: z.int() })) }),
  },
  'GET /exchange-rate': { summary: 'The rate used to compare francs with dollars', access: 'public', reply: exchangeRate },
  'PUT /moderation/exchange-rate': {
    summary: 'Set that rate',
    access: 'moderator',
    body: exchangeRate,
    reply: exchangeRate,
  },
} satisfies Endpoints;
