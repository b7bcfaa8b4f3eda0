// What follows the matches when they are too few: the same search with its least important words left out, and beyond its place.
import type { Reply } from '@marketplace/contract/api/index';
import { queryTerms, type Term } from '@marketplace/contract/catalogue/query';
import { audienceOf, intentOf, isDetail, partsOf } from '@marketplace/contract/catalogue/queryIntent';
import { piecesOf } from '@marketplace/contract/catalogue/words';
import type { Db } from '../db/database';
import { clausesOf, placeOf, selectedBy, type FilterQuery } from './filters';
import { resolveTerms } from './indexing/knownWords';
import type { Clause } from './indexing/tokens';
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

/** Keeps each demand in turn if something still matches, then gives up the last ones kept until there are enough. */
async function choose(demands: Demand[], count: (kept: Demand[]) => Promise<number>): Promise<Choice> {
  const kept: Demand[] = [];
  const counts: number[] = [];
  for (const demand of demands.slice(0, DEMANDS_MAX)) {
    const found = isPossible(demand) && (kept.length > 0 || demand.mayStandAlone) ? await count([...kept, demand]) : 0;
    if (found === 0) continue;
    kept.push(demand);
    counts.push(found);
  }
  // A sofa's cover is not close to a sofa.
  const floor = kept[1]?.terms.length === 0 ? 1 : 0;
  const least = counts.findLastIndex(found => found >= (counts[floor] ?? 0)) + 1;
  return [kept.reduce((bits, demand) => bits + 2 ** demands.indexOf(demand), 0), least];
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
  const count = async (some: Demand[]) =>
    (await scanCards(db, { viewerId, selection: meeting(some), sorting: { by: 'newest' }, take: ENOUGH })).length;

  const choice = first.choice ?? (await choose(demands, count));
  const kept = demands.filter((demand, i) => choice[0] & (2 ** i) && isPossible(demand));
  const required = kept.slice(0, choice[1]);
  if (text ? required.length === 0 : !place) return undefined;

  const steps = Array.from({ length: kept.length - required.length + 1 }, (_, dropped) => meeting(kept.slice(0, kept.length - dropped)));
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
