import { listing, SIGNED_IN } from './rules';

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
  'POST /me/listings/sold': [SIGNED_IN, liveIds],
  'POST /me/listings/deletions': [SIGNED_IN, liveIds],
};
