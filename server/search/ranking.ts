// Orders a search's matches as a run of stages, so that every page is read by position like any other list.
import { intentOf } from '@marketplace/contract/catalogue/queryIntent';
import type { Db } from '../db/database';
import { clausesOf, inCity } from './filters';
import { inTitle, type Clause } from './indexing/tokens';
import { isFew, scanCards } from './planner/scan';
import { without, type Selection } from './planner/selection';
import { statisticsOf, timeBack } from './planner/statistics';
import type { Stage } from './stages';

export const anyMark = (marks: (string | undefined)[]): Clause[] => (marks[0] ? [{ anyOf: marks.map(mark => [mark ?? '']) }] : []);

/**
 * What sets the better matches apart, best first: the exact model, the goods named with every word in the title, the goods named at all,
 * then a mention in the title. The last tier asks nothing more.
 */
export function tiersOf(text: string, terms: Clause[]): Clause[][] {
  const intent = intentOf(text);
  const [goods, title] = [anyMark(intent.goods), inTitle(terms)];
  const exact = [...anyMark([intent.model]), ...clausesOf(intent.ram ? { 'attr.ram': [intent.ram] } : {})];
  return [...(exact.length > 0 ? [[...goods, ...exact]] : []), ...(goods.length > 0 ? [[...goods, ...title], goods] : []), title, []];
}

export interface Ranking {
  viewerId: string | null;
  selection: Selection;
  tiers: Clause[][];
  /** Within a tier, this city's listings come first… */
  near?: string;
  /** …and then those published or confirmed since this time. */
  confirmedSince: number;
  /** The stage in which the page before this one ended. */
  reached?: number;
}

// Up to about this many matches, one statement that sorts them all is quicker than one for each stage.
const SORTED_AT_ONCE = 600;
const PROBED = 8;

/** Estimates take two common words to meet often. How far back the newest matches go tells whether they do. */
async function sizeOf(db: Db, viewerId: string | null, selection: Selection): Promise<'none' | 'few' | 'many'> {
  const statistics = await statisticsOf(db);
  if (isFew(statistics, selection)) return 'few';
  const rows = await scanCards(db, { viewerId, selection, sorting: { by: 'newest' }, take: PROBED });
  if (rows.length < PROBED) return rows.length === 0 ? 'none' : 'few';
  const ifMany = timeBack(statistics, Date.now(), PROBED / SORTED_AT_ONCE) ?? 0;
  return Number(rows.at(-1)?.publishedAt) < ifMany ? 'few' : 'many';
}

/** A stage's number never depends on how it is read: one that is empty, or is read with an earlier one, leaves a gap. */
export async function rankedStages(db: Db, ranking: Ranking): Promise<(Stage | undefined)[]> {
  const { viewerId, selection, tiers, near, confirmedSince, reached = -1 } = ranking;
  const here = near ? clausesOf({ city: [near] }) : [];
  const parted = (tier: Selection): Stage[] =>
    (near ? [inCity(tier, near), without(tier, [here])] : [tier]).flatMap(place =>
      [true, false].map(confirmed => ({ ...place, confirmedSince, confirmed }))
    );
  const atOnce = (whole: Selection, among: Clause[][]): Stage => ({
    ...whole,
    rare: true,
    confirmedSince,
    ahead: among.flatMap(tier => (near ? [[...tier, ...here], tier] : [tier])).slice(0, -1),
  });
  const selections = tiers.map((tier, i) => without({ ...selection, match: [...selection.match, ...tier] }, tiers.slice(0, i)));
  const stages: (Stage | undefined)[] = selections.flatMap(parted);
  const perTier = stages.length / tiers.length;

  for (const [i, tier] of selections.entries()) {
    const start = i * perTier;
    if (start + perTier <= reached) continue;
    const size = await sizeOf(db, viewerId, tier);
    // The page will most likely fill here, and learning that a later tier is empty would read every match.
    if (size === 'many') break;
    if (start <= reached) continue;
    const sizeOfAll = i === 0 ? await sizeOf(db, viewerId, selection) : 'many';
    if (sizeOfAll !== 'many') return stages.map((_, at) => (at === 0 && sizeOfAll === 'few' ? atOnce(selection, tiers) : undefined));
    stages.fill(undefined, start, start + perTier);
    if (size === 'few') stages[start] = atOnce(tier, [[]]);
  }
  return stages;
}

/** Commune by commune if one is given, then city by city. */
export function nearestStages(selection: Selection, city: string, commune?: string): Stage[] {
  if (!commune) return [{ ...selection, sorting: { by: 'nearest', city } }];
  const beyond: Stage[] = selection.indexed?.city ? [] : [{ ...selection, sorting: { by: 'nearest', city, beyond: true } }];
  return [{ ...inCity(selection, city), sorting: { by: 'nearestCommune', city, commune } }, ...beyond];
}
