import { listing, MODERATOR, OWNER, plain, SIGNED_IN } from './rules';

// A change to several listings skips those of other people: server/upkeep/bulk.test.ts checks that.
const liveIds = async things => ({ body: { ids: [(await things.live()).id] } });

export const UPKEEP = {
  'GET /me/listings/ids': [SIGNED_IN, listing('draft')],
  'GET /me/listings/prices': [
    SIGNED_IN,
    async things => {
      const { id } = await things.live();
      return { query: { ids: id }, shows: id };
    },
  ],
  'POST /me/listings/prices': [
    SIGNED_IN,
    async things => {
      const { id, version } = await things.live();
      return { body: { items: [{ id, version, priceMinor: 2_700_000, oldPriceMinor: null }] } };
    },
  ],
  'GET /me/listings/unconfirmed': [SIGNED_IN, plain],
  'POST /me/listings/confirmations': [SIGNED_IN, liveIds],
  'PUT /me/absence': [SIGNED_IN, () => ({ body: { until: new Date(Date.now() + 86_400_000).toISOString() } })],
  'DELETE /me/absence': [SIGNED_IN, plain],
  'GET /moderation/price-edits': [MODERATOR, plain],
  'POST /moderation/price-edits/approvals': [
    MODERATOR,
    async ({ owner, live }) => {
      const { id, version } = await owner.patch(`/listings/${(await live()).id}`, { priceMinor: 2_600_000 });
      return { body: { items: [{ id, version }] } };
    },
  ],
  'GET /moderation/standing-approval': [MODERATOR, plain],
  'PUT /moderation/standing-approval': [MODERATOR, () => ({ body: { percent: 1 } })],
  'POST /me/stock/:id/size-counts': [
    OWNER,
    async ({ market, owner }) => ({
      params: [(await market.publish(owner, { sizeStock: { M: 1, L: 1 } })).id],
      body: { sizeStock: { M: 0 } },
    }),
  ],
  'POST /me/listings/sold': [SIGNED_IN, liveIds],
  'POST /me/listings/deletions': [SIGNED_IN, liveIds],
};
