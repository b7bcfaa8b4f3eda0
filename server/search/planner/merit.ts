// The order of "best match": tier by tier, in each the buyer's city and then the others, and in each of those the listings known to be
// available and then the rest. A listing's merit is the number of its rank, from 0.
import { sql } from 'drizzle-orm';
import { opaqueParam } from '../../db/prepared';
import { listings } from '../../db/tables/listings';
import { clausesOf, inCity } from '../filters';
import { narrowed, tsqueryOf, type Clause } from '../indexing/tokens';
import { isConfirmed, without, type Selection } from './selection';

export interface MeritSorting {
  by: 'merit';
  /** What sets the better matches apart, best first, at most `TIERS_MAX`. Those that meet none make a last tier. */
  tiers: Clause[][];
  near?: string;
  /** A listing published or confirmed since this time is known to be available. */
  confirmedSince: number;
}

const TIERS_MAX = 4;
const [PER_TIER, PER_PLACE] = [4, 2];

const figure = (value: number) => sql.raw(String(value));
const tests = Array.from(
  { length: TIERS_MAX },
  (_, i) => sql`when ${listings.tokens} @@ ${opaqueParam(`tier${i}`, 'tsquery')} then ${figure(i)}`
);

export const MERIT = sql`(
  ${figure(PER_TIER)} * case ${sql.join(tests, sql` `)} else ${opaqueParam('lastTier', 'int')} end
  + ${figure(PER_PLACE)} * ((${listings.city} <> ${opaqueParam('near', 'text')}) is true)::int + (not ${isConfirmed})::int)`;

/** The parameters of `MERIT`. */
export function meritValues({ tiers, near, confirmedSince }: MeritSorting): Record<string, unknown> {
  const values: Record<string, unknown> = {
    lastTier: tiers.length,
    near: near ?? null,
    confirmedSince: new Date(confirmedSince).toISOString(),
  };
  for (let i = 0; i < TIERS_MAX; i++) values[`tier${i}`] = tsqueryOf(tiers[i]) || null;
  return values;
}

/**
 * The same list as a run of plainer ones, one for each tier and place, from the one that holds merit `reached`. Each counts its merits
 * from `first`. There are none if the list is already that plain.
 */
export function meritParts(selection: Selection, { tiers, near, confirmedSince }: MeritSorting, reached: number) {
  if (tiers.length === 0 && !near) return undefined;
  const sorting: MeritSorting = { by: 'merit', tiers: [], confirmedSince };
  return [...tiers, []]
    .flatMap((clauses, i) => {
      const tier = without({ ...selection, match: narrowed(selection.match, clauses) }, tiers.slice(0, i));
      const places = near ? [inCity(tier, near), without(tier, [clausesOf({ city: [near] })])] : [tier];
      return places.map((place, at) => ({ tier: i, first: i * PER_TIER + at * PER_PLACE, selection: place, sorting }));
    })
    .filter(({ first }) => first + PER_PLACE > reached);
}
