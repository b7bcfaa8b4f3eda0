import { setImmediate } from 'node:timers/promises';
import { concurrencyLimiter } from './concurrency';

test('work runs in order, two at a time, and a failure gives up its turn', async () => {
  const limited = concurrencyLimiter(2);
  const started = [];
  let [running, most] = [0, 0];
  const work = async number => {
    started.push(number);
    most = Math.max(most, ++running);
    await setImmediate();
    running--;
    if (number < 3) throw new Error('unreadable');
    return number;
  };
  const results = await Promise.allSettled([1, 2, 3, 4, 5].map(number => limited(() => work(number))));
  expect([started, most, results.map(result => result.value)]).toEqual([[1, 2, 3, 4, 5], 2, [undefined, undefined, 3, 4, 5]]);
  expect(await limited(() => work(6))).toBe(6);
});
