import { INVOICE, PAYMENT } from './ownedThings';
import { decide } from './reportScenes';

const deciding = (thing, decision) => async things => {
  const { id, version } = await things[thing]();
  return { params: [id], body: { ...decision, version } };
};

/**
 * For changes.test.ts: writes that change other things than their example in the access table does. An entry is
 * `[call, name, scene]`, and a scene's `by` is the writer, if it is not the usual one.
 */
export const OTHER_OUTCOMES = [
  ['POST /moderation/listings/:id/decision', 'an approval', deciding('pending', { decision: 'approve' })],
  ['POST /moderation/cases/:id/decision', 'a correction', deciding('reportedCase', { outcome: 'needs_fix', note: 'Photo floue' })],
  ['POST /moderation/cases/:id/decision', 'a removal', deciding('reportedCase', { outcome: 'remove', note: 'Contrefaçon' })],
  ['POST /moderation/cases/:id/decision', 'a suspension', deciding('reportedCase', { outcome: 'suspend', note: 'Arnaque' })],
  [
    'POST /moderation/decisions/:id/reversal',
    'of a suspension',
    async ({ market, owner, live }) => {
      await decide(market, await live(), 'suspend', 'Arnaque');
      return { params: [(await owner.get('/me/decisions')).items[0].id], body: { note: 'Erreur' } };
    },
  ],
  [
    'PATCH /shops/:id',
    'a new name that ends the badge',
    async ({ market, owner }) => {
      await owner.patch(`/shops/${owner.shop.id}`, { name: 'Maison Lokole' });
      await (await market.moderator()).put(`/moderation/shops/${owner.shop.id}/badge`, { verified: true });
      return { params: [owner.shop.id], body: { name: 'Chez Mado' } };
    },
  ],
  ['PATCH /shops/:id', 'a new number', ({ owner }) => ({ params: [owner.shop.id], body: { callPhone: owner.phone } })],
  ['POST /shops', 'a first shop', async ({ market }) => ({ by: await market.buyer(), body: { name: 'Chez Mado' } })],
  ['DELETE /listings/:id', 'a draft', async ({ draft }) => ({ params: [(await draft()).id] })],
  [
    'POST /me/stock/:id/counts',
    'none left',
    async ({ live }) => ({ params: [(await live()).id], body: { stock: 0, seenStock: (await live()).stock } }),
  ],
  ['PATCH /orders/:id/status', 'a cancellation', async ({ sale }) => ({ params: [(await sale()).id], body: { status: 'cancelled' } })],
  ['POST /invoices', 'for an order', async ({ sale }) => ({ body: { ...INVOICE, currency: 'CDF', orderId: (await sale()).id } })],
  [
    'POST /payments',
    'a deposit on an order',
    async ({ owner, sale }) => {
      const { id } = await owner.post('/invoices', { ...INVOICE, currency: 'CDF', orderId: (await sale()).id });
      return { body: { ...PAYMENT, currency: 'CDF', invoiceId: id } };
    },
  ],
  [
    'DELETE /me/blocks/:shopId',
    'a shop that was blocked',
    async ({ owner, partner }) => {
      const { id } = (await partner()).shop;
      await owner.put(`/me/blocks/${id}`);
      return { params: [id] };
    },
  ],
  [
    'POST /reports',
    'a first report',
    async ({ partner }) => ({ body: { targetType: 'shop', targetId: (await partner()).shop.id, reason: 'scam' } }),
  ],
];
