import { existsSync } from 'node:fs';
import { mkdir, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PHOTO_SIZES } from '@marketplace/contract/references';
import { users } from '../db/tables/accounts';
import { photoFile } from '../media/photoFiles';
import { claimPhotoStore, OWNER_FILE } from '../media/storeOwner';
import { serverForTests } from '../testing/testServer';
import { clearStrayFiles } from './strayFiles';

const market = serverForTests();

const daysAgo = days => new Date(Date.now() - days * 86_400_000);
const filesOf = key => PHOTO_SIZES.map(size => photoFile(key, size));
const inMedia = file => path.join(market.mediaFolder, file);

async function written(days, files) {
  for (const file of files.map(inMedia)) {
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, '', { flag: 'a' });
    await utimes(file, daysAgo(days), daysAgo(days));
  }
  return files;
}

test('files that no row names go after 30 days, unless they are older than the database or are not photos', async () => {
  const { photo } = await market.seller();
  await market.ctx.db.update(users).set({ createdAt: daysAgo(60) });
  const stray = await written(31, [...filesOf('aacrashed000'), photoFile('bbhalfdone00', 'thumb')]);
  const spared = [
    ...(await written(31, filesOf(photo.key))),
    ...(await written(29, filesOf('aarecent0000'))),
    ...(await written(61, filesOf('aaelsewhere0'))),
    ...(await written(31, ['aa/notes.txt', 'aa/aacrashed000-copy.webp', 'zz', 'restoring-1/aacrashed000-full.webp'])),
  ];

  await clearStrayFiles(market.ctx);

  expect([...stray, ...spared].filter(file => existsSync(inMedia(file)))).toEqual(spared);
});

test('nothing goes that was in a folder before this database took it, nor from one that another has taken since', async () => {
  await market.seller();
  await market.ctx.db.update(users).set({ createdAt: daysAgo(60) });
  const others = await written(31, filesOf('ccanother000'));

  await writeFile(inMedia(OWNER_FILE), '{"database":"1/1"}');
  await expect(clearStrayFiles(market.ctx)).rejects.toThrow('belongs to another database');
  await rm(inMedia(OWNER_FILE));
  await claimPhotoStore(market.ctx.db, market.ctx.photoStore);
  await clearStrayFiles(market.ctx);

  expect(others.filter(file => existsSync(inMedia(file)))).toEqual(others);
});
