import { setMaxListeners } from 'node:events';
import type { Context, Tasks } from './context';

export function taskRunner(context: () => Context): Tasks {
  const running = new Set<Promise<unknown>>();
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  return {
    start(name, work) {
      const ctx = context();
      const task = work(ctx, stopping.signal)
        .catch(error => ctx.log.error({ err: error, task: name }, 'task failed'))
        .finally(() => running.delete(task));
      running.add(task);
    },
    async stop() {
      stopping.abort();
      await Promise.all(running);
    },
  };
}
