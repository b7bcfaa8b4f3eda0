import { LIMITS } from '@marketplace/contract/limits';
import { sql } from 'drizzle-orm';
import { jobClaims } from '../db/tables/system';
import { loggerOptions } from '../http/logging';
import { onPostgres, serverForTests } from '../testing/testServer';
import { startJobs } from './jobs';

const market = serverForTests();

const sendFrom = (remoteAddress, method, url, person = undefined, payload = undefined) =>
  market.app.inject({ remoteAddress, method, url, payload, headers: person && { authorization: `Bearer ${person.accessToken}` } });

test.each(['a guest', 'an account'])('a flood of writes from %s is slowed, and others at its address are not', async who => {
  const [flooder, neighbour] = [who === 'a guest' ? undefined : await market.buyer(), await market.buyer()];
  const write = address => sendFrom(address, 'POST', '/nowhere', flooder);
  const address = flooder ? '203.0.113.6' : '203.0.113.7';
  // The count is for a minute, however long a busy machine takes over this.
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  for (let sent = 1; sent < LIMITS.writesPerCallerPerMinute; sent++) await write(address);
  expect((await write(address)).statusCode).toBe(404);
  expect((await write(address)).json()).toMatchObject({ code: 'too_many', retryAfter: 60 });
  expect((await write('203.0.113.8')).statusCode).toBe(flooder ? 429 : 404);

  const served = [
    await sendFrom(address, 'GET', '/info'),
    await sendFrom(address, 'PATCH', '/me', neighbour, { name: 'Voisine' }),
    await sendFrom(address, 'POST', '/auth/refresh', undefined, { refreshToken: neighbour.refreshToken }),
    await sendFrom(address, 'POST', '/auth/otp/request', undefined, { phone: neighbour.phone }),
  ];
  expect(served.map(reply => reply.statusCode)).toEqual([200, 200, 200, 200]);
  clock.mockRestore();
});

onPostgres('one account’s writes, stuck behind a lock, leave connections for others, and those past its queue are refused', async () => {
  const queue = jest.replaceProperty(LIMITS, 'queuedPerCaller', 30);
  const [flooder, neighbour] = [await market.buyer(), await market.buyer()];
  const write = person => sendFrom('203.0.113.9', 'PATCH', '/me', person, { name: 'Autre nom' }).then(reply => reply.statusCode);
  let writes;
  await market.ctx.db.transaction(async db => {
    await db.execute(sql`select from users where id = ${flooder.id} for update`);
    writes = Array.from({ length: 31 }, () => write(flooder));
    expect(await Promise.race(writes)).toBe(429);
    expect(await write(neighbour)).toBe(200);
  });
  expect((await Promise.all(writes)).sort()).toEqual([...Array(30).fill(200), 429]);
  queue.restore();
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
