import { PHOTO_SIZES } from '@marketplace/contract/references';
import { decide, report, reportAndDecide } from '../testing/reportScenes';
import { placeOrder } from '../testing/shopping';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();

/** The one status that every size gives. */
async function statusFor(person, { key }) {
  const statuses = await Promise.all(PHOTO_SIZES.map(async size => (await person.send('GET', `/media/${key}/${size}`)).status));
  expect(new Set(statuses).size).toBe(1);
  return statuses[0];
}

async function scene() {
  const [seller, buyer, reporter, stranger] = await Promise.all([market.seller(), market.buyer(), market.buyer(), market.buyer()]);
  const listing = await market.publish(seller, { stock: 5 });
  await placeOrder(buyer, [listing]);
  await report(reporter, listing);
  const people = { guest: market.guest, stranger, buyer, reporter, moderator: await market.moderator() };
  const statuses = async () =>
    Object.fromEntries(
      await Promise.all(Object.entries(people).map(async ([name, person]) => [name, await statusFor(person, seller.photo)]))
    );
  return { ...people, seller, listing, statuses };
}

const OPEN = { guest: 200, stranger: 200, buyer: 200, reporter: 200, moderator: 200 };
const RESTRICTED = { ...OPEN, guest: 404, stranger: 404 };

test.each([
  ['its listing is removed', ({ listing }) => decide(market, listing, 'remove')],
  ['its shop is suspended', ({ listing }) => decide(market, listing, 'suspend')],
  ['its listing is deleted', ({ seller, listing }) => seller.delete(`/listings/${listing.id}`)],
  ['its owner deletes the account', ({ seller }) => seller.delete('/me')],
])('once %s, a photo opens only for moderators and those whose order or report holds it', async (_when, takeDown) => {
  const parts = await scene();
  expect(await parts.statuses()).toEqual(OPEN);
  await takeDown(parts);
  expect(await parts.statuses()).toEqual(RESTRICTED);
});

test('its owner still sees it, a new draft does not bring it back, and a reversal does', async () => {
  const { seller, moderator, listing, statuses } = await scene();
  const { decisions } = await decide(market, listing, 'remove');
  await market.submit(seller);
  expect([await statusFor(seller, seller.photo), await statuses()]).toEqual([200, RESTRICTED]);
  await moderator.post(`/moderation/decisions/${decisions[0].id}/reversal`, { message: 'Erreur' });
  expect(await statuses()).toEqual(OPEN);
});

test('a photo that another listing on show uses stays open, while those of a removed listing’s earlier versions go', async () => {
  const seller = await market.seller();
  const earlier = await seller.upload();
  const listing = await market.publish(seller, { photos: [{ key: earlier.key }] });
  await seller.patch(`/listings/${listing.id}`, { photos: [{ key: seller.photo.key }] });
  await market.approve(await seller.post(`/listings/${listing.id}/submit`));
  await market.publish(seller);
  await reportAndDecide(market, listing, 'remove');
  expect([await statusFor(market.guest, seller.photo), await statusFor(market.guest, earlier)]).toEqual([200, 404]);
});

test('deleting a listing leaves its photos open to the editor of its copy', async () => {
  const seller = await market.seller();
  const { id } = await market.publish(seller);
  await seller.post(`/listings/${id}/duplicate`, {});
  await seller.delete(`/listings/${id}`);
  expect(await statusFor(market.guest, seller.photo)).toBe(200);
});

test('reporting what is already gone opens its photos only to someone known to have dealt with the seller', async () => {
  const { seller, stranger, listing } = await scene();
  const caller = await market.buyer();
  await caller.post(`/listings/${listing.id}/taps`, { channel: 'call' });
  await seller.delete('/me');
  await report(stranger, listing, { contacted: true });
  await report(caller, listing);
  expect([await statusFor(stranger, seller.photo), await statusFor(caller, seller.photo)]).toEqual([404, 200]);
});

test('no shared cache may keep a photo, nothing may keep a restricted one, and signing out ends the right at once', async () => {
  const { seller, buyer, listing } = await scene();
  const open = (person, headers = {}) => person.send('GET', `/media/${seller.photo.key}/full`, undefined, headers);
  const { headers } = await open(market.guest);
  expect(headers.get('cache-control')).toBe('private, max-age=31536000, immutable');
  await decide(market, listing, 'remove');
  expect((await open(market.guest, { 'if-none-match': headers.get('etag') })).status).toBe(404);
  for (const person of [market.guest, buyer]) expect((await open(person)).headers.get('cache-control')).toBe('no-store');
  await buyer.post('/auth/sign-out', { refreshToken: buyer.refreshToken });
  expect((await open(buyer)).status).toBe(401);
});
