import { spellerOf } from './speller';
import { plainWords, readWords, type Pause, type Word } from './words';

/** A word or set phrase of a text, with everything that it can mean. */
export interface Phrase<Meaning> {
  meanings: readonly Meaning[];
  text: string;
  start: number;
  end: number;
  pause: Pause;
}

export type Lexicon<Meaning> = (text: string) => Phrase<Meaning>[];

/** The longest phrase wins, so that the "pistolet" of "pistolet à colle" and the "pas" of "pas cher" mean nothing by themselves. */
export function lexiconOf<Meaning>(entries: [phrase: string, meaning: Meaning][]): Lexicon<Meaning> {
  const spelt = entries.map(([phrase, meaning]) => ({ words: plainWords(phrase), meaning }));
  const speller = spellerOf(spelt.flatMap(({ words }) => words));
  const longest = Math.max(1, ...spelt.map(({ words }) => words.length));
  const openings = new Set(spelt.map(({ words }) => `${words[0]} ${words.length}`));
  const meanings = new Map<string, Meaning[]>();
  for (const { words, meaning } of spelt) meanings.set(words.join(' '), [...(meanings.get(words.join(' ')) ?? []), meaning]);

  const keyOf = (words: Word[]) => words.map(word => word.text).join(' ');
  // A full stop within "A.K. 47" ends no sentence.
  const isPhrase = (words: Word[]) =>
    meanings.has(keyOf(words)) && words.every((word, at) => at === 0 || word.pause === 'none' || words[at - 1]?.text.length === 1);

  return text => {
    const words = readWords(text, speller);
    const taken = new Set<Word>();
    const phrases: Phrase<Meaning>[] = [];
    for (let length = longest; length > 0; length--)
      for (let at = 0; at + length <= words.length; at++) {
        if (length > 1 && !openings.has(`${words[at]?.text} ${length}`)) continue;
        const run = words.slice(at, at + length);
        if (run.some(word => taken.has(word)) || (length > 1 && !isPhrase(run))) continue;
        run.forEach(word => taken.add(word));
        const [{ start, pause }] = run as [Word];
        phrases[at] = { meanings: meanings.get(keyOf(run)) ?? [], text: keyOf(run), start, end: run.at(-1)?.end ?? start, pause };
      }
    return phrases.filter(Boolean);
  };
}
