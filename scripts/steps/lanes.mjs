import { availableParallelism } from 'node:os';
import { say } from './shell.mjs';

export const LANES = Math.max(1, Number.parseInt(process.env.TEST_LANES, 10) || availableParallelism());

/**
 * Runs the tasks in their order, one to a core, and ends with a line that totals their tests. A task is `{ name, run }`, and `run`
 * gives `{ passed, failed }`.
 */
export async function runInLanes(tasks) {
  const waiting = tasks.values();
  const results = [];
  async function lane() {
    for (const { name, run } of waiting) {
      const startedAt = Date.now();
      results.push({ name, ...(await run()), seconds: Math.round((Date.now() - startedAt) / 1000) });
    }
  }
  await Promise.all(Array.from({ length: LANES }, lane));

  say('');
  for (const { name, failed, seconds } of results) say(`${failed ? 'FAILED' : 'ok    '} ${String(seconds).padStart(4)} s  ${name}`);
  const total = count => results.reduce((sum, result) => sum + result[count], 0);
  process.stdout.write(`\n${total('passed')} passed, ${total('failed')} failed\n`);
  process.exitCode = total('failed') ? 1 : 0;
}
