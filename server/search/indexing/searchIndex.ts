import { hash } from 'node:crypto';
import { COLOURS } from '@marketplace/contract/catalogue/colours';
import { CONDITIONS } from '@marketplace/contract/catalogue/conditions';
import { LEXICON } from '@marketplace/contract/catalogue/lexicon';
import { CATALOGUE } from '@marketplace/contract/catalogue/table';
import { withTitleRead } from '@marketplace/contract/catalogue/titleReading';
import { CITIES } from '@marketplace/contract/cities';
import { BLANK_LISTING } from '@marketplace/contract/listings/listingRules';
import { FILTERS, filterValuesOf, type Filterable } from '@marketplace/contract/search/filters';
import { nameKey } from '@marketplace/contract/text';
import { version as release } from '../../../package.json';
import type { ListingRow } from '../../db/tables/listings';
import { tokenVector } from './tokens';

/** What search derives from a published revision and stores on the listing. A column added here is filled in by the rebuild too. */
export function searchColumns(content: Filterable) {
  const read = withTitleRead(content);
  return {
    brandKey: content.brand && nameKey(content.brand),
    tokens: tokenVector(content, read),
    filterValues: filterValuesOf(read).map(([name, value]) => `${name}=${value}`),
  } satisfies Partial<ListingRow>;
}

/** Gives the rules that cut and fold words something to do. A new rule needs an example here to take effect before the next release. */
const PROBE: Filterable = {
  ...BLANK_LISTING,
  title: 'T-shirts J’adore Galaxy A15 S 24 iPhone13 128G 4G 1,5 m',
  description: 'Œuvre d’ÉTÉ, 𝐩𝐫𝐨𝐦𝐨™ : 3 pièces H&M, ray-ban, bijoux et chaussures n°42 à 25 000 FC, S21+, taille M, mɔ́kɔ́',
  category: 'phones',
  kind: 'smartphone',
  attributes: { storage: 128 },
  condition: 'new',
  brand: 'Dolce & Gabbana',
  colour: 'black',
  city: 'kinshasa',
  commune: 'gombe',
};

const RULES = [CATALOGUE, COLOURS, CONDITIONS, CITIES, FILTERS, LEXICON, searchColumns(PROBE)];
export const SEARCH_RULES_HASH = hash('sha1', JSON.stringify(RULES)).slice(0, 8);

/**
 * Derived, so that nobody can forget to raise it: every release rebuilds the index. Between releases, so does a change to the
 * catalogue's labels, to its vocabulary or to what the probe is indexed under.
 */
export const SEARCH_INDEX_VERSION = `${release}+${SEARCH_RULES_HASH}`;
