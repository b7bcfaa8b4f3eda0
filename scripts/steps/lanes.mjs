import { availableParallelism } from 'node:os';
import { stripVTControlCharacters } from 'node:util';
import { say } from './shell.mjs';

export const LANES = Math.max(1, Number.parseInt(process.env.TEST_LANES, 10) || availableParallelism());
const MESSAGE_LENGTH = 1500;

/**
 * Runs the tasks in their order, one to a core, and ends with a line that totals their tests. A task is `{ name, run }`, and `run`
 * gives `{ passed, failed }`, with `failures` if it can name them.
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

  // A failure's own lines are far up the log by now, among other lanes'.
  for (const { name, failures = [] } of results)
    for (const failure of failures)
      say(`\n[${name}] ${failure.name}\n${stripVTControlCharacters(failure.message).slice(0, MESSAGE_LENGTH)}`);
  say('');
  for (const { name, failed, seconds } of results) say(`${failed ? 'FAILED' : 'ok    '} ${String(seconds).padStart(4)} s  ${name}`);
  for (const failure of results.flatMap(result => result.failures ?? [])) say(`FAILED ${failure.name}`);
  const total = count => results.reduce((sum, result) => sum + result[count], 0);
  process.stdout.write(`\n${total('passed')} passed, ${total('failed')} failed\n`);
  process.exitCode = total('failed') ? 1 : 0;
}
