import { PRIVATE } from '../ownedThings';
import { OWNER, plain, SIGNED_IN } from './rules';

const savedSearch = async ({ owner }) => (await owner.post('/me/searches', { query: `q=${PRIVATE}` })).id;

export const ALERTS = {
  'POST /me/searches': [SIGNED_IN, () => ({ body: { query: 'q=robe' } })],
  'GET /me/searches': [SIGNED_IN, async things => ({ shows: await savedSearch(things) })],
  'DELETE /me/searches/:id': [OWNER, async things => ({ params: [await savedSearch(things)] })],
  'GET /me/alerts': [SIGNED_IN, plain],
  'PATCH /me/alerts': [SIGNED_IN, () => ({ body: { prices: false } })],
};
