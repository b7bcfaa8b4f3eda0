import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { LIMITS } from '@marketplace/contract/limits';
import { WebSocket } from 'ws';
import { withConnection } from '../db/postgres';
import { eventually, workshop } from '../testing/commandLine';
import { relayTo } from '../testing/databaseRelay';
import { canServe, startKannel } from '../testing/kannel';
import { caller, newPhone } from '../testing/people';

jest.setTimeout(240_000);
const shop = workshop();
afterAll(shop.clear);

async function listen(url, person) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws?token=${person.accessToken}`);
  await once(socket, 'open');
  return socket;
}

const statusOf = (url, path) =>
  caller(url)
    .send('GET', path)
    .then(
      reply => reply.status,
      () => 'no answer'
    );

(canServe ? describe : describe.skip)('serve', () => {
  let kannel, settings, one, other;
  beforeAll(async () => {
    kannel = await startKannel(shop);
    settings = { ...(await shop.serveSettings()), KANNEL_URL: kannel.KANNEL_URL };
    [one, other] = await Promise.all([shop.serve(settings), shop.serve(settings)]);
  });

  test('two that start together on an empty database migrate it once', async () => {
    const { rows } = await withConnection(settings.DATABASE_URL, client => client.query('select hash from drizzle.__drizzle_migrations'));
    expect(rows).toHaveLength(require('../db/migrations/meta/_journal.json').entries.length);
  });

  test('a limit on codes holds across processes', async () => {
    const phone = newPhone();
    const asks = Array.from({ length: 12 }, (_, i) => caller([one, other][i % 2].url).send('POST', '/auth/otp/request', { phone }));
    expect((await Promise.all(asks)).filter(reply => reply.status === 200)).toHaveLength(LIMITS.codesPerNumberPerHour);
  });

  test('a limit on reports holds across processes', async () => {
    const ids = Array.from({ length: LIMITS.reportsPerUserPerDay + 4 }, (_, i) => `shop${i}`);
    await withConnection(settings.DATABASE_URL, async client => {
      await client.query('insert into users (id, phone) select id, id from unnest($1::text[]) id', [ids]);
      await client.query('insert into shops (id, owner_id, name) select id, id, id from unnest($1::text[]) id', [ids]);
    });
    const { accessToken } = await kannel.signIn(one.url);
    const report = (targetId, i) =>
      caller([one, other][i % 2].url, accessToken).send('POST', '/reports', { targetType: 'shop', targetId, reason: 'scam' });
    // Only those around the limit race. One person's reports take turns, and on a slow machine a long queue of them times out.
    const replies = [];
    for (const [i, id] of ids.slice(0, -8).entries()) replies.push(await report(id, i));
    replies.push(...(await Promise.all(ids.slice(-8).map(report))));
    const statuses = replies.map(reply => reply.status);
    expect(statuses.sort()).toEqual([...Array(LIMITS.reportsPerUserPerDay).fill(201), 429, 429, 429, 429]);
  });

  test('an event raised on one reaches a socket on the other, and a photo uploaded to one is served by both', async () => {
    const person = await kannel.signIn(one.url);
    const heard = once(await listen(other.url, person), 'message');
    await person.patch('/me', { name: 'Mado' });
    expect(String(await heard)).toContain('/me');
    expect(await statusOf(other.url, `/media/${(await person.upload()).key}/thumb`)).toBe(200);
  });

  test('logs are JSON, and hold no token, code or phone number', async () => {
    const server = await shop.serve({ ...settings, LOG_LEVEL: 'debug' });
    const person = await kannel.signIn(server.url);
    (await listen(server.url, person)).close();
    const misdirected = new WebSocket(`${server.url.replace('http', 'ws')}/health?token=${person.accessToken}`).on('error', () => {});
    await new Promise(resolve => misdirected.on('close', resolve));
    await person.post('/auth/refresh', { refreshToken: person.refreshToken });
    for (const path of [`/search?q=${person.phone}`, `/nowhere/${person.phone}`, `/%zz?token=${person.accessToken}`])
      await statusOf(server.url, path);

    const { output } = await server.stop();
    const lines = output
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
    expect(lines.map(line => line.req?.route)).toEqual(expect.arrayContaining(['/auth/otp/verify', '/ws']));
    for (const secret of [person.accessToken, person.refreshToken, person.phone.slice(4), settings.SECRET])
      expect(output).not.toContain(secret);
    expect(output).not.toMatch(new RegExp(`[^\\d.]${person.code}\\D`));
  });

  test('SIGTERM finishes the request under way', async () => {
    const server = await shop.serve(settings);
    const person = await kannel.signIn(server.url);
    const socketClosed = once(await listen(server.url, person), 'close');
    const headers = { authorization: `Bearer ${person.accessToken}`, 'content-type': 'application/json' };
    const slow = request(`${server.url}/me`, { method: 'PATCH', headers });
    slow.write('{"name":');
    await server.printed(/"method":"PATCH"/);

    const stopped = server.stop();
    await socketClosed;
    const [reply] = await once(slow.end('"Mado"}'), 'response');
    expect(reply.resume().statusCode).toBe(200);
    expect((await stopped).code).toBe(0);
    expect((await caller(one.url, person.accessToken).get('/me')).name).toBe('Mado');
  });

  test('a worker that dies is replaced, with the settings that the server started with', async () => {
    const server = await shop.serve(settings);
    const [, worker] = await server.printed(/"pid":(\d+),[^\n]*listening/);
    await writeFile(`${shop.folder}/.env`, 'SITE_NAME=Edited since');
    process.kill(Number(worker), 'SIGKILL');
    await server.printed(/will be replaced.*listening at/s).finally(() => rm(`${shop.folder}/.env`));
    const [, url] = [...server.output().matchAll(/listening at ([^"]+)/g)].at(-1);
    expect(await statusOf(url, '/health')).toBe(200);
    expect(await (await fetch(`${url}/manifest.webmanifest`)).text()).not.toContain('Edited since');
  });

  test('while PostgreSQL is away calls get 503, and then all recovers, each time', async () => {
    const relay = await relayTo(settings.DATABASE_URL);
    shop.atEnd(relay.cut);
    const server = await shop.serve({ ...settings, DATABASE_URL: relay.url });
    const person = await kannel.signIn(server.url);

    for (let outage = 0; outage < 3; outage++) {
      const socketClosed = once(await listen(server.url, person), 'close');
      const underWay = Array.from({ length: 40 }, () => person.send('POST', '/auth/otp/verify', { phone: newPhone(), code: '000000' }));
      await underWay[0];
      relay.cut();
      for (const { status } of await Promise.all(underWay)) expect([422, 503]).toContain(status);
      expect(await person.send('GET', '/me')).toMatchObject({ status: 503, body: { code: 'unavailable', retryAfter: 5 } });
      expect(await statusOf(server.url, '/health')).toBe(503);

      await relay.mend();
      // Events may have been missed, so the app is made to reconnect and refetch.
      await socketClosed;
      await eventually(async () => (await statusOf(server.url, '/health')) === 200);
    }
    const heard = once(await listen(server.url, person), 'message');
    await caller(one.url, person.accessToken).patch('/me', { name: 'Mado' });
    expect(String(await heard)).toContain('/me');
    // A connection never given back to the pool would hold up this stop for ever.
    expect((await server.stop()).code).toBe(0);
  });
});
