import { createHash } from 'node:crypto';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { workshop } from '../testing/commandLine';
import { peopleAt } from '../testing/people';
import { everyRow, withStorage } from '../testing/storedData';

jest.setTimeout(240_000);
const shop = workshop();
afterAll(shop.clear);

async function contentsOf(storage) {
  const folder = path.join(storage.DATA_DIR, 'media');
  const files = {};
  for (const name of await readdir(folder, { recursive: true })) {
    if (path.extname(name))
      files[name] = createHash('sha256')
        .update(await readFile(path.join(folder, name)))
        .digest('hex');
  }
  // Timed work goes on writing this one.
  const { job_claims, ...tables } = await withStorage(storage, everyRow);
  return { files, tables };
}

const backup = path.join(shop.folder, 'backups', 'whole.tar');
let source, listing, made;

beforeAll(async () => {
  source = await shop.newStorage();
  const demo = await shop.demo(source);
  const market = peopleAt(demo.url);
  listing = await market.publish(await market.seller(), { title: 'Pagne « Sambo » 6 yards' });
  await (await market.buyer()).post('/reports', { targetType: 'listing', targetId: listing.id, reason: 'scam' });
  made = await shop.run(['backup', backup], source);
  await demo.stop();
});

test('a backup taken while the server runs shows progress, and only its owner can read it', async () => {
  expect(made).toEqual({ code: 0, output: expect.stringMatching(/Copying the database.*photo folders: (\d+) of \1\nBacked up/s) });
  expect(await readdir(path.dirname(backup))).toEqual(['whole.tar']);
  expect((await stat(backup)).mode & 0o077).toBe(0);
});

test('a restored backup matches its source, row for row and byte for byte', async () => {
  // Taken at rest, since a running server's background work goes on changing rows after its backup.
  await shop.run(['backup', 'at-rest.tar'], source);
  const copy = await shop.newStorage();
  expect(await shop.run(['restore', 'at-rest.tar'], copy)).toMatchObject({ code: 0 });
  const original = await contentsOf(source);
  expect([original.tables.listings.length, Object.keys(original.files).length > 0]).toEqual([1, true]);
  expect(await contentsOf(copy)).toEqual(original);
});

test('a running server’s backup restores with its photos, and serves', async () => {
  const copy = await shop.newStorage();
  expect(await shop.run(['restore', backup], copy)).toMatchObject({ code: 0 });
  expect((await contentsOf(copy)).files).toEqual((await contentsOf(source)).files);
  const { guest } = peopleAt((await shop.demo(copy)).url);
  expect((await guest.get('/search?q=sambo')).items).toMatchObject([{ id: listing.id }]);
});

test('nothing is overwritten: not a database, not photos, not an earlier backup', async () => {
  const before = await contentsOf(source);
  const refusal = text => ({ code: 1, output: expect.stringContaining(text) });
  expect(await shop.run(['restore', backup], source)).toEqual(refusal('already holds data'));
  if (source.DATABASE_URL) {
    expect(await shop.run(['restore', backup], { ...source, DATABASE_URL: await shop.postgres() })).toEqual(refusal('is not empty'));
  }
  expect(await shop.run(['backup', backup], source)).toEqual(refusal('already exists'));
  expect(await contentsOf(source)).toEqual(before);
});

test('a damaged backup is refused, and leaves the place free for a good one', async () => {
  const whole = await readFile(backup);
  const copy = await shop.newStorage();
  for (const bytes of [whole.subarray(0, whole.length - 4096), whole.subarray(0, 512), Buffer.from('not a backup')]) {
    await writeFile(path.join(shop.folder, 'damaged.tar'), bytes);
    expect(await shop.run(['restore', 'damaged.tar'], copy)).toEqual({
      code: 1,
      output: expect.stringMatching(/could not be unpacked|cut short/),
    });
  }
  expect(await shop.run(['restore', backup], copy)).toMatchObject({ code: 0 });
});
