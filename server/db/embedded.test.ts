import fs from 'node:fs';
import { mkdir, readdir, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { workshop } from '../testing/commandLine';
import { FolderInUse, openEmbedded } from './embedded';

jest.setTimeout(240_000);
const shop = workshop();
const folder = path.join(shop.folder, 'database');
let database;

beforeAll(async () => {
  // What a first start that was killed leaves behind.
  await mkdir(`${folder}.new`);
  await writeFile(`${folder}.new/PG_VERSION`, '');
  database = await openEmbedded(folder);
  await database.db.execute(sql`create table churn as select n, repeat('x', 1000) as filler from generate_series(1, 10000) n`);
});
afterAll(async () => {
  await database.close();
  await shop.clear();
});

test('the folder is locked until it is closed', async () => {
  await expect(openEmbedded(folder)).rejects.toThrow(FolderInUse);
  await database.close();
  database = await openEmbedded(folder);
});

test('a commit is synced to disk before it is acknowledged', async () => {
  const sync = jest.spyOn(fs, 'fsyncSync');
  await database.db.execute(sql`update churn set filler = 'y' where n = 1`);
  expect(sync).toHaveBeenCalled();
  sync.mockRestore();
});

test('with upkeep, rewriting the same rows keeps the folder at a level size', async () => {
  async function sizeAfter(rounds) {
    for (let round = 0; round < rounds; round++) {
      await database.db.execute(sql`update churn set filler = repeat(${String(round)}, 1000)`);
      await database.upkeep();
    }
    const sizes = await Promise.all((await readdir(folder, { recursive: true })).map(name => stat(path.join(folder, name))));
    return sizes.reduce((total, { size }) => total + size, 0);
  }
  // Without upkeep each round adds 20 MB. The log comes and goes in files of 16 MB.
  const settled = await sizeAfter(4);
  expect(await sizeAfter(8)).toBeLessThan(settled + 20_000_000);
});
