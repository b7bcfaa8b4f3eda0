import { targetOf } from '../reportScenes';
import { about, aboutShop, ANYONE, listing, MODERATOR, OWNER, plain, SIGNED_IN } from './rules';

const deciding = (thing, decision) => async things => {
  const { id, version } = await things[thing]();
  return { params: [id], body: { ...decision, version } };
};

// No other shop may take a verified name.
async function verifying({ owner }) {
  await owner.patch(`/shops/${owner.shop.id}`, { name: `Boutique ${owner.shop.id}` });
  return { params: [owner.shop.id], body: { verified: true } };
}

export const MODERATION = {
  'POST /reports': [SIGNED_IN, async ({ partnersListing }) => ({ body: { ...targetOf(await partnersListing()), reason: 'scam' } })],
  'DELETE /reports/:id': [OWNER, about('report')],
  'GET /me/reports': [SIGNED_IN, listing('report')],
  'GET /me/reports/open': [SIGNED_IN, listing('report')],
  'GET /shops/:id/warning': [ANYONE, aboutShop()],
  'GET /listings/:id/warning': [ANYONE, about('live')],
  'POST /number-checks': [SIGNED_IN, () => ({ body: { phone: '0991234567' } })],
  'GET /me/decisions': [SIGNED_IN, listing('removal')],
  'POST /me/decisions/:id/answer': [OWNER, about('removal', { answer: 'C’est une erreur' })],

  'PUT /moderation/exchange-rate': [MODERATOR, () => ({ body: { cdfPerUsd: 2900 } })],
  'GET /moderation/waiting': [MODERATOR, plain],
  'GET /moderation/listings': [MODERATOR, plain],
  'GET /moderation/listings/:id': [MODERATOR, about('pending')],
  'POST /moderation/listings/:id/decision': [MODERATOR, deciding('pending', { decision: 'needs_fix', note: 'Photo floue' })],
  'POST /moderation/batches': [MODERATOR, () => ({ body: {} })],
  'POST /moderation/approvals': [MODERATOR, async ({ pending }) => ({ body: { items: [{ id: (await pending()).id, version: 1 }] } })],
  'POST /moderation/claims': [MODERATOR, async ({ pending }) => ({ body: { id: (await pending()).id } })],
  'GET /moderation/terms': [MODERATOR, plain],
  'POST /moderation/terms': [MODERATOR, () => ({ body: { text: 'makobola' } })],
  'DELETE /moderation/terms/:id': [MODERATOR, () => ({ params: ['gone'] })],
  'GET /moderation/cases': [MODERATOR, plain],
  'GET /moderation/cases/:id': [MODERATOR, about('reportedCase')],
  'GET /moderation/cases/:id/reports': [MODERATOR, about('reportedCase')],
  'POST /moderation/cases/:id/decision': [MODERATOR, deciding('reportedCase', { outcome: 'dismiss' })],
  'GET /moderation/decisions': [MODERATOR, plain],
  'POST /moderation/decisions/:id/reversal': [MODERATOR, about('removal', { note: 'Erreur' })],
  'GET /moderation/shops': [MODERATOR, plain],
  'GET /moderation/shops/:id': [MODERATOR, aboutShop()],
  'PUT /moderation/shops/:id/badge': [MODERATOR, verifying],
  'POST /moderation/shops/:id/suspension': [MODERATOR, aboutShop({ reason: 'scam', note: 'Arnaque' })],
  'POST /moderation/shops/:id/reset': [MODERATOR, aboutShop({ part: 'name' })],
  'POST /moderation/accounts/:id/dismissal': [MODERATOR, async ({ report }) => ({ params: [(await report()).reporterId], body: {} })],
  'POST /moderation/accounts/:id/reporting-stop': [
    MODERATOR,
    ({ owner }) => ({ params: [owner.id], body: { message: 'Faux signalements' } }),
  ],
  'GET /moderation/accounts': [MODERATOR, ({ owner }) => ({ query: { q: owner.phone } })],
  'GET /moderation/accounts/:id': [MODERATOR, ({ owner }) => ({ params: [owner.id] })],
  'POST /moderation/accounts/:id/suspension': [MODERATOR, ({ owner }) => ({ params: [owner.id], body: { message: 'Fausses commandes' } })],
};
