import { hash } from 'node:crypto';
import type { ListingContent } from '@marketplace/contract/api/listingFields';
import { fold } from '@marketplace/contract/text';
import { lookalikeKey, readingsOf } from '../accounts/lookalikes';
import { imitationKeys } from '../accounts/nameRules';

// A mark is a short hash that two names, or two texts, share when one was copied from the other.
const markOf = (sort: string, text: string): string => hash('sha1', `${sort} ${text}`, 'base64url').slice(0, 11);

/** What is added to a name, or dropped from it, without making it another. */
const NAME_PADDING =
  'boutique, shop, store, magasin, chez, ets, etablissement, new, nouveau, nouvelle, bis, le, la, les, de, du, the, rdc, drc'
    .split(', ')
    .map(lookalikeKey);
const SHORTEST_NAME = 6;

/** Equal for "Kin Phones", "K1N-PHONES" and "Boutique Kin Phones 2". */
export function nameMarks(name: string): string[] {
  const [words] = readingsOf(fold(name).replace(/(?<![\p{L}\d])\d+(?![\p{L}\d])/gu, ' '));
  const core = words.filter(word => !NAME_PADDING.includes(word));
  // A first name alone is shared by too many honest shops.
  const cores = [core, core.toSorted()].map(order => order.join('')).filter(key => key.length >= SHORTEST_NAME);
  return [...new Set([...imitationKeys(name), ...cores])].map(key => markOf('name', key));
}

const RUN = 3;
const MOST_RUNS = 24;
/** A suspension marks hundreds of texts while the moderator waits. */
const CHARACTERS_READ = 1000;
/** Honest sellers of the same goods write the same title, so a title alone must be long to count. */
const FEWEST_WORDS = { withDescription: 5, titleAlone: 10 };

/** A sample of the text's runs of three words. Those with the lowest hashes are taken, so a text and its edited copy take the same. */
export function textMarks({ title, description }: Pick<ListingContent, 'title' | 'description'>): string[] {
  const [words] = readingsOf(`${title} ${description}`.slice(0, CHARACTERS_READ));
  if (words.length < FEWEST_WORDS[description ? 'withDescription' : 'titleAlone']) return [];
  const runs = words.slice(RUN - 1).map((_, at) => markOf('text', words.slice(at, at + RUN).join(' ')));
  return [...new Set(runs)].sort().slice(0, MOST_RUNS);
}
