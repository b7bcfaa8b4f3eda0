import { once } from 'node:events';
import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { LIMITS } from '@marketplace/contract/limits';
import { eventually } from '../testing/commandLine';
import { testPicture } from '../testing/people';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
// Each 503 here would be logged.
beforeAll(() => void (market.app.log.level = 'silent'));
afterEach(() => jest.restoreAllMocks());

const UNAVAILABLE = { status: 503, body: { code: 'unavailable', retryAfter: expect.any(Number) } };
const PART_HEAD = '--edge\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n';

/** An upload that has begun and sends no more until it is finished or dropped. */
function begin(person) {
  const headers = { authorization: `Bearer ${person.accessToken}`, 'content-type': 'multipart/form-data; boundary=edge' };
  const sending = request(`${market.url}/media`, { method: 'POST', headers, agent: false }).on('error', () => {});
  sending.write(PART_HEAD);
  const reply = new Promise(resolve => sending.on('response', response => resolve(response.resume())));
  return { sending, reply, finish: bytes => sending.end(Buffer.concat([bytes, Buffer.from('\r\n--edge--\r\n')])) };
}
const oneTooMany = person => Array.from({ length: LIMITS.uploadsAtOncePerUser + 1 }, () => begin(person));
const firstReply = uploads => Promise.race(uploads.map(upload => upload.reply));

async function statusesOnceFinished(uploads) {
  const bytes = await testPicture({ width: 40, height: 40 });
  uploads.forEach(upload => upload.finish(bytes));
  return (await Promise.all(uploads.map(upload => upload.reply))).map(reply => reply.statusCode).sort();
}
const ALL_BUT_ONE = [...Array(LIMITS.uploadsAtOncePerUser).fill(201), 429];

test('an account with too many uploads under way is told to wait, and others are served meanwhile', async () => {
  const uploads = oneTooMany(await market.buyer());
  expect(await firstReply(uploads)).toMatchObject({ statusCode: 429, headers: { 'retry-after': '2' } });
  expect((await (await market.buyer()).sendPhoto()).status).toBe(201);
  expect(await statusesOnceFinished(uploads)).toEqual(ALL_BUT_ONE);
});

test('a full process answers 503, and uploads dropped at any moment give their places back', async () => {
  const [people, late, uploads] = [[], await market.seller(), []];
  while (people.length * LIMITS.uploadsAtOncePerUser < LIMITS.uploadsAtOnce) {
    people.push(await (people.length ? market.buyer() : market.seller()));
    const own = oneTooMany(people.at(-1));
    await firstReply(own);
    uploads.push(...own);
  }
  expect(await late.sendPhoto()).toMatchObject(UNAVAILABLE);

  uploads.forEach(({ sending }) => sending.destroy());
  await eventually(async () => (await late.sendPhoto()).status === 201);
  // These are gone before the server has looked up their account.
  const early = oneTooMany(late).map(async ({ sending }) => (await once((await once(sending, 'socket'))[0], 'connect'), sending.destroy()));
  await Promise.all(early);
  const hasAllPlaces = async person => {
    const uploads = oneTooMany(person);
    await firstReply(uploads);
    return String(await statusesOnceFinished(uploads)) === String(ALL_BUT_ONE);
  };
  for (const person of [people[0], late]) await eventually(() => hasAllPlaces(person));
});

const filesKept = async () => (await readdir(market.mediaFolder, { recursive: true })).filter(name => name.includes('.')).sort();
const health = async () => (await market.guest.send('GET', '/health')).status;

test('a disk that fills midway gives 503 and keeps no part of the photo, and the failures count against no limit', async () => {
  const person = await market.buyer();
  const { key } = await person.upload();
  const before = await filesKept();
  const { write } = market.ctx.photoStore;
  const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  jest
    .spyOn(market.ctx.photoStore, 'write')
    .mockImplementation((name, bytes) => (/thumb/.test(name) ? write(name, bytes) : Promise.reject(full)));

  const bytes = await testPicture({ width: 40, height: 40 });
  for (let i = 0; i < LIMITS.photosWithoutShopPerDay; i++) expect(await person.sendPhoto(bytes)).toMatchObject(UNAVAILABLE);
  expect(await filesKept()).toEqual(before);
  await eventually(async () => (await health()) === 503);
  expect((await person.send('GET', `/media/${key}/thumb`)).status).toBe(200);

  jest.restoreAllMocks();
  expect((await person.sendPhoto(bytes)).status).toBe(201);
  await eventually(async () => (await health()) === 200);
});

test('a photo folder that cannot be written to gives 503, on /health too, until it is put right', async () => {
  const person = await market.buyer();
  // Permissions would not stop root.
  await rename(market.mediaFolder, `${market.mediaFolder}-aside`);
  await writeFile(market.mediaFolder, '');
  expect(await person.sendPhoto()).toMatchObject(UNAVAILABLE);
  await eventually(async () => (await health()) === 503);

  await rm(market.mediaFolder);
  await rename(`${market.mediaFolder}-aside`, market.mediaFolder);
  expect((await person.sendPhoto()).status).toBe(201);
  await eventually(async () => (await health()) === 200);
});
