import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WebSocket } from 'ws';
import { openEmbedded } from '../db/embedded';
import { openPostgres } from '../db/postgres';
import { buildDemoServer } from '../demo/demoServer';
import { emptySnapshot } from './emptyDatabase';
import { writeRedLogo } from './logo';
import { peopleAt } from './people';
import { scratchPostgres } from './scratchPostgres';

const { TEST_DATABASE_URL, TEST_DATABASE_TEMPLATE } = process.env;

/** Races need real connections: the embedded database has only one. */
export const onPostgres = TEST_DATABASE_URL ? test : test.skip;

export const WEBSITE_BUNDLE = '/assets/app-0123abcd.js';

/** index.html as the build leaves it, without waiting for a build. */
const websiteShell = async () =>
  (await readFile(path.join(__dirname, '../../app/public/index.html'), 'utf8')).replace(
    '</body>',
    `<script src="${WEBSITE_BUNDLE}" defer></script></body>`
  );

/** The real server on a free port, with an empty database: PostgreSQL if TEST_DATABASE_URL is set, else the embedded one. */
export async function startTestServer() {
  const folder = await mkdtemp(path.join(tmpdir(), 'marketplace-'));
  await writeFile(path.join(folder, 'index.html'), await websiteShell());
  await writeRedLogo(path.join(folder, 'logo.png'));
  const postgres = TEST_DATABASE_URL ? await scratchPostgres(`template ${TEST_DATABASE_TEMPLATE}`) : undefined;
  const database = await (postgres ? openPostgres(postgres.url) : openEmbedded(await emptySnapshot()));
  const folders = { mediaFolder: path.join(folder, 'media'), webFolder: folder };
  const { app, ctx } = await buildDemoServer(database, folders, 'error');
  const url = await app.listen({ port: 0, host: '127.0.0.1' });

  /** Opens a person's WebSocket. `next` waits for the first event not yet taken that has this type. */
  async function listen(person) {
    const socket = new WebSocket(`${url.replace('http', 'ws')}/ws?token=${person.accessToken}`);
    const events = [];
    socket.on('message', data => events.push(JSON.parse(String(data))));
    await once(socket, 'open');
    async function next(type) {
      while (!events.some(event => event.type === type)) await once(socket, 'message');
      return events.splice(
        events.findIndex(event => event.type === type),
        1
      )[0];
    }
    return { socket, events, next };
  }

  async function stop() {
    await app.close();
    await postgres?.drop();
    await rm(folder, { recursive: true });
  }
  return { ...peopleAt(url), ...folders, app, ctx, database, databaseUrl: postgres?.url, listen, stop };
}

/** One server for a test file. Its members are there once the tests run. */
export function serverForTests() {
  const market = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => void Object.assign(market, await startTestServer()));
  afterAll(() => market.stop());
  return market;
}
