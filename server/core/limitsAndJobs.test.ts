import { LIMITS } from '@marketplace/contract/limits';
import { sql } from 'drizzle-orm';
import { jobClaims } from '../db/tables/system';
import { loggerOptions } from '../http/logging';
import { serverForTests } from '../testing/testServer';
import { startJobs } from './jobs';

const market = serverForTests();

test('a flood of writes from one address is slowed; its reads, and other addresses, are not', async () => {
  const from = (remoteAddress, method, url) => market.app.inject({ remoteAddress, method, url });
  const signOut = address => from(address, 'POST', '/auth/sign-out');
  // The count is for a minute, however long a busy machine takes over this.
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  for (let sent = 1; sent < LIMITS.writesPerAddressPerMinute; sent++) await signOut('203.0.113.7');
  expect((await signOut('203.0.113.7')).statusCode).toBe(204);
  expect((await signOut('203.0.113.7')).json()).toMatchObject({ code: 'too_many', retryAfter: 60 });
  expect((await from('203.0.113.7', 'GET', '/info')).statusCode).toBe(200);
  expect((await signOut('203.0.113.8')).statusCode).toBe(204);
  clock.mockRestore();
});

test('of several processes that want a job when it is due, one runs it', async () => {
  const run = jest.fn(async () => {});
  // Every timer fires at once, here and not in an hour's time.
  const timers = jest.spyOn(global, 'setInterval');
  const stops = [1, 2, 3, 4].map(() => startJobs(market.ctx, [{ name: 'count', everySeconds: 3600, run }]));
  const ticks = timers.mock.calls.map(([tick]) => tick);
  timers.mockRestore();

  ticks.forEach(tick => tick());
  await Promise.all(stops.map(stop => stop()));
  expect(run).toHaveBeenCalledTimes(1);

  await market.ctx.db
    .update(jobClaims)
    .set({ dueAt: sql`now() - interval '1 second'` })
    .where(sql`name = 'count'`);
  ticks.forEach(tick => tick());
  await Promise.all(stops.map(stop => stop()));
  expect(run).toHaveBeenCalledTimes(2);
});

test('a failed query is logged by its cause, without the numbers in it', async () => {
  const error = await market.ctx.db.execute(sql`select ${'+243821234567'}::text::int`).catch(failure => failure);
  const logged = loggerOptions('info').serializers.err(error);
  expect(logged).toMatchObject({ code: '22003', message: expect.stringContaining('out of range') });
  expect(JSON.stringify(logged)).not.toContain('821234567');
});
