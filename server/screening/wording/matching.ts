import type { Phrase } from './lexicon';
import type { Meaning } from './meanings';
import type { Rule, Step } from './rules';
import type { Pause } from './words';

type Text = Phrase<Meaning>[];

const means = (phrase: Phrase<Meaning> | undefined, wanted: Meaning | readonly Meaning[]): boolean =>
  phrase !== undefined && phrase.meanings.some(meaning => (typeof wanted === 'string' ? meaning === wanted : wanted.includes(meaning)));

/** The places of the phrases that take the steps, the first of them at `at`. */
function follow(text: Text, at: number, [step, ...rest]: Step[], rule: Rule): number[] | undefined {
  if (typeof step !== 'string' && !Array.isArray(step)) return [];
  if (!means(text[at], step)) return undefined;
  if (rest.length === 0) return [at];
  const gap = typeof rest[0] === 'number' ? (rest.shift() as number) : 0;
  for (let next = at + 1; next <= at + 1 + gap; next++) {
    const pause = text[next]?.pause ?? 'stop';
    if (pause === 'stop' || (pause === 'comma' && rule.withinClause)) break;
    const places = follow(text, next, rest, rule);
    if (places) return [at, ...places];
  }
  return undefined;
}

const CLAUSE: Pause[] = ['none'];
const SENTENCE: Pause[] = ['none', 'comma'];

/** Bounded, so that a listing with no punctuation is no slower to read. */
const FARTHEST = 15;

function around(text: Text, first: number, last: number, within: Pause[]): { before: Text; after: Text } {
  let start = first;
  while (start > first - FARTHEST && within.includes(text[start]?.pause ?? 'stop')) start--;
  let end = last + 1;
  while (end < last + FARTHEST && within.includes(text[end]?.pause ?? 'stop')) end++;
  return { before: text.slice(start, first), after: text.slice(last + 1, end) };
}

/** A negation reaches across these, as in "ne demande ni acompte ni paiement d'avance", but no further: "pas de visite acompte 20$". */
const WITHIN_DENIAL: Meaning[] = [
  'filler',
  'pay',
  'send',
  'tell',
  'money',
  'deposit',
  'advance',
  'toMe',
  'secret',
  'code',
  'oneTimeCode',
  'transfer',
  'fee',
  'stolen',
];
const NEGATIONS: Meaning[] = ['not', 'without'];
const LINGALA_REACH = 4;

function isDenied(text: Text, between: Text, first: number, last: number): boolean {
  const { before, after } = around(text, first, last, CLAUSE);
  const reaching = before.findLast(phrase => means(phrase, NEGATIONS) || !means(phrase, WITHIN_DENIAL));
  const ending = after.at(-1);
  return (
    means(reaching, NEGATIONS) ||
    between.some(phrase => means(phrase, [...NEGATIONS, 'ruledOut'])) ||
    before.some(phrase => means(phrase, 'beware')) ||
    (means(after[0], 'ruledOut') && after[0]?.text !== 'aucun') ||
    (means(ending, 'ruledOut') && after.length <= LINGALA_REACH)
  );
}

/** Where the rule first holds in `text`, which is part of `all` that the listing says. */
export function findRule(rule: Rule, text: Text, all: Text): { start: number; end: number } | undefined {
  for (let first = 0; first < text.length; first++) {
    const places = follow(text, first, rule.steps, rule);
    const last = places?.at(-1);
    if (!places || last === undefined) continue;
    if (rule.unless && all.some(phrase => means(phrase, rule.unless ?? []))) return undefined;

    const matched = text.slice(first, last + 1);
    const between = matched.filter((_phrase, at) => !places.includes(first + at));
    const { before, after } = around(text, first, last, CLAUSE);
    const sentence = around(text, first, last, SENTENCE);
    const holds =
      (!rule.leadsTitle || text.slice(0, first).every(phrase => means(phrase, ['preamble', 'filler']) || /^\d+$/.test(phrase.text))) &&
      ![...sentence.before, ...between, ...sentence.after].some(phrase => means(phrase, rule.unlessNear ?? [])) &&
      (!rule.needs || all.some(phrase => !matched.includes(phrase) && means(phrase, rule.needs ?? []))) &&
      ![...before.slice(-2), ...between].some(phrase => means(phrase, rule.notAfter ?? [])) &&
      ![...between, ...after.slice(0, 3)].some(phrase => means(phrase, rule.notBefore ?? [])) &&
      (rule.isNegative || !isDenied(text, between, first, last));
    if (holds) return { start: text[first]?.start ?? 0, end: text[last]?.end ?? 0 };
  }
  return undefined;
}
