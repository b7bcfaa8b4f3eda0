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
