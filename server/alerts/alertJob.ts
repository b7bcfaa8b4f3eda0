import type { Job } from '../core/jobs';
import { fanOutEvents } from './fanOut';
import { endPauses, sendDueAlerts } from './sending';

const EVERY_SECONDS = 10;

export const alertJob: Job = {
  name: 'send alerts',
  everySeconds: EVERY_SECONDS,
  async run(ctx) {
    // A backlog is left to the next run, so that a server that is stopping does not wait for it.
    const until = performance.now() + EVERY_SECONDS * 1000;
    await endPauses(ctx);
    for (let hasMore = true; hasMore && performance.now() < until;) {
      const hadEvents = await fanOutEvents(ctx);
      hasMore = (await sendDueAlerts(ctx)) || hadEvents;
    }
  },
};
