import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { numberHashes } from '../accounts/numberHashes';
import { openLastingKeys } from '../core/lastingKeys';
import { openEmbedded } from '../db/embedded';
import { suspendedNumbers } from '../db/tables/reports';
import { standInSms } from '../demo/standInSms';
import { FORMER_SECRET_FILE } from '../gateways/fileStore';
import { folderStore } from '../gateways/folderStore';
import { photoFile } from '../media/photoFiles';
import { buildServer } from '../server';
import { checkFormerSecret } from '../shops/formerSecret';
import { peopleAt } from '../testing/people';
import release from '../testing/releases/moderation/0.1.0.json';
import { remake } from '../testing/releases/remake';
import { decide, everyItem } from '../testing/reportScenes';
import { everyRow } from '../testing/storedData';

jest.setTimeout(120_000);

const { phones } = release;
let folder, server, market;

async function restartWith(secret) {
  await server?.app.close();
  const [database, photoStore] = [await openEmbedded(`${folder}/data/database`), folderStore(`${folder}/data/media`)];
  const lastingKeys = await openLastingKeys(database.db, photoStore, secret);
  const settings = { demo: true, secret, webFolder: folder };
  server = await buildServer({ database, photoStore, lastingKeys, settings, sms: standInSms, mobileMoney: {}, logLevel: 'error' });
  market = peopleAt(await server.app.listen({ port: 0, host: '127.0.0.1' }));
}

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'marketplace-'));
  await remake(release, `${folder}/data`);
  await restartWith(release.secret);
});
afterAll(async () => {
  await server.app.close();
  await rm(folder, { recursive: true });
});

const openingCode = async person => (await person.send('POST', '/shops', { name: 'Encore moi' })).body.code;

test('private notes that 0.1.0 sent to a seller are taken back, and its messages stay', async () => {
  const seller = await market.signIn(phones.answering);
  const told = await everyItem(seller, '/me/decisions');
  expect(told.flatMap(({ note }) => note ?? [])).toEqual(['Message 4', 'Message 3', 'Message 2', 'Message 1']);
  const notices = JSON.stringify(await everyItem(seller, '/me/notices'));
  expect([notices.match(/Message/g).length, notices.includes('Privé')]).toEqual([4, false]);
  const log = await everyItem(await market.moderator(), '/moderation/decisions');
  expect(log.flatMap(({ privateNote }) => privateNote ?? [])).toEqual(Array(3).fill(expect.stringMatching(/^Privé/)));
});

test('its reporters keep their photos, warnings and repeats, and owe nothing to a deleted account', async () => {
  const reporter = await market.signIn(phones.reporter);
  await server.ctx.photoStore.write(photoFile(release.photoKey, 'full'), Buffer.from('a picture'));
  const statusFor = async person => (await person.send('GET', `/media/${release.photoKey}/full`)).status;
  expect([await statusFor(reporter), await statusFor(market.guest)]).toEqual([200, 404]);
  expect(await reporter.get(`/shops/${release.suspendedShopId}/warning`)).toEqual({ warning: 'shop_scam' });
  expect(await reporter.get(`/invoices/${release.invoiceId}`)).toMatchObject({ cancelled: true, dueMinor: 0 });
  const sentBefore = { targetType: 'shop', targetId: release.suspendedShopId, reason: 'other' };
  expect((await reporter.send('POST', '/reports', sentBefore, { 'idempotency-key': 'sent before the upgrade' })).status).toBe(201);
});

test('a shop reopened under 0.1.0 is blocked and suspended with the one before it', async () => {
  const [reporter, seller] = [await market.signIn(phones.reporter), await market.signIn(phones.reopened)];
  const { shopId } = await seller.get('/me');
  const { blockedIds } = await reporter.get('/me');
  expect(blockedIds).toContain(shopId);
  await decide(market, { id: blockedIds.find(id => id !== shopId) }, 'suspend');
  expect((await seller.get(`/shops/${shopId}`)).suspended).toBe(true);
});

test('a SECRET that was changed before the first start is refused, unless the operator says that the old one is lost', async () => {
  // The release's own suspended shop showed no number, so this adds one that does, hashed as 0.1.0 would have.
  const { shop, phone } = await market.seller();
  await server.ctx.db.insert(suspendedNumbers).values({ shopId: shop.id, hash: numberHashes(server.ctx, phone)[1], isSignIn: true });
  const withoutFile = folderStore(`${folder}/restored`);
  const startWith = secret => checkFormerSecret(server.ctx.db, withoutFile, secret);
  await expect(startWith('a secret changed too soon')).rejects.toThrow('Start once with the old SECRET');
  await expect(startWith(release.secret)).resolves.toBeUndefined();
  await withoutFile.write(FORMER_SECRET_FILE, Buffer.alloc(0));
  await expect(startWith('a secret changed too soon')).resolves.toBeUndefined();
});

test('changing SECRET signs people out and forgets nothing, and the database never holds the one in use', async () => {
  expect(await openingCode(await market.signIn(phones.suspended))).toBe('shop_suspended');
  expect(JSON.stringify(await everyRow(server.ctx.db))).not.toContain(release.secret);
  expect(await readFile(`${folder}/data/media/${FORMER_SECRET_FILE}`, 'utf8')).not.toContain(release.secret);

  const [seller, buyer, uploader] = [await market.seller(), await market.buyer(), await market.seller()];
  const draft = person => person.post('/listings', { title: 'Une seule fois' }, { 'idempotency-key': 'repeated' });
  const { id } = await draft(uploader);
  await buyer.post('/reports', { targetType: 'shop', targetId: seller.shop.id, reason: 'scam' });
  await decide(market, seller.shop, 'suspend');
  await (await market.moderator()).post(`/moderation/accounts/${buyer.id}/suspension`, {});
  for (const person of [seller, buyer]) await person.delete('/me');

  await restartWith('a second secret, made after a leak');
  // As after restoring a backup, which leaves the file out.
  await rm(`${folder}/data/media/${FORMER_SECRET_FILE}`);
  await restartWith('a third secret, made after another');
  expect((await market.guest.send('POST', '/auth/refresh', { refreshToken: uploader.refreshToken })).status).toBe(401);
  const codes = [];
  for (const phone of [phones.suspended, seller.phone, buyer.phone]) codes.push(await openingCode(await market.signIn(phone)));
  expect(codes).toEqual(['shop_suspended', 'shop_suspended', 'account_suspended']);
  expect((await draft(await market.signIn(uploader.phone))).id).toBe(id);
});
