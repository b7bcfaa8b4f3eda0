// What follows the matches when they are too few: the same search with its least important words left out, and beyond its place.
import type { Reply } from '@marketplace/contract/api/index';
import { queryTerms, type Term } from '@marketplace/contract/catalogue/query';
import { audienceOf, intentOf, isDetail, partsOf } from '@marketplace/contract/catalogue/queryIntent';
import { piecesOf } from '@marketplace/contract/catalogue/words';
import type { Db } from '../db/database';
import { clausesOf, placeOf, selectedBy, type FilterQuery } from './filters';
import { resolveTerms } from './indexing/knownWords';
import { tsqueryOf, type Clause } from './indexing/tokens';
import { scanCards } from './planner/scan';
import { without, type Selection } from './planner/selection';
import { anyMark, nearestStages } from './ranking';
import type { Stage } from './stages';

/** With this many matches, nothing more is looked for. */
export const ENOUGH = 10;
// Each one tried costs a search.
const DEMANDS_MAX = 10;
const OPPOSITE: Record<string, string> = { women: 'men', men: 'women' };

/** One thing that the query asks of a listing. */
interface Demand {
  clauses: Clause[];
  /** The words that ask it. There are none for being the goods or the model that other words name. */
  terms: Term[];
  mayStandAlone: boolean;
}

export interface Loosening {
  viewerId: string | null;
  query: FilterQuery;
  text: string;
  cdfPerUsd?: number;
  /** What the exact matches have in common, if there are any. */
  exact?: Clause[];
  /** The first page's choice. */
  choice?: Choice;
}

/** A bit for each demand that some listing meets along with those before it, and how many of those every listing must meet. */
export type Choice = [kept: number, least: number];

export interface Closest extends Pick<Reply<'GET /search'>, 'ignoredWords' | 'widenedFrom'> {
  stages: Stage[];
  choice: Choice;
}

function demandsOf(text: string, terms: Term[]): Demand[] {
  const { sort, model } = intentOf(text);
  const parts = partsOf(text, terms);
  const implied = (marks: (string | undefined)[]) => anyMark(marks).map(clause => ({ clauses: [clause], terms: [], mayStandAlone: false }));
  return parts.flatMap((part, i) => [
    { clauses: part.terms, terms: part.terms, mayStandAlone: !isDetail(part) || i === 0 },
    ...(i === 0 ? implied(sort) : []),
    ...(i === parts.findLastIndex(({ weight }) => weight === 'model') ? implied([model]) : []),
  ]);
}

const isPossible = ({ clauses }: Demand): boolean => clauses.every(({ anyOf, prefix }) => anyOf.length > 0 || prefix);

/** How many listings meet these demands, up to `ENOUGH`. */
type Count = (some: Demand[]) => Promise<number>;

const bitsOf = (some: Demand[], demands: Demand[]): number => some.reduce((bits, demand) => bits + 2 ** demands.indexOf(demand), 0);

/** Keeps each demand in turn if something still matches. */
async function keptAmong(demands: Demand[], count: Count): Promise<Demand[]> {
  const possible = demands.slice(0, DEMANDS_MAX).filter(isPossible);
  // Most often they can all be kept, which one search shows.
  if (possible[0]?.mayStandAlone && (await count(possible)) > 0) return possible;
  const kept: Demand[] = [];
  for (const demand of possible) if ((kept.length > 0 || demand.mayStandAlone) && (await count([...kept, demand])) > 0) kept.push(demand);
  return kept;
}

/** Gives up the last demands kept until there are enough listings, or as many as there can be. */
async function choose(demands: Demand[], count: Count): Promise<Choice> {
  const kept = await keptAmong(demands, count);
  // A sofa's cover is not close to a sofa.
  const fewest = kept[1]?.terms.length === 0 ? 2 : 1;
  let [least, most] = [0, 0];
  for (let length = kept.length; length >= fewest && most < ENOUGH; length--) {
    const found = await count(kept.slice(0, length));
    if (found > most) [least, most] = [length, found];
  }
  return [bitsOf(kept, demands), least];
}

/** The typed words that hold these terms. */
function wordsHolding(text: string, terms: Term[]): string[] {
  let end = 0;
  return text.split(' ').flatMap(word => {
    const start = end;
    end += piecesOf(word).length;
    return terms.some(({ at }) => at >= start && at < end) ? word.replace(/^\p{P}+|\p{P}+$/gu, '') : [];
  });
}

export async function findClosest(db: Db, { viewerId, query, text, cdfPerUsd, exact, ...first }: Loosening): Promise<Closest | undefined> {
  const typed = queryTerms(text);
  const demands = demandsOf(text, (await resolveTerms(db, typed)).terms);
  const place = placeOf(query);
  const opposite = OPPOSITE[audienceOf(typed) ?? ''];
  const anywhere = { ...query, city: undefined, commune: undefined };
  const meeting = (some: Demand[]): Selection =>
    without(
      selectedBy(
        anywhere,
        some.flatMap(({ clauses }) => clauses),
        cdfPerUsd
      ),
      opposite ? [clausesOf({ 'attr.for': [opposite] })] : []
    );
  // The first demand is never given up, so if the matches ask no more, nothing else is close.
  if (exact && tsqueryOf(meeting(demands.slice(0, 1)).match) === tsqueryOf(exact)) return undefined;

  const counts = new Map<number, number>();
  async function count(some: Demand[]) {
    const read = () => scanCards(db, { viewerId, selection: meeting(some), sorting: { by: 'newest' }, take: ENOUGH });
    const found = counts.get(bitsOf(some, demands)) ?? (await read()).length;
    counts.set(bitsOf(some, demands), found);
    return found;
  }
  const stepOf = (some: Demand[]): Selection => ({ rare: (counts.get(bitsOf(some, demands)) ?? ENOUGH) < ENOUGH, ...meeting(some) });

  const choice = first.choice ?? (await choose(demands, count));
  const kept = demands.filter((demand, i) => choice[0] & (2 ** i) && isPossible(demand));
  const required = kept.slice(0, choice[1]);
  if (text ? required.length === 0 : !place) return undefined;

  const steps = Array.from({ length: kept.length - required.length + 1 }, (_, dropped) => stepOf(kept.slice(0, kept.length - dropped)));
  const stages = steps
    .map((step, i) => without(step, [exact ?? [], steps[i - 1]?.match ?? []]))
    .flatMap(step => (place ? nearestStages(step, place.city, place.commune) : step));
  const ignored = demands.flatMap(demand => (required.includes(demand) ? [] : demand.terms));
  return {
    stages: stages.map(stage => ({ ...stage, approximate: true })),
    choice,
    ignoredWords: wordsHolding(text, ignored),
    widenedFrom: place,
  };
}
