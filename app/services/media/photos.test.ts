import fs from 'node:fs';
import { launchImageLibraryAsync } from 'expo-image-picker';
import sharp from 'sharp';
import { SAMPLE_GOODS } from '../../../server/demo/goods';
import { drawPhoto } from '../../../server/demo/pictures';
import { cornerAndMiddle, transparentLogo } from '../../../server/testing/logo';
import { File, Paths } from '../../testing/phoneFiles';
import { phoneMemory } from '../../testing/phonePictures';
import { serverForApp } from '../../testing/serverForApp';
import { CallFailure } from '../../utils/failure';
import { createApiClient } from '../api/client';
import { httpTransport } from '../api/transport';
import { importPhoto, addressOf } from '../listings/draftPhotos';
import { pickAvatar } from './pickAvatar';
import { preparePhoto } from './preparePhoto';

jest.mock('expo-image-manipulator', () => jest.requireActual('../../testing/phonePictures'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const market = serverForApp();
beforeEach(() => (phoneMemory.decoded = []));

const choose = uri => jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [{ uri, width: 0, height: 0 }] });

/** The first uploads get these refusals, and the rest reach the server. */
async function apiRefusing(...refusals) {
  const { accessToken } = await market.buyer();
  const transport = jest.fn((...call) => (refusals.length ? Promise.reject(refusals.shift()) : httpTransport(...call)));
  return { transport, api: createApiClient(transport, { accessToken: async () => accessToken }) };
}
const wait = (code, status, retryAfter) => new CallFailure(code, status, { code, message: 'Wait', retryAfter });

test('an avatar is the middle square of a picture that is decoded once and released', async () => {
  choose('file:///picker/IMG-3024x4032.jpg');
  const { api } = await apiRefusing();
  expect(await api.upload(await pickAvatar())).toMatchObject({ width: 512, height: 512 });
  expect(phoneMemory).toEqual({ decoded: ['file:///picker/IMG-3024x4032.jpg'], held: 0 });

  await expect(preparePhoto('file:///picker/notes.txt')).rejects.toMatchObject({ code: 'not_a_picture' });
  expect(phoneMemory.held).toBe(0);
});

test('a camera picture leaves as a WebP of 1600 px, in under 60% of the bytes of a JPEG', async () => {
  const shot = new File(Paths.cache, 'shot.jpg');
  await sharp(await drawPhoto(SAMPLE_GOODS.fashion[0].subject, 'Robe'))
    .resize(3000, 4000)
    .toFile(shot.path);
  const sent = fs.readFileSync(new File((await preparePhoto(shot.uri)).uri).path);
  const jpeg = await sharp(shot.path).resize(1200, 1600).jpeg({ quality: 80 }).toBuffer();
  expect(await sharp(sent).metadata()).toMatchObject({ format: 'webp', width: 1200, height: 1600 });
  expect(sent.length).toBeLessThan(0.6 * jpeg.length);
});

test('a transparent logo ends up on white: as an avatar, as a photo, and once turned', async () => {
  const logo = new File(Paths.cache, 'logo.png');
  fs.writeFileSync(logo.path, await transparentLogo());
  choose(logo.uri);
  const photo = await addressOf(await importPhoto(logo.uri), 'full');
  const turned = await addressOf(await importPhoto(photo, { quarterTurn: true }), 'full');

  const { api } = await apiRefusing();
  for (const uri of [await pickAvatar(), photo, turned]) {
    const { key } = await api.upload(uri);
    expect(await cornerAndMiddle(`${market.url}/media/${key}/full`)).toEqual(['white', 'black']);
  }
});

test('an upload that is told to wait is sent again with its key, but not for ever, nor after a long wait', async () => {
  const { uri } = await preparePhoto('file:///picker/small-640x480.jpg');
  const busy = await apiRefusing(wait('too_many', 429, 0.01), wait('unavailable', 503, 0.01));
  expect(await busy.api.upload(uri, { idempotencyKey: 'one' })).toMatchObject({ width: 640 });
  expect(busy.transport.mock.calls.map(([, input]) => input.idempotencyKey)).toEqual(['one', 'one', 'one']);

  const down = await apiRefusing(...Array(9).fill(wait('unavailable', 503, 0.01)));
  await expect(down.api.upload(uri)).rejects.toMatchObject({ code: 'unavailable' });
  const spent = await apiRefusing(wait('too_many', 429, 3600));
  await expect(spent.api.upload(uri)).rejects.toMatchObject({ code: 'too_many' });
  expect([down, spent].map(({ transport }) => transport.mock.calls.length)).toEqual([5, 1]);
});
