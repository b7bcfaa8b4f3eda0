import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { workshop } from '../testing/commandLine';
import { peopleAt } from '../testing/people';
import { onPostgres } from '../testing/testServer';

jest.setTimeout(240_000);
const shop = workshop();
afterAll(shop.clear);

const lastLine = ({ output }) => output.trim().split('\n').at(-1);

test('the demo keeps its data, and explains a taken port in one line, before any other work', async () => {
  const storage = await shop.newStorage();
  const first = await shop.demo(storage);
  const { phone } = await peopleAt(first.url).buyer({ name: 'Mado' });

  const { port } = new URL(first.url);
  const refused = await shop.run(['demo'], { ...(await shop.newStorage()), PORT: port });
  expect([refused.code, refused.output.trim()]).toEqual([1, `Port ${port} is taken. Stop what is using it, or set PORT to another.`]);

  expect((await first.stop()).code).toBe(0);
  expect(await shop.run(['moderator', 'add', phone.slice(0, 4), phone.slice(4)], storage)).toMatchObject({ code: 0 });
  const second = await shop.demo(storage);
  expect(await (await peopleAt(second.url).signIn(phone)).get('/me')).toMatchObject({ name: 'Mado', role: 'moderator' });
});

test('a second demo on the same data folder is refused in one line', async () => {
  const DATA_DIR = path.join(shop.folder, 'contended');
  await shop.demo({ DATA_DIR });
  const refused = await shop.run(['demo', '--empty'], { DATA_DIR });
  expect(refused.code).toBe(1);
  expect(lastLine(refused)).toBe(`${DATA_DIR} is in use by another marketplace process. Stop that one, or set DATA_DIR to another folder.`);
});

const settingsNamed = ({ output }) => [...output.matchAll(/^ {2}([A-Z_]+) /gm)].map(match => match[1]).sort();

test('serve has no default for what matters, and names it all at once', async () => {
  const refused = await shop.run(['serve']);
  expect(refused.code).toBe(1);
  expect(settingsNamed(refused).join(' ')).toBe(
    'CDF_PER_USD DATABASE_URL KANNEL_PASSWORD KANNEL_URL KANNEL_USER MEDIA_DIR PUBLIC_URL SECRET'
  );
});

test('.env is read as editors save it, the environment comes first, and a value cut at a # is named', async () => {
  const elsewhere = workshop();
  shop.atEnd(elsewhere.clear);
  const lines = [
    '\uFEFFKANNEL_USER=marketplace',
    '   ',
    'KANNEL_PASSWORD = "a#b c" ',
    '\t',
    '  # a comment',
    'PUBLIC_URL=https://market.example # a comment',
    'OWNER_ADDRESS=Office #4, Goma',
    'HOSTED_BY=hunter2#',
    'CDF_PER_USD=0',
  ];
  await writeFile(path.join(elsewhere.folder, '.env'), lines.join('\r\n'));
  const refused = await elsewhere.run(['serve'], { CDF_PER_USD: '2900' });
  expect(settingsNamed(refused).join(' ')).toBe('DATABASE_URL KANNEL_URL MEDIA_DIR SECRET');
  expect(refused.output.match(/\w+(?= ends at its #)/g)).toEqual(['OWNER_ADDRESS', 'HOSTED_BY']);
});

test('serve names every wrong setting, and quotes no secret', async () => {
  await writeFile(path.join(shop.folder, 'a-file'), '');
  const wrong = {
    DATABASE_URL: `postgres://marketplace:hunter2@/marketplace?host=${shop.folder}`,
    PUBLIC_URL: 'market.example',
    SECRET: 'hunter2',
    MEDIA_DIR: path.join(shop.folder, 'a-file', 'media'),
    CDF_PER_USD: '0',
    KANNEL_URL: 'localhost',
    SMS_CALLING_CODES: 'Congo',
    SMS_PER_DAY: '-1',
    TRUSTED_PROXIES: '0.0.0.0/0',
    PORT: 'eighty',
    WORKERS: '0',
    LOG_LEVEL: 'loud',
  };
  const refused = await shop.run(['serve'], { ...wrong, KANNEL_USER: 'marketplace', KANNEL_PASSWORD: 'hunter2' });
  expect(settingsNamed(refused)).toEqual(Object.keys(wrong).sort());
  expect(refused.output).not.toContain('hunter2');
});

onPostgres("each command refuses the other's database", async () => {
  const real = await shop.serveSettings();
  await (await shop.serve(real)).stop();
  const demoOnReal = await shop.run(['demo', '--empty'], real);
  expect([demoOnReal.code, lastLine(demoOnReal)]).toEqual([1, expect.stringContaining('holds real accounts')]);

  const demo = await shop.newStorage();
  await (await shop.demo(demo)).stop();
  const serveOnDemo = await shop.run(['serve'], { ...real, ...demo, WORKERS: '2' });
  expect([serveOnDemo.code, serveOnDemo.output.trim().split('\n')]).toEqual([1, [expect.stringContaining('made by the demo')]]);
});

onPostgres('the demo cannot take a database that has its first moderator and has not served yet', async () => {
  const real = await shop.serveSettings();
  expect(await shop.run(['moderator', 'add', '0812345678'], real)).toMatchObject({ code: 0 });
  const refused = await shop.run(['demo', '--empty'], real);
  expect([refused.code, lastLine(refused)]).toEqual([1, expect.stringContaining('holds real accounts')]);
});
