import { newPhone, testPicture } from '../people';
import { about, aboutShop, ANYONE, listing, OWNER, plain, SIGNED_IN } from './rules';

const withNewSession = async ({ market }) => ({ body: { refreshToken: (await market.signIn()).refreshToken } });
const partnersShop = async ({ partner }) => ({ params: [(await partner()).shop.id] });

/** The owner has put the partner's shop or listing in that list. */
const saved = (list, thing) => async things => {
  const { id } = thing ? await things[thing]() : (await things.partner()).shop;
  await things.owner.put(`/me/${list}/${id}`);
  return { shows: id };
};

export const PEOPLE = {
  'GET /health': [ANYONE, plain],
  'GET /info': [ANYONE, plain],

  'POST /auth/otp/request': [ANYONE, () => ({ body: { phone: newPhone() } })],
  'POST /auth/otp/verify': [
    ANYONE,
    async ({ market }) => ({
      body: { phone: (await market.guest.post('/auth/otp/request', { phone: newPhone() })).phone, code: '123456' },
    }),
  ],
  'POST /auth/refresh': [ANYONE, withNewSession],
  'POST /auth/sign-out': [ANYONE, withNewSession],
  'GET /me': [SIGNED_IN, ({ owner }) => ({ shows: owner.phone })],
  'PATCH /me': [{ ...OWNER, stranger: 422, moderator: 422 }, ({ owner }) => ({ body: { name: 'Mado', avatarKey: owner.photo.key } })],
  'DELETE /me': [SIGNED_IN, plain],

  'GET /me/notices': [SIGNED_IN, listing('notice')],
  'POST /me/notices/read': [OWNER, async ({ notice }) => ({ body: { upTo: (await notice()).id } })],
  'POST /devices': [SIGNED_IN, () => ({ body: { pushToken: newPhone(), platform: 'android' } })],

  'POST /media': [
    SIGNED_IN,
    async () => {
      const body = new FormData();
      body.append('file', new Blob([await testPicture()]), 'photo.jpg');
      return { body };
    },
  ],
  'GET /media/:key/:size': [ANYONE, ({ owner }) => ({ params: [owner.photo.key, 'thumb'] })],

  // Everyone here has a shop already.
  'POST /shops': [{ guest: 401, stranger: 409, moderator: 409, owner: 409 }, () => ({ body: { name: 'Chez Mado' } })],
  'POST /shops/number-code': [SIGNED_IN, () => ({ body: { phone: newPhone() } })],
  'GET /shops/:id': [ANYONE, aboutShop()],
  'GET /shops/by-handle/:handle': [ANYONE, ({ owner }) => ({ params: [owner.shop.handle] })],
  'PATCH /shops/:id': [OWNER, aboutShop({ name: 'Chez Mado' })],

  'GET /me/saved': [SIGNED_IN, saved('favourites', 'partnersListing')],
  'GET /me/favourites': [SIGNED_IN, saved('favourites', 'partnersListing')],
  'PUT /me/favourites/:listingId': [SIGNED_IN, about('partnersListing')],
  'DELETE /me/favourites/:listingId': [SIGNED_IN, about('partnersListing')],
  'GET /me/follows': [SIGNED_IN, saved('follows')],
  'PUT /me/follows/:shopId': [SIGNED_IN, partnersShop],
  'DELETE /me/follows/:shopId': [SIGNED_IN, partnersShop],
  'GET /me/blocks': [SIGNED_IN, saved('blocks')],
  'PUT /me/blocks/:shopId': [SIGNED_IN, partnersShop],
  'DELETE /me/blocks/:shopId': [SIGNED_IN, partnersShop],
};
