import { settleCharge } from '../../orders/settling';
import { advanceOrder, placeOrder, receiveOrder } from '../shopping';
import { MODERATOR, OWNER, SIGNED_IN } from './rules';

const made = new WeakMap();

/** The owner's sale, paid by mobile money and then taken on by `next`. It is made once for all the roles. */
const paidSale =
  (next = async _sale => {}) =>
  things => {
    async function make({ market, owner, partner, live }) {
      const buyer = await partner();
      const order = await placeOrder(buyer, [await live()], { payMethod: 'mpesa' });
      const { paymentRef: id } = await buyer.post(`/orders/${order.id}/pay`, { operator: 'mpesa' });
      await settleCharge(market.ctx, { orderId: order.id, reference: id }, { outcome: 'paid' });
      await next({ market, owner, buyer, order, id });
      return { id, orderId: order.id };
    }
    return made.get(things) ?? made.set(things, make(things)).get(things);
  };

const TO_SELLER = { payee: 'seller', reference: 'MP1' };

const held = paidSale();
const dueBack = paidSale(({ buyer, order }) => advanceOrder(buyer, order, 'cancelled'));
const sent = paidSale(async ({ market, owner, buyer, order, id }) => {
  await receiveOrder(owner, buyer, order);
  await (await market.moderator()).put(`/moderation/ledger/${id}/transfer`, TO_SELLER);
});

const aboutEntry =
  (sale, body = undefined) =>
  async things => ({ params: [(await sale(things)).id], body });

export const LEDGER = {
  'GET /me/payouts': [SIGNED_IN, async things => ({ shows: (await held(things)).id })],
  'PATCH /orders/:id/transfers/:transferId': [
    OWNER,
    things => sent(things).then(({ id, orderId }) => ({ params: [orderId, id], body: { state: 'received' } })),
  ],
  'GET /moderation/ledger': [MODERATOR, async things => (await held(things), { query: { state: 'held' } })],
  'GET /moderation/ledger.csv': [MODERATOR, async things => (await held(things), {})],
  'PUT /moderation/ledger/:id/transfer': [MODERATOR, aboutEntry(dueBack, { ...TO_SELLER, payee: 'buyer' })],
  'DELETE /moderation/ledger/:id/transfer': [MODERATOR, aboutEntry(sent)],
  'POST /moderation/ledger/:id/refund': [MODERATOR, aboutEntry(held)],
};
