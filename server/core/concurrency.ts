import { LIMITS } from '@marketplace/contract/limits';
import { RequestError } from './errors';
import { isThisMachine, type Visitor } from './visitors';

export type Limiter = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs at most `atOnce` pieces of work together. The rest wait, in order. */
export function concurrencyLimiter(atOnce: number): Limiter {
  const waiting: (() => void)[] = [];
  let running = 0;
  return async work => {
    if (running < atOnce) running++;
    else await new Promise<void>(resolve => waiting.push(resolve));
    try {
      return await work();
    } finally {
      const next = waiting.shift();
      if (next) next();
      else running--;
    }
  };
}

/**
 * Gives each account, and the guests at each address, a queue of their own. Put before something that everyone shares, it leaves the
 * others waiting behind a few of a flood's requests, not behind all of them.
 */
export function limiterByCaller(): (caller: Pick<Visitor, 'viewerId' | 'address'>) => Limiter {
  const queues = new Map<string, { length: number; limited: Limiter }>();
  return ({ viewerId, address }) =>
    async work => {
      if (isThisMachine(address)) return work();
      const key = viewerId ?? address;
      const queue = queues.get(key) ?? { length: 0, limited: concurrencyLimiter(LIMITS.runningPerCaller) };
      if (queue.length >= LIMITS.queuedPerCaller) throw new RequestError('too_many', { retryAfter: 1 });
      queue.length++;
      queues.set(key, queue);
      return queue.limited(work).finally(() => --queue.length || queues.delete(key));
    };
}
