import { queryTerms } from '@marketplace/contract/catalogue/query';
import { LIMITS } from '@marketplace/contract/limits';
import { concurrencyLimiter } from '../core/concurrency';
import { RequestError } from '../core/errors';

/**
 * Keeps searches from taking all of a process's connections, so that the feed and orders are served meanwhile. Those of many words
 * can cost a hundred times the others, so they go one at a time. One whose turn comes too late is refused without being run.
 */
export function searchLimiter() {
  const limited = concurrencyLimiter(LIMITS.searchesAtOnce);
  const limitedLong = concurrencyLimiter(1);
  return <T>(q: string | undefined, search: () => Promise<T>): Promise<T> => {
    const deadline = Date.now() + LIMITS.searchWaitSeconds * 1000;
    const run = () =>
      limited(() => (Date.now() > deadline ? Promise.reject(new RequestError('unavailable', { retryAfter: 1 })) : search()));
    return queryTerms(q ?? '').length > LIMITS.shortSearchWords ? limitedLong(run) : run();
  };
}
