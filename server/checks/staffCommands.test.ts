import { Secret, TOTP } from 'otpauth';
import { eventually, freePort, workshop } from '../testing/commandLine';
import { signInDirectly } from '../testing/signInDirectly';
import { onPostgres } from '../testing/testServer';

jest.setTimeout(120_000);
const shop = workshop();
afterAll(shop.clear);

onPostgres('the owner requires a second factor, and issues a key that an authenticator app can use', async () => {
  const settings = { ...(await shop.serveSettings()), SECOND_FACTOR: 'required' };
  const phone = '+243817000111';
  expect(await shop.run(['moderator', 'authenticator', phone], settings)).toEqual({
    code: 1,
    output: expect.stringContaining('not a moderator'),
  });
  await shop.run(['moderator', 'add', phone], settings);
  const server = await shop.serve(settings);
  const moderator = await signInDirectly(server.url, settings, phone);
  expect((await moderator.send('GET', '/overview')).status).toBe(403);

  const { output } = await shop.run(['moderator', 'authenticator', phone], settings);
  const secret = Secret.fromBase32(/key: ([A-Z2-7]{32})/.exec(output)[1]);
  await moderator.post('/me/second-factor', { code: new TOTP({ secret }).generate() });
  expect((await moderator.send('GET', '/overview')).status).toBe(200);
  await server.stop();
});

onPostgres('the owner deletes the account of someone who cannot sign in, once told whose it is', async () => {
  const settings = await shop.serveSettings();
  const server = await shop.serve(settings);
  const person = await signInDirectly(server.url, settings, '+243817000222');
  await person.patch('/me', { name: 'Mado' });
  const run = (...flags) => shop.run(['delete-account', '081', '700', '0222', ...flags], settings);

  expect(await run()).toEqual({ code: 1, output: expect.stringMatching(/Mado.*--yes/) });
  expect((await person.send('GET', '/me')).status).toBe(200);
  expect(await run('--yes')).toEqual({ code: 0, output: expect.stringContaining('Deleted') });
  expect((await person.send('GET', '/me')).status).toBe(401);
  expect(await run('--yes')).toEqual({ code: 1, output: expect.stringContaining('has no account') });
  await server.stop();
});

onPostgres('metrics add up every process, name no listing, and stay off the public port', async () => {
  const port = await freePort();
  const server = await shop.serve({ ...(await shop.serveSettings()), WORKERS: '2', METRICS_PORT: String(port) });
  await Promise.all([1, 2, 3, 4].map(() => fetch(`${server.url}/listings/K7M2P9QX`)));
  const read = async () => (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  await eventually(async () => (await read()).includes('reply_seconds_count{method="GET",route="/listings/:id",status="404"} 4'));

  const metrics = await read();
  for (const line of ['marketplace_database_up 1', 'marketplace_listings_waiting 0', 'process_resident_memory_bytes '])
    expect(metrics).toContain(line);
  expect(metrics).not.toContain('K7M2P9QX');
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  expect((await server.stop()).code).toBe(0);
});
