import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { openPostgres } from '../db/postgres';
import { folderStore } from '../gateways/folderStore';
import { workshop } from '../testing/commandLine';
import { scratchPostgres } from '../testing/scratchPostgres';
import { onPostgres, serverForTests } from '../testing/testServer';
import { photoFile } from './photoFiles';
import { claimPhotoStore, OWNER_FILE, requireOwner } from './storeOwner';

const market = serverForTests();
const shop = workshop();
afterAll(shop.clear);
beforeAll(() => market.seller());

const claim = (folder, db = market.ctx.db) => claimPhotoStore(db, folderStore(folder));

async function newFolder(name) {
  await mkdir(path.join(shop.folder, name));
  return path.join(shop.folder, name);
}

test('a folder with no owner, as 0.1.0 or a restore leaves it, is taken if it holds the database’s photos', async () => {
  const folder = await newFolder('unmarked');
  await cp(market.mediaFolder, folder, { recursive: true, filter: file => !file.endsWith(OWNER_FILE) });
  await claim(folder);
  await claim(folder);
  expect(await requireOwner(market.ctx.db, folderStore(folder))).toMatchObject({ adoptedAt: expect.any(Date) });
});

test.each([
  ['is empty, as when its disk is not mounted', [], 'its disk is mounted'],
  ['holds other photos', [photoFile('aaanother000', 'thumb')], 'holds photos, and none'],
])('one that %s is refused, until the operator vouches for it', async (name, files, cause) => {
  const folder = await newFolder(name);
  for (const file of files) await folderStore(folder).write(file, Buffer.from('a photo'));
  await expect(claim(folder)).rejects.toThrow(cause);
  await writeFile(path.join(folder, OWNER_FILE), '');
  await claim(folder);
  expect((await requireOwner(market.ctx.db, folderStore(folder))).database).toMatch(/^-?\d+\/\d+$/);
});

test.each(['{"database":"1/1"}', 'scribbled over'])('a folder whose owner reads %s is refused', async owner => {
  const folder = await newFolder(`owned-${owner.length}`);
  await writeFile(path.join(folder, OWNER_FILE), owner);
  await expect(claim(folder)).rejects.toThrow('belongs to another database');
});

onPostgres('a copy of a database is refused the folder of its original, until the operator hands it over', async () => {
  const [folder, originalUrl] = [await newFolder('original'), await shop.postgres()];
  const original = await openPostgres(originalUrl);
  await claim(folder, original.db).finally(original.close);
  const { url, drop } = await scratchPostgres(`template ${new URL(originalUrl).pathname.slice(1)}`);
  shop.atEnd(drop);

  const settings = { ...(await shop.serveSettings()), MEDIA_DIR: folder, DATABASE_URL: url };
  expect(await shop.run(['serve'], settings)).toEqual({ code: 1, output: expect.stringMatching(/^The photo folder.*another database/) });
  await rm(path.join(folder, OWNER_FILE));
  expect((await (await shop.serve(settings)).stop()).code).toBe(0);
});
