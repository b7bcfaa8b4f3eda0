import path from 'node:path';
import { LIMITS } from '@marketplace/contract/limits';
import { sql } from 'drizzle-orm';
import { Client } from 'pg';
import { isOutage } from '../db/outages';
import { openPostgres, withConnection } from '../db/postgres';
import { eventually, workshop } from '../testing/commandLine';
import { relayTo } from '../testing/databaseRelay';
import { peopleAt } from '../testing/people';
import { scratchPostgres } from '../testing/scratchPostgres';

jest.setTimeout(240_000);
const shop = workshop();
afterAll(shop.clear);

// They mostly wait for time limits to pass, so they do it together.
const onPostgres = process.env.TEST_DATABASE_URL ? test.concurrent : test.concurrent.skip;
const UNAVAILABLE = { status: 503, body: { code: 'unavailable', retryAfter: 5 } };

async function behindRelay() {
  const storage = await shop.newStorage();
  const relay = await relayTo(storage.DATABASE_URL);
  shop.atEnd(relay.cut);
  const server = await shop.demo({ ...storage, DATABASE_URL: relay.url, LOG_LEVEL: 'silent' });
  const market = peopleAt(server.url);
  return { relay, server, market, person: await market.buyer({ name: 'Mado' }), directUrl: storage.DATABASE_URL };
}

onPostgres('while PostgreSQL hangs every call gets 503, then all recovers, and a hang does not hold up a stop', async () => {
  const { relay, server, market, person } = await behindRelay();
  relay.hang();
  const underWay = Array.from({ length: 100 }, (_, i) =>
    i % 2 ? person.send('GET', '/me') : person.send('PATCH', '/me', { name: 'Lost' })
  );
  expect(await market.guest.send('GET', '/health')).toMatchObject(UNAVAILABLE);
  for (const reply of await Promise.all(underWay)) expect(reply).toMatchObject(UNAVAILABLE);
  expect(await person.send('GET', '/me')).toMatchObject(UNAVAILABLE);

  await relay.mend();
  await eventually(async () => (await market.guest.send('GET', '/health')).status === 200);
  const names = await Promise.all(Array.from({ length: 30 }, async () => (await person.get('/me')).name));
  expect(new Set(names)).toEqual(new Set(['Mado']));

  relay.hang();
  expect((await server.stop()).code).toBe(0);
});

onPostgres('one connection that hangs before its commit fails only its own call, and nobody else commits its work', async () => {
  const { relay, market, person, directUrl } = await behindRelay();
  relay.hangAt('insert into "shops"');
  expect(await person.send('POST', '/shops', { name: 'Chez Mado', callPhone: person.phone })).toMatchObject(UNAVAILABLE);
  await Promise.all([market.seller({ name: 'Chez Bea' }), market.buyer(), market.buyer()]);
  expect((await withConnection(directUrl, client => client.query('select name from shops'))).rows).toEqual([{ name: 'Chez Bea' }]);
});

onPostgres('a call stuck behind a lock gets 503, leaves nothing waiting in PostgreSQL, and others are served', async () => {
  const { market, person, directUrl } = await behindRelay();
  await withConnection(directUrl, async client => {
    await client.query('begin');
    await client.query('select from users where id = $1 for update', [person.id]);
    const stuck = person.send('PATCH', '/me', { name: 'Lost' });
    expect((await market.guest.send('GET', '/health')).status).toBe(200);
    expect(await stuck).toMatchObject(UNAVAILABLE);
    expect((await client.query('select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))')).rowCount).toBe(0);
  });
  expect((await person.get('/me')).name).toBe('Mado');
});

onPostgres('only so many queries wait, and timed work may outlast the limit on a call', async () => {
  const database = await openPostgres(await shop.postgres());
  const long = database.db.execute(sql`select pg_sleep(${LIMITS.statementSeconds + 1})`).execute();
  const burst = await Promise.allSettled(
    Array.from({ length: LIMITS.queriesWaiting + 58 }, () => database.forRequests.execute(sql`select`))
  );
  expect(burst.filter(({ status }) => status === 'rejected').map(({ reason }) => isOutage(reason))).toEqual(Array(50).fill(true));
  expect((await long).rows).toHaveLength(1);
  await database.close();
});

onPostgres('a database that is not UTF-8 is refused by name, and left empty', async () => {
  const { url, drop } = await scratchPostgres("encoding 'LATIN1' locale 'C' template template0");
  shop.atEnd(drop);
  const settings = { ...(await shop.serveSettings()), DATABASE_URL: url, DATA_DIR: path.join(shop.folder, 'latin') };
  for (const command of [['serve'], ['demo'], ['moderator', 'add', '+243812345678']]) {
    expect(await shop.run(command, settings)).toEqual({ code: 1, output: expect.stringMatching(/in LATIN1.*--encoding=UTF8/) });
  }
  const client = new Client({ connectionString: url });
  await client.connect();
  expect((await client.query('select from pg_stat_user_tables').finally(() => client.end())).rowCount).toBe(0);
});
