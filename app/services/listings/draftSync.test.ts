import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import fs from 'node:fs';
import { testPicture } from '../../../server/testing/people';
import { placeOrder } from '../../../server/testing/shopping';
import { draftPhotoFiles } from '../../repositories/draftPhotoFiles';
import { readDrafts } from '../../repositories/drafts';
import batchRow from '../../testing/batchDraftFormat1.json';
import format1 from '../../testing/draftFormat1.json';
import { File, Paths } from '../../testing/phoneFiles';
import { serverForApp } from '../../testing/serverForApp';
import { CallFailure } from '../../utils/failure';
import { createApiClient } from '../api/client';
import { httpTransport } from '../api/transport';
import { createDraftSync, findDraft } from './draftSync';
import { blankForm, isSynced } from './form';

const market = serverForApp();
const BLANK = blankForm({ city: 'kinshasa' }, 'fr');
const opened = [];
afterEach(() => opened.splice(0).forEach(draftSync => draftSync.close()));

/** A launch of the app on a network that loses the requests or replies listed in `faults`. */
async function launch(seller, faults = []) {
  async function transport(call, input, token) {
    const fault = faults.shift();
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
  const draft = id => findDraft(draftSync.store.getState().drafts, id);
  const type = (id, edit) => draftSync.edit(draft(id)?.id ?? id, BLANK, () => edit);
  return { ...draftSync, draft, type, send: id => draftSync.send(draft(id).id).catch(() => {}) };
}

async function keepPhoto(id, bytes) {
  const file = new File(Paths.cache, id);
  fs.writeFileSync(file.path, bytes);
  await draftPhotoFiles.keep(id, file.uri);
  return { id, width: 320, height: 400, onDevice: true };
}

const onServer = async seller => (await seller.get('/me/listings')).items;

test('whatever is lost and whenever the app restarts, a draft ends on the server once, with its last edit', async () => {
  const seller = await market.seller();
  const steps = fc.array(fc.constantFrom('edit', 'edit', 'send', 'send', 'restart'), { maxLength: 12, size: 'max' });
  const losses = fc.array(fc.constantFrom(undefined, 'request', 'reply', 'reply'), { maxLength: 10, size: 'max' });
  const story = fc.asyncProperty(steps, losses, async (script, lost) => {
    const faults = [...lost];
    let app = await launch(seller, faults);
    let edits = 0;
    for (const step of ['edit', ...script]) {
      if (step === 'edit') await app.type('d', { title: `Robe ${++edits}`, stock: String(1 + (edits % 3)) });
      else await app.send('d');
      if (step !== 'restart') continue;
      app.close();
      app = await launch(seller, faults);
    }
    faults.length = 0;
    await app.send('d');
    await app.send('d');
    expect(isSynced(app.draft('d'))).toBe(true);
    expect(await onServer(seller)).toMatchObject([{ title: `Robe ${edits}`, stock: 1 + (edits % 3) }]);
    await app.remove('d');
    app.close();
  });
  await fc.assert(story, { seed: 243, numRuns: 25 });
});

test('a draft stored by the first release still opens and can be submitted', async () => {
  const seller = await market.seller();
  const { id, form } = format1.draft;
  await AsyncStorage.setItem(`draft.${id}`, JSON.stringify(format1));
  await keepPhoto(form.photos[0].id, await testPicture());
  expect(await (await launch(seller)).submit(id)).toMatchObject({
    state: 'pending',
    title: 'Super wax Vlisco',
    brand: 'Vlisco',
    attributes: { lengthYards: 6, origin: 'netherlands' },
    priceMinor: 14_000_000,
    oldPriceMinor: 17_500_000,
    deliveryFeeMinor: 500_000,
    stock: 3,
    commune: 'lemba',
    photos: [{ width: 320, height: 400 }],
  });
  expect([await readDrafts(), await draftPhotoFiles.uriOf(form.photos[0].id)]).toEqual([[], null]);
});

test('a batch’s row stored by release 0.2.0 keeps its place and can be submitted', async () => {
  const { id, form } = batchRow.draft;
  await AsyncStorage.setItem(`draft.${id}`, JSON.stringify(batchRow));
  await keepPhoto(form.photos[0].id, await testPicture());
  const app = await launch(await market.seller());
  expect(app.draft(id).batch).toMatchObject({ id: 'stall', position: 1 });
  expect(await app.submit(id)).toMatchObject({
    state: 'pending',
    title: form.title,
    priceMinor: 12_000,
    currency: 'USD',
    deliveryFeeMinor: 200,
  });
});

test('a damaged draft, or one from a later release, is left alone and hides no other', async () => {
  await AsyncStorage.multiSet([
    ['draft.a', '{"format":1,"dra'],
    ['draft.b', '{"format":99}'],
    ['draft.c', JSON.stringify(format1)],
  ]);
  expect(await readDrafts()).toEqual([format1.draft]);
  expect(await AsyncStorage.getItem('draft.b')).toBe('{"format":99}');
});

test.each([
  ['mine', ['Ici']],
  ['theirs', ['Ailleurs']],
  ['both', ['Ailleurs', 'Ici']],
] as const)('after a conflict nothing is overwritten until the seller chooses: %s', async (choice, titles) => {
  const seller = await market.seller();
  const { id } = await market.draft(seller);
  const app = await launch(seller);
  await app.open(id);
  await seller.put(`/listings/${id}/draft`, { title: 'Ailleurs' });
  await app.type(id, { title: 'Ici' });
  await app.open(id);
  await app.send(id);
  const draftId = app.draft(id).id;
  expect(app.draft(id)).toMatchObject({ form: { title: 'Ici' }, conflict: { title: 'Ailleurs' } });
  await expect(app.submit(draftId)).rejects.toMatchObject({ code: 'stale_version' });

  await app.resolve(draftId, choice);
  await app.send(draftId);
  expect((await onServer(seller)).map(listing => listing.title).sort()).toEqual(titles);
  expect(isSynced(app.draft(draftId))).toBe(true);
});

test('with no change of its own, a device takes the other’s without a question', async () => {
  const seller = await market.seller();
  const { id } = await market.draft(seller);
  const app = await launch(seller);
  await app.open(id);
  await seller.put(`/listings/${id}/draft`, { title: 'Ailleurs' });
  await app.open(id);
  expect(app.draft(id).form.title).toBe('Ailleurs');
});

test('changes to a draft deleted elsewhere become a new draft', async () => {
  const seller = await market.seller();
  const { id } = await market.draft(seller);
  const app = await launch(seller);
  await app.open(id);
  await app.type(id, { title: 'Toujours là' });
  await seller.delete(`/listings/${id}`);
  await app.send(id);
  expect(await onServer(seller)).toMatchObject([{ title: 'Toujours là', photos: [{ key: seller.photo.key }] }]);
});

test('editing a title does not undo a sale made meanwhile', async () => {
  const seller = await market.seller();
  const { id } = await market.publish(seller, { stock: 3 });
  const app = await launch(seller);
  await app.open(id);
  const buyer = await market.buyer();
  await buyer.put(`/cart/${id}`, { qty: 1 });
  await buyer.post('/orders', { address: '12 avenue Kasa-Vubu', city: 'kinshasa', phone: buyer.phone, payMethod: 'cod' });
  await app.type(id, { title: 'Robe bleue' });
  expect(await app.submit(app.draft(id).id)).toMatchObject({ title: 'Robe bleue', stock: 2 });
});

/** A listing with 6 in stock, open in the editor. */
async function editing(faults = []) {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const { id } = await market.publish(seller, { stock: 6 });
  const app = await launch(seller, faults);
  await app.open(id);
  return { seller, id, app, sell: qty => placeOrder(buyer, [{ id, qty }]) };
}

test.each([
  ['was saved', undefined],
  ['never left', 'request'],
  ['lost its reply', 'reply'],
])('a count that %s before 3 sold does not undo those sales, whether or not the editor is opened again', async (_, fault) => {
  for (const reopens of [true, false]) {
    const { id, app, sell } = await editing([undefined, fault]);
    await app.type(id, { stock: '7' });
    await app.send(id);
    await sell(3);
    if (reopens) await app.open(id);
    await app.type(id, { price: '30 000' });
    expect(await app.submit(app.draft(id).id)).toMatchObject({ priceMinor: 3_000_000, stock: 4 });
  }
});

test('a count typed after a sale that the editor has shown is taken as it is', async () => {
  const { id, app, sell } = await editing();
  await app.type(id, { title: 'Robe bleue' });
  await sell(3);
  await app.open(id);
  expect(app.draft(id).form).toMatchObject({ title: 'Robe bleue', stock: '3' });
  await app.type(id, { stock: '6' });
  expect((await app.submit(app.draft(id).id)).stock).toBe(6);
});

test('keeping this device’s version in a conflict does not undo sales', async () => {
  const { seller, id, app, sell } = await editing();
  await seller.put(`/listings/${id}/draft`, { title: 'Ailleurs' });
  await sell(3);
  await app.type(id, { title: 'Ici' });
  await app.send(id);
  await app.resolve(app.draft(id).id, 'mine');
  expect(await app.submit(app.draft(id).id)).toMatchObject({ title: 'Ici', stock: 3 });
});

test('counts by size follow sales, through a lost reply too, and so does a form whose listing was counted by size elsewhere', async () => {
  const [seller, buyer, faults] = [await market.seller(), await market.buyer(), []];
  const { id } = await market.publish(seller, { attributes: { sizes: ['M', 'L'] } });
  const app = await launch(seller, faults);
  await app.open(id);
  await seller.post(`/me/stock/${id}/size-counts`, { sizeStock: { M: 3, L: 2 } });
  await app.open(id);
  expect(app.draft(id).form.sizeStock).toEqual({ M: '3', L: '2' });

  await app.type(id, { sizeStock: { M: '5', L: ' 2 ' } });
  await placeOrder(buyer, [{ id, size: 'L' }]);
  faults.push('reply');
  await app.send(id);
  await placeOrder(buyer, [{ id, size: 'M' }]);
  expect(await app.submit(app.draft(id).id)).toMatchObject({ stock: 5, sizeStock: { M: 4, L: 1 } });
});

test('when the last unit sells just before Submit, the form learns of it', async () => {
  const { id, app, sell } = await editing();
  await app.type(id, { title: 'Robe bleue' });
  await app.send(id);
  await sell(6);
  await expect(app.submit(app.draft(id).id)).rejects.toMatchObject({ fields: { stock: 'too_small' } });
  expect(app.draft(id).form).toMatchObject({ title: 'Robe bleue', stock: '0' });
});

test('a photo that is ready only after its draft was deleted brings nothing back, and is not kept', async () => {
  const seller = await market.seller();
  const app = await launch(seller);
  await app.type('d', { title: 'À jeter' });
  await app.remove('d');
  await app.type('d', { photos: [await keepPhoto('late', await testPicture())] });
  expect([app.draft('d'), await readDrafts(), await draftPhotoFiles.uriOf('late')]).toEqual([undefined, [], null]);
});

test('deleting a draft whose creation was never confirmed leaves nothing on the server', async () => {
  const seller = await market.seller();
  const app = await launch(seller, ['reply']);
  await app.type('d', { title: 'À jeter' });
  await app.send('d');
  await app.remove('d');
  expect(await onServer(seller)).toEqual([]);
});

test('a photo that the server refuses stays with its cause, and blocks only the submission', async () => {
  const seller = await market.seller();
  const app = await launch(seller);
  const photos = [await keepPhoto('bad', Buffer.from('text')), await keepPhoto('good', await testPicture())];
  await app.type('d', { title: 'Robe', category: 'fashion', price: '9000', photos });
  await expect(app.submit('d')).rejects.toMatchObject({ code: 'not_a_picture' });
  expect(app.draft('d').form.photos).toMatchObject([{ refusal: 'not_a_picture' }, { uploaded: { width: 320 } }]);
});

test('a photo whose upload the server has cleared away is sent again from the device', async () => {
  const seller = await market.seller();
  const app = await launch(seller);
  const photo = { ...(await keepPhoto('old', await testPicture())), uploaded: { ...seller.photo, key: 'cleared' } };
  await app.type('d', { title: 'Robe', category: 'fashion', price: '9000', photos: [photo] });
  expect(await app.submit('d')).toMatchObject({ state: 'pending', photos: [{ width: 320 }] });
});
