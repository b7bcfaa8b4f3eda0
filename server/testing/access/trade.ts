import { EXPENSE, inAWeek, INVOICE, PAYMENT, SERVICE } from '../ownedThings';
import { checkoutBody, fillCart, receiveOrder } from '../shopping';
import { about, aboutShop, ANYONE, listing, OWNER, SIGNED_IN } from './rules';

async function withFullCart({ owner, partnersListing }) {
  await fillCart(owner, [await partnersListing()]);
  return { shows: (await partnersListing()).id };
}

async function review({ owner, partner, purchase, partnersListing }) {
  const order = await owner.get(`/orders/${(await purchase()).id}`);
  if (order.status === 'placed') await receiveOrder(await partner(), owner, order);
  return { body: { orderId: order.id, listingId: (await partnersListing()).id, stars: 5 } };
}

async function refused({ owner, sale }) {
  const { buyerId } = await sale();
  await owner.put(`/me/refused-buyers/${buyerId}`);
  return buyerId;
}

export const TRADE = {
  'GET /cart': [SIGNED_IN, withFullCart],
  'PUT /cart/:listingId': [SIGNED_IN, about('partnersListing', { qty: 1 })],
  // The others' carts are empty.
  'POST /orders': [
    { ...OWNER, stranger: 409, moderator: 409 },
    async things => ({ ...(await withFullCart(things)), body: checkoutBody() }),
  ],
  'GET /orders': [SIGNED_IN, listing('sale', { side: 'seller' })],
  'GET /orders/:id': [OWNER, about('purchase')],
  'POST /orders/:id/pay': [OWNER, about('unpaidPurchase', { operator: 'mpesa' })],
  'POST /orders/:id/cash': [OWNER, about('unpaidPurchase')],
  'POST /orders/:id/back-to-cart': [OWNER, about('unpaidPurchase')],
  'PATCH /orders/:id/status': [OWNER, about('sale', { status: 'confirmed' })],
  'GET /me/refused-buyers': [SIGNED_IN, async things => ({ shows: await refused(things) })],
  'PUT /me/refused-buyers/:id': [OWNER, async ({ sale }) => ({ params: [(await sale()).buyerId] })],
  'DELETE /me/refused-buyers/:id': [SIGNED_IN, async things => ({ params: [await refused(things)] })],
  'POST /reviews': [OWNER, review],
  'GET /listings/:id/reviews': [ANYONE, about('live')],

  'POST /services': [SIGNED_IN, () => ({ body: SERVICE })],
  'GET /services/:id': [ANYONE, about('service')],
  'PUT /services/:id': [OWNER, about('service', { ...SERVICE, pricingMode: 'packages', packages: [{ name: 'Ourlet', priceMinor: 300 }] })],
  'DELETE /services/:id': [OWNER, about('service')],
  'GET /shops/:id/services': [ANYONE, aboutShop()],
  'POST /service-requests': [
    SIGNED_IN,
    async ({ partnersService }) => ({ body: { serviceId: (await partnersService()).id, kind: 'booking', slot: inAWeek() } }),
  ],
  'GET /service-requests': [SIGNED_IN, listing('request', { side: 'seller' })],
  'GET /service-requests/:id': [OWNER, about('request')],
  'POST /service-requests/:id/close': [OWNER, about('request')],

  'GET /me/business': [SIGNED_IN, async ({ owner }) => (await owner.post('/expenses', EXPENSE), {})],
  'POST /invoices': [OWNER, async ({ request }) => ({ body: { ...INVOICE, requestId: (await request()).id } })],
  'GET /invoices': [SIGNED_IN, listing('invoice')],
  'GET /invoices/:id': [OWNER, about('invoice')],
  'POST /payments': [OWNER, async ({ invoice }) => ({ body: { ...PAYMENT, invoiceId: (await invoice()).id } })],
  'GET /payments': [SIGNED_IN, listing('payment')],
  'POST /invoices/:id/cancel': [OWNER, about('invoice', { note: 'Erreur' })],
  'POST /payments/:id/void': [OWNER, about('payment', { note: 'Erreur' })],
  'POST /expenses': [SIGNED_IN, () => ({ body: { ...EXPENSE, category: 'Transport' } })],
  'GET /expenses': [SIGNED_IN, listing('expense')],
  'DELETE /expenses/:id': [OWNER, about('expense')],
  'GET /me/stock': [SIGNED_IN, listing('live')],
  'POST /me/stock/:id/counts': [OWNER, about('live', { stock: 4, seenStock: 9 })],
  'POST /promotions': [OWNER, async ({ live }) => ({ body: { percent: 10, endsAt: inAWeek(), listingIds: [(await live()).id] } })],
  'GET /promotions': [SIGNED_IN, listing('promotion')],
  'DELETE /promotions/:id': [OWNER, about('promotion')],
};
