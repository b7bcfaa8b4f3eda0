import { queryTerms } from '@marketplace/contract/catalogue/query';
import { LIMITS } from '@marketplace/contract/limits';
import { Refusal } from '../../http/refusal';
import { takingTurns } from '../../media/turns';

/**
 * Keeps searches from taking all of a process's connections, so that the feed and orders are served meanwhile. Those of many words
 * can cost a hundred times the others, so they go one at a time. One whose turn comes too late is refused without being run.
 */
export function searchTurns() {
  const inTurn = takingTurns(LIMITS.searchesAtOnce);
  const inLongTurn = takingTurns(1);
  return <T>(q: string | undefined, search: () => Promise<T>): Promise<T> => {
    const deadline = Date.now() + LIMITS.searchWaitSeconds * 1000;
    const run = () => inTurn(() => (Date.now() > deadline ? Promise.reject(new Refusal('unavailable', { retryAfter: 1 })) : search()));
    return queryTerms(q ?? '').length > LIMITS.shortSearchWords ? inLongTurn(run) : run();
  };
}
