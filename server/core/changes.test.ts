import { CHANGES } from '@marketplace/contract/changes';
import { staleForWriter } from './changes';

const shop = { id: 'S1', ownerId: 'seller' };

test('a writer is told their own paths and those for anyone, once each, and nobody else’s', () => {
  const add = staleForWriter({ id: 'buyer', role: 'user' });
  add(CHANGES.cart({ userId: 'buyer' }));
  add(CHANGES.moderation());
  add(CHANGES.ownListing({ id: 'L1', shop }));
  expect(add({ buyer: ['/cart', '/listings/L1/reviews'], anyone: ['/listings/L1', '/listings/:id/similar'] })).toEqual([
    '/cart',
    '/listings/L1',
    '/listings/:id/similar',
  ]);
});

test('a write that changes a thousand listings still fits a header', () => {
  const add = staleForWriter({ id: 'buyer', role: 'user' });
  for (let n = 0; n < 1000; n++) add(CHANGES.stock({ id: `L${n}`, shop }));
  expect(add({}).sort()).toEqual(['/cart', '/listings', '/moderation']);
});
