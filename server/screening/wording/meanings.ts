import { lexiconOf, type Phrase } from './lexicon';
import { DEALING } from './vocabulary/dealing';
import { GOODS } from './vocabulary/goods';
import { phrases } from './vocabulary/notation';

const VOCABULARY = { ...DEALING, ...GOODS };

export type Meaning = keyof typeof VOCABULARY | 'amount';

let lexicon: ((text: string) => Phrase<Meaning>[]) | undefined;

const isNumber = (phrase?: Phrase<Meaning>) => /^\d+$/.test(phrase?.text ?? '');

/** Makes one phrase of "20 000 FC", "$10" or "30 %". */
function withAmounts(read: Phrase<Meaning>[]): Phrase<Meaning>[] {
  const merged: Phrase<Meaning>[] = [];
  for (const phrase of read) {
    const last = merged.at(-1);
    const isUnit = phrase.meanings.includes('currency') || phrase.text === '%';
    const isAmount = (isUnit && isNumber(last)) || (isNumber(phrase) && last?.text === '$');
    if (last && isNumber(last) && isNumber(phrase)) merged[merged.length - 1] = { ...last, meanings: [], end: phrase.end };
    else if (!last || !isAmount) merged.push(phrase);
    else merged[merged.length - 1] = { ...last, text: '', meanings: [phrase.text === '%' ? 'share' : 'amount'], end: phrase.end };
  }
  return merged;
}

export function readMeanings(text: string): Phrase<Meaning>[] {
  lexicon ??= lexiconOf(
    Object.entries(VOCABULARY).flatMap(([meaning, list]) => phrases(list).map<[string, Meaning]>(phrase => [phrase, meaning as Meaning]))
  );
  return withAmounts(lexicon(text));
}
