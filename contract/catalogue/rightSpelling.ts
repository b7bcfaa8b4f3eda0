import { fold } from '../text';
import { soundOf } from './sounds';
import { CATALOGUE, CATEGORY_IDS } from './table';
import { isCorrectable, oneTypoFrom } from './typos';
import { GOODS, HINTS } from './vocabulary/goods';
import { MORE_BRANDS, PRODUCT_LINES } from './vocabulary/makers';
import { phrases } from './vocabulary/phrases';
import { COLOUR_WORDS, SYNONYMS } from './vocabulary/synonyms';
import { stem } from './words';

const names = [
  ...CATEGORY_IDS.flatMap(id => Object.values(GOODS[id])),
  ...PRODUCT_LINES.map(line => line[3]),
  ...CATEGORY_IDS.flatMap(id => [...CATALOGUE[id].brands, MORE_BRANDS[id], HINTS[id]]),
  ...Object.values(COLOUR_WORDS),
  ...SYNONYMS,
].flatMap(phrases);

const byStem = new Map<string, string>();
const bySound = new Map<string, string[]>();
for (const spelling of names.flatMap(name => name.toLowerCase().split(/[ ']/))) {
  const word = fold(spelling).replaceAll('-', '');
  if (!isCorrectable(word) || byStem.has(stem(word))) continue;
  byStem.set(stem(word), spelling);
  bySound.set(soundOf(word), [...(bySound.get(soundOf(word)) ?? []), spelling]);
}

/** How the vocabulary spells this folded word, if it holds it. It holds no misspelling. */
export const rightSpelling = (word: string): string | undefined => byStem.get(stem(word));

// A shorter word that is a slip away from another's sound is mostly a word of its own.
const LOOSE_SOUND_MIN_LETTERS = 7;

/** The vocabulary's words that a folded word may stand for, likeliest first. */
export function rightSpellingsNear(word: string, { loosely = true } = {}): string[] {
  if (!isCorrectable(word)) return [];
  const sound = soundOf(word);
  const slips = oneTypoFrom(word).flatMap(near => rightSpelling(near) ?? []);
  const slurred = loosely && word.length >= LOOSE_SOUND_MIN_LETTERS ? oneTypoFrom(sound).flatMap(near => bySound.get(near) ?? []) : [];
  return [...new Set([...(bySound.get(sound) ?? []), ...slips, ...slurred])].filter(near => near !== rightSpelling(word));
}
