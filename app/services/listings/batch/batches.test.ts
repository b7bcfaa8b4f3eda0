import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import fs from 'node:fs';
import { rowsOf, STALL_BATCH } from '../../../domain/listings/batchTypes';
import { photoChoices, readDrafts } from '../../../repositories/drafts';
import { File, Paths } from '../../../testing/phoneFiles';
import { picture } from '../../../testing/phonePictures';
import { serverForApp } from '../../../testing/serverForApp';
import { CallFailure } from '../../../utils/failure';
import { randomKey } from '../../../utils/randomKey';
import { createApiClient } from '../../api/client';
import { httpTransport } from '../../api/transport';
import { createDraftSync } from '../draftSync';
import { withEdit } from '../edits';
import { blankForm } from '../form';
import { retitled } from './rowForms';

jest.mock('expo-image-manipulator', () => jest.requireActual('../../../testing/phonePictures'));
// Nothing is sent but by the test.
jest.mock('lodash.debounce', () => () => Object.assign(() => {}, { cancel() {} }));

const market = serverForApp();
const BLANK = blankForm({ city: 'kinshasa' }, 'fr');
const opened = [];
afterEach(() => opened.splice(0).forEach(draftSync => draftSync.close()));

/** A launch of the app, on a network for which `faultOf` says whether a call's 'request' or 'reply' is lost. */
async function launch(seller, faultOf = (_call): unknown => undefined) {
  async function transport(call, input, token) {
    const fault = await faultOf(call);
    const reply = fault === 'request' ? undefined : await httpTransport(call, input, token);
    if (fault) throw new CallFailure('network');
    return reply;
  }
  const draftSync = createDraftSync(
    createApiClient(transport as never, { accessToken: async () => seller.accessToken } as never),
    () => 'fr'
  );
  opened.push(draftSync);
  await draftSync.started;
  await draftSync.intake.resume();
  const rows = () => rowsOf(draftSync.store.getState().drafts, STALL_BATCH);
  return {
    ...draftSync,
    rows,
    widths: () => rows().map(({ form }) => form.photos.map(photo => photo.width)),
    add: async (...widths) =>
      draftSync.intake.add(STALL_BATCH, await Promise.all(widths.map(chosenPhoto)), BLANK).then(draftSync.intake.resume),
    type: (index, title) => draftSync.edit(rows()[index].id, BLANK, form => ({ ...retitled(form, title), price: '9000' })),
    submitAll: () => draftSync.batches.submit(rows().map(({ id }) => id)),
    flush: () => Promise.allSettled(Object.keys(draftSync.store.getState().drafts).map(draftSync.send)),
  };
}

/** Told apart by its width. Without one, it is no picture. */
async function chosenPhoto(width) {
  const id = randomKey();
  const file = new File(Paths.cache, id);
  file.write(width ? await picture(width, 100) : 'text');
  return { id, uri: file.uri };
}

const onServer = async seller =>
  (await seller.get('/me/listings')).items.map(({ title, state, photos }) => [title, state, photos.map(photo => photo.width)]).sort();

test('whatever is lost and whenever the app restarts, each row is submitted once, with its photos', async () => {
  const losses = fc.array(fc.constantFrom(undefined, undefined, 'request', 'reply'), { maxLength: 40, size: 'max' });
  const pauses = fc.array(fc.subarray(['send', 'restart']), { minLength: 5, maxLength: 5 });
  const story = fc.asyncProperty(losses, pauses, async (lost, after) => {
    const seller = await market.seller();
    const faults = [...lost];
    let app = await launch(seller, () => faults.shift());
    const steps = [
      () => app.add(201, 202, 203),
      () => app.batches.join(app.rows()[1].id),
      () => app.type(0, 'Robe'),
      () => app.type(1, 'Sandales'),
      () => app.submitAll(),
    ];
    for (const [index, step] of steps.entries()) {
      await step();
      if (after[index].includes('send')) await app.flush();
      if (!after[index].includes('restart')) continue;
      app.close();
      app = await launch(seller, () => faults.shift());
    }
    while (faults.length > 0 && (await app.flush()).length > 0);
    await app.flush();
    await app.flush();
    app.close();
    expect(await onServer(seller)).toEqual([
      ['Robe', 'pending', [201, 202]],
      ['Sandales', 'pending', [203]],
    ]);
    expect(await readDrafts()).toEqual([]);
  });
  await fc.assert(story, { seed: 243, numRuns: 12, endOnFailure: true });
});

