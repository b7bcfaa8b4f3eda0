import { fold } from '../text';
import { soundOf } from './sounds';
import { CATALOGUE, CATEGORY_IDS } from './table';
import { isCorrectable, oneTypoFrom } from './typos';
import { GOODS, HINTS } from './vocabulary/goods';
import { BRAND_SPELLINGS, MORE_BRANDS, OTHER_SPELLINGS, PRODUCT_LINES } from './vocabulary/makers';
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
// A usual misspelling tells how a foreign name is said.
for (const [name, spellings] of Object.entries({ ...BRAND_SPELLINGS, ...OTHER_SPELLINGS }))
  for (const sound of phrases(spellings).filter(isCorrectable).map(soundOf))
    if (!bySound.has(sound)) bySound.set(sound, [name.toLowerCase()]);

/** How the vocabulary spells this folded word, if it holds it. It holds no misspelling. */
export const rightSpelling = (word: string): string | undefined => byStem.get(stem(word));

// A shorter word that is a slip away from another, or from its sound, is mostly a word of its own.
const SLIP_MIN_LETTERS = 5;
const LOOSE_SOUND_MIN_LETTERS = 6;

/** The vocabulary's words that a folded word may stand for, likeliest first. */
export function rightSpellingsNear(word: string, { loosely = true } = {}): string[] {
  if (!isCorrectable(word)) return [];
  const sound = soundOf(word);
  const alike = [sound, soundOf(`${word}e`)].flatMap(one => bySound.get(one) ?? []);
  const slips = word.length >= SLIP_MIN_LETTERS ? oneTypoFrom(word).flatMap(near => rightSpelling(near) ?? []) : [];
  const slurred = loosely && sound.length >= LOOSE_SOUND_MIN_LETTERS ? oneTypoFrom(sound).flatMap(near => bySound.get(near) ?? []) : [];
  return [...new Set([...alike, ...slips, ...slurred])].filter(near => near !== rightSpelling(word));
}
