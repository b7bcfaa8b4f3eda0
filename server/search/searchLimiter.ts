import { queryTerms } from '@marketplace/contract/catalogue/query';
import { piecesOf } from '@marketplace/contract/catalogue/words';
import { LIMITS } from '@marketplace/contract/limits';
import { concurrencyLimiter, limiterByCaller } from '../core/concurrency';
import { RequestError } from '../core/errors';
import type { Visitor } from '../core/visitors';

/** Pieces are quicker to count, and never fewer than the terms. */
const isLong = (q = ''): boolean => [piecesOf, queryTerms].every(cut => cut(q).length > LIMITS.shortSearchWords);

/**
 * Keeps searches from taking all of a process's connections, so that the feed and orders are served meanwhile. Those of many words
 * can cost a hundred times the others, so they go one at a time. One whose turn comes too late is refused without being run.
 */
export function searchLimiter() {
  const limited = concurrencyLimiter(LIMITS.searchesAtOnce);
  const limitedLong = concurrencyLimiter(1);
  const queueOf = limiterByCaller();
  return <T>(asker: Visitor, q: string | undefined, search: () => Promise<T>): Promise<T> => {
    const deadline = Date.now() + LIMITS.searchWaitSeconds * 1000;
    const run = () =>
      limited(() => (Date.now() > deadline ? Promise.reject(new RequestError('unavailable', { retryAfter: 1 })) : search()));
    return queueOf(asker)(() => (isLong(q) ? limitedLong(run) : run()));
  };
}