test('photos that were chosen but not yet prepared get their drafts at the next launch, once each', async () => {
  const seller = await market.seller();
  const photos = await Promise.all([201, 202, 203].map(chosenPhoto));
  const first = await launch(seller);
  await first.intake.add(STALL_BATCH, photos.slice(0, 1), BLANK).then(first.intake.resume);
  first.close();
  await photoChoices.write([{ batchId: STALL_BATCH, form: BLANK, photos }]);

  expect((await launch(seller)).widths()).toEqual([[201], [202], [203]]);
  expect(await photoChoices.read()).toBeNull();
  expect(fs.readdirSync(`${Paths.document.path}/draft-photos`).filter(name => name.includes('original'))).toEqual([]);
});

test('a join that was cut short between its two writes is finished at the next launch', async () => {
  const seller = await market.seller();
  const app = await launch(seller);
  await app.add(201, 202);
  const { id } = app.rows()[1];
  const untouched = await AsyncStorage.getItem(`draft.${id}`);
  await app.batches.join(id);
  app.close();
  await AsyncStorage.setItem(`draft.${id}`, untouched);
  expect((await launch(seller)).widths()).toEqual([[201, 202]]);
});

test('separating undoes a join, with what had been typed, and an unreadable photo costs only its own row', async () => {
  const app = await launch(await market.seller());
  await app.add(201, 0, 202, 203, 204);
  expect(app.intake.store.getState().failures).toMatchObject([{ code: 'not_a_picture' }]);
  await app.type(0, 'Robe');
  await app.type(2, 'Sandales');
  await app.batches.join(app.rows()[2].id);
  await app.batches.join(app.rows()[1].id);
  expect(app.widths()).toEqual([[201, 202, 203], [204]]);
  await app.batches.separate(app.rows()[0].id, BLANK);
  expect(app.widths()).toEqual([[201], [202, 203], [204]]);
  expect(app.rows().map(({ form }) => form.title)).toEqual(['Robe', 'Sandales', '']);
});

test('a submission whose reply was lost is not repeated once a moderator has sent the listing back', async () => {
  const seller = await market.seller();
  let isDown = false;
  const app = await launch(seller, call => (isDown ? 'request' : (isDown = call === 'POST /listings/:id/submit') && 'reply'));
  await app.add(201);
  await app.type(0, 'Robe');
  await app.submitAll().then(app.flush);
  const [{ id, version }] = (await seller.get('/me/listings')).items;
  await (await market.moderator()).post(`/moderation/listings/${id}/decision`, { decision: 'needs_fix', version, note: 'Photo floue' });
  isDown = false;
  await app.flush();
  expect([await onServer(seller), app.rows()]).toEqual([[['Robe', 'needs_fix', [201]]], []]);
});

test('a row edited and submitted during a slow save is submitted with its last edit', async () => {
  const seller = await market.seller();
  const faults = [];
  const app = await launch(seller, () => faults.shift()?.());
  await app.add(201);
  await app.type(0, 'Robe');
  const editMeanwhile = () => app.type(0, 'Robe longue').then(app.submitAll);
  // The creation and the upload pass. The save of the photo is slow, and the one after it is lost.
  faults.push(undefined, undefined, editMeanwhile, () => 'request');
  while ((await app.flush()).length > 0);
  expect(await onServer(seller)).toEqual([['Robe longue', 'pending', [201]]]);
});

test('deleting a row leaves alone the listing that another device has submitted from it', async () => {
  const seller = await market.seller();
  const app = await launch(seller);
  await app.add(201);
  await app.type(0, 'Robe').then(app.flush);
  const [{ id, listing }] = app.rows();
  await seller.post(`/listings/${listing.id}/submit`);
  await app.batches.discard(id).then(app.flush);
  expect([await onServer(seller), await readDrafts()]).toEqual([[['Robe', 'pending', [201]]], []]);
});

test('a submission that the server refuses comes back to its row, with the reason', async () => {
  const app = await launch(await market.seller());
  await app.add(201);
  await app.submitAll().then(app.flush);
  expect(app.rows()).toMatchObject([{ queued: undefined, submitError: { code: 'invalid' } }]);
});

test('a row’s details follow its title, but never replace the seller’s', () => {
  const type = (form, title) => withEdit(form, retitled(form, title));
  const phone = type(type(BLANK, 'Robe rouge taille M'), 'Tecno Spark 10 128Go');
  expect(phone).toMatchObject({ category: 'phones', brand: 'Tecno', colour: null, attributes: { storage: 128 } });
  expect(type(phone, 'Robe').attributes).toEqual({});
  const own = { ...phone, colour: 'blue', attributes: { ...phone.attributes, ram: 4 } };
  expect(type(own, 'Tecno Spark 10 64Go noir')).toMatchObject({ colour: 'blue', attributes: { storage: 64, ram: 4 } });
  expect(type({ ...BLANK, category: 'home' }, 'Robe').category).toBe('home');
});
