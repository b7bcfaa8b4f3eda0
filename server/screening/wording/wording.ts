import type { WordingTopic } from '@marketplace/contract/moderation/wordingTopics';
import { lexiconOf } from './lexicon';
import { findRule } from './matching';
import { readMeanings } from './meanings';
import { RULES } from './rules';

const FIELDS = ['title', 'description'] as const;
type Field = (typeof FIELDS)[number];
export type ListingText = Record<Field, string>;

/** A phrase that moderators want flagged, or one within which nothing is. */
export interface Term {
  text: string;
  effect: 'flag' | 'allow';
}

export interface WordingMatch {
  topic: WordingTopic;
  /** The words as the seller wrote them. */
  quote: string;
  term?: string;
}

/** Gives a function that finds suspect wording: the first passage on each topic, and each of the moderators' terms. */
export function wordingReader(terms: Term[] = []): (listing: ListingText) => WordingMatch[] {
  const readTerms = lexiconOf(terms.map(term => [term.text, term]));
  return listing => {
    const fields = FIELDS.map(field => {
      const found = terms.length ? readTerms(listing[field]).flatMap(phrase => phrase.meanings.map(term => ({ ...phrase, term }))) : [];
      const allowed = found.filter(({ term }) => term.effect === 'allow');
      const phrases = readMeanings(listing[field]).map(phrase =>
        allowed.some(({ start, end }) => phrase.start < end && start < phrase.end) ? { ...phrase, meanings: [] } : phrase
      );
      return { field, phrases, flagged: found.filter(({ term }) => term.effect === 'flag') };
    });
    const all = fields.flatMap(({ phrases }) => phrases);

    const matches = new Map<string | Term, WordingMatch>();
    for (const { field, phrases, flagged } of fields) {
      for (const [topic, rules] of Object.entries(RULES)) {
        if (matches.has(topic)) continue;
        const places = rules.flatMap(rule =>
          (rule.inTitle || rule.leadsTitle) && field !== 'title' ? [] : (findRule(rule, phrases, all) ?? [])
        );
        const [fullest] = places.sort((a, b) => b.end - b.start - (a.end - a.start));
        if (fullest) matches.set(topic, { topic: topic as WordingTopic, quote: listing[field].slice(fullest.start, fullest.end) });
      }
      for (const { term, start, end } of flagged)
        matches.set(term, { topic: 'term', quote: listing[field].slice(start, end), term: term.text });
    }
    return [...matches.values()];
  };
}
