import { PRIVATE } from '../ownedThings';
import { about, aboutShop, ANYONE, listing, OWNER, plain, SIGNED_IN } from './rules';
import { UPKEEP } from './upkeep';

/** The owner has unpublished words for a list to leak, and a number for a link to dial. */
const amidSecrets = scene => async things => {
  await Promise.all([things.pending(), things.edited(), things.draft()]);
  return scene(things);
};
const withNumbers = scene => async things => {
  const { owner } = things;
  await owner.patch(`/shops/${owner.shop.id}`, { callPhone: owner.phone, whatsappPhone: owner.phone });
  return { ...(await scene(things)), publishesNumber: true };
};
const searching = name => amidSecrets(() => ({ query: { [name]: PRIVATE.slice(0, 6) } }));

async function tapped({ market, live }) {
  const { id } = await live();
  await market.guest.post(`/listings/${id}/taps`, { channel: 'call' });
  return { shows: id };
}
async function callRequest({ owner, partner, live }) {
  await (await partner()).put(`/listings/${(await live()).id}/call-request`);
  return (await owner.get('/me/call-requests')).items[0];
}

export const CATALOGUE = {
  'POST /listings': [
    { ...OWNER, stranger: 422, moderator: 422 },
    ({ owner }) => ({ body: { category: 'phones', photos: [{ key: owner.photo.key }] } }),
  ],
  'GET /listings/:id': [{ ...OWNER, guest: 404 }, about('draft')],
  'PATCH /listings/:id': [OWNER, about('live', { title: 'Robe bleue' })],
  'DELETE /listings/:id': [OWNER, about('live')],
  'GET /listings/:id/draft': [OWNER, about('edited')],
  'PUT /listings/:id/draft': [OWNER, about('live', { title: 'Robe bleue' })],
  'DELETE /listings/:id/draft': [OWNER, about('edited')],
  'POST /listings/:id/submit': [OWNER, about('draft')],
  'POST /listings/:id/duplicate': [OWNER, about('live')],
  'POST /listings/:id/sold': [OWNER, about('live')],
  'DELETE /listings/:id/sold': [OWNER, about('sold')],
  'GET /me/listing-defaults': [SIGNED_IN, amidSecrets(plain)],
  'GET /me/listings': [SIGNED_IN, listing('draft')],
  ...UPKEEP,

  'GET /feed': [ANYONE, amidSecrets(plain)],
  'GET /deals': [ANYONE, amidSecrets(plain)],
  'GET /search': [ANYONE, searching('q')],
  'GET /search/shops': [ANYONE, () => ({ query: { q: 'boutique test' } })],
  'GET /search/facets': [ANYONE, amidSecrets(plain)],
  'GET /suggestions/search': [ANYONE, searching('q')],
  'GET /suggestions/listing': [ANYONE, searching('title')],
  'POST /suggestions/listing': [ANYONE, () => ({ body: { text: 'Robe wax 25$' } })],
  'GET /listings/:id/similar': [ANYONE, amidSecrets(about('live'))],
  'GET /listings/:id/price-guide': [{ ...OWNER, guest: 404 }, about('draft')],
  'GET /listings/:id/comparables': [{ ...OWNER, guest: 404 }, about('draft')],
  'GET /suggestions/price': [SIGNED_IN, amidSecrets(() => ({ query: { title: 'Robe rouge', category: 'fashion', currency: 'CDF' } }))],
  'GET /shops/:id/listings': [ANYONE, amidSecrets(aboutShop())],
  'GET /shops/:id/categories': [ANYONE, amidSecrets(aboutShop())],
  'GET /exchange-rate': [ANYONE, plain],
  'POST /listings/:id/views': [ANYONE, about('live')],

  'GET /item/:ref/status.jpg': [ANYONE, about('live')],
  'GET /shop/:id/poster.jpg': [ANYONE, aboutShop()],

  'GET /listings/:id/contact': [ANYONE, about('live')],
  'GET /shops/:id/contact': [ANYONE, aboutShop()],
  'POST /listings/:id/taps': [ANYONE, withNumbers(about('live', { channel: 'call' }))],
  'POST /shops/:id/taps': [ANYONE, withNumbers(aboutShop({ channel: 'call' }))],
  'GET /me/contacts': [SIGNED_IN, tapped],
  'GET /me/visits': [SIGNED_IN, tapped],
  'PUT /listings/:id/call-request': [{ ...SIGNED_IN, owner: 403 }, withNumbers(about('live'))],
  'DELETE /listings/:id/call-request': [SIGNED_IN, about('partnersListing')],
  'GET /me/call-requests': [SIGNED_IN, withNumbers(async things => ({ shows: (await callRequest(things)).phone }))],
  'DELETE /me/call-requests/:id': [OWNER, withNumbers(async things => ({ params: [(await callRequest(things)).id] }))],
  'GET /item/:ref/call': [ANYONE, withNumbers(about('live'))],
  'GET /item/:ref/whatsapp': [ANYONE, withNumbers(about('live'))],
  'GET /shop/:id/call': [ANYONE, withNumbers(aboutShop())],
  'GET /shop/:id/whatsapp': [ANYONE, withNumbers(aboutShop())],
};
