import type { Parsed, Reply } from '@marketplace/contract/api/index';
import { searchFilters } from '@marketplace/contract/api/search';
import { LRUCache } from 'lru-cache';
import type { Context } from '../core/context';
import { countToday } from '../core/dailyCounts';

const HOUR_MS = 3_600_000;
/** For each process. It bounds what a flood of made-up searches can store. */
const COUNTED_PER_HOUR = 1000;
const LONGEST = 60;
// An e-mail address, or enough digits to be a phone number.
const NAMES_SOMEONE = /@|(\d\W*){8}/;

/** Its words alone matched nothing: no filter is to blame. */
export const foundNothing = ({ q, cursor, ...others }: Parsed<'GET /search', 'query'>, { items }: Reply<'GET /search'>): boolean =>
  Boolean(q) && !cursor && items.every(card => card.approximate) && !Object.keys(others).some(name => name in searchFilters.shape);

/** Counts the words of a search that found nothing, once an hour for an address. The address is never stored. */
export function emptySearchCounter(ctx: Context): (address: string, typed: string) => void {
  const counted = new LRUCache<string, true>({ max: COUNTED_PER_HOUR, ttl: HOUR_MS, ttlAutopurge: true });
  return (address, typed) => {
    const words = typed.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
    const key = `${address} ${words}`;
    if (words.length > LONGEST || NAMES_SOMEONE.test(words) || counted.has(key) || counted.size === COUNTED_PER_HOUR) return;
    counted.set(key, true);
    ctx.tasks.start('count an empty search', background => countToday(background, 'emptySearches', words));
  };
}
