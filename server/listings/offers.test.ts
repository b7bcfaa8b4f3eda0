import { BLANK_LISTING } from '@marketplace/contract/listings/listingRules';
import { priceNow } from '@marketplace/contract/listings/pricing';
import { MAX_MINOR } from '@marketplace/contract/money';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { listings } from '../db/tables/listings';
import { serverForTests } from '../testing/testServer';
import { isDiscountedSql, priceNowSql } from './offers';
import { publishedColumns } from './publishing';

const market = serverForTests();
const HOUR_MS = 3_600_000;

// Old prices gather where the rule turns: at the price itself, and at half a percent above it.
const exactlyHalfPercentOff = fc.integer({ min: 1, max: 10 }).map(count => count * 199);
const prices = fc
  .oneof(fc.integer({ min: 3, max: 2000 }), fc.integer({ min: 3, max: MAX_MINOR.USD }), exactlyHalfPercentOff)
  .chain(priceMinor => {
    const around = middle => fc.integer({ min: middle - 2, max: middle + 2 });
    const halfPercentUp = Math.round((priceMinor * 200) / 199);
    const old = fc.oneof(around(priceMinor), around(halfPercentUp), fc.integer({ min: 1, max: priceMinor * 3 }), fc.constant(null));
    return fc.record({ priceMinor: fc.constant(priceMinor), oldPriceMinor: old });
  });
const offers = ends => fc.tuple(prices, fc.constantFrom(null, ...ends)).map(([amounts, endsIn]) => ({ ...amounts, endsIn }));

test('the SQL gives the price and the deal that the contract gives, to the millisecond', async () => {
  const agree = fc.asyncProperty(offers([-HOUR_MS, -1, 0, 1, HOUR_MS]), async ({ priceMinor, oldPriceMinor, endsIn }) => {
    const row = sql`(select ${priceMinor}::bigint as price_minor, ${oldPriceMinor}::bigint as old_price_minor,
      now() + ${endsIn}::int * interval '1 ms' as discount_ends_at) as listings`;
    const [inSql] = await market.ctx.db.select({ price: priceNowSql, isDeal: sql`${isDiscountedSql} is true` }).from(row);
    const rule = priceNow({ priceMinor, oldPriceMinor, discountEndsAt: endsIn === null ? null : new Date(endsIn) }, 0);
    expect(inSql).toEqual({ price: rule.priceMinor, isDeal: rule.discount !== null });
  });
  await fc.assert(agree, { seed: 243, numRuns: 500 });
});

// Sorts and filters also read the stored prices directly, through indexes that are built on them.
test('sorting, price ranges and deals follow the same rule, whatever the offer', async () => {
  const seller = await market.seller();
  const items = fc.sample(offers([-HOUR_MS, HOUR_MS]), { seed: 243, numRuns: 240, unbiased: true }).map(({ endsIn, ...amounts }, i) => ({
    ...{ ...BLANK_LISTING, title: 'Robe', category: 'fashion', city: 'goma', currency: 'USD', photos: [seller.photo] },
    ...amounts,
    id: `ITEM${String(i).padStart(4, '0')}`,
    discountEndsAt: endsIn && new Date(Date.now() + endsIn).toISOString(),
  }));
  const published = { shopId: seller.shop.id, state: 'live', publishedVersion: 1, publishedAt: new Date() };
  await market.ctx.db.insert(listings).values(items.map(item => ({ ...publishedColumns(item), ...published, id: item.id })));

  async function found(query, cursor = '') {
    const page = await market.guest.get(
      `/search?${new URLSearchParams({ limit: 20, sort: 'price_asc', currency: 'USD', ...query, cursor })}`
    );
    return [...page.items.map(card => card.id), ...(page.nextCursor ? await found(query, page.nextCursor) : [])];
  }
  const cost = item => priceNow(item).priceMinor;
  const cheapestFirst = keep =>
    items
      .filter(keep)
      .sort((a, b) => cost(a) - cost(b))
      .map(item => item.id);

  expect(await found({})).toEqual(cheapestFirst(() => true));
  expect(await found({ sort: 'price_desc' })).toEqual(cheapestFirst(() => true).reverse());
  expect(await found({ discounted: true })).toEqual(cheapestFirst(item => priceNow(item).discount));
  expect(await found({ minPrice: 500, maxPrice: 1200 })).toEqual(cheapestFirst(item => cost(item) >= 500 && cost(item) <= 1200));
});

test('a list sorted or filtered by price says at which rate, and no other does', async () => {
  await market.publish(await market.seller());
  await (await market.moderator()).put('/moderation/exchange-rate', { cdfPerUsd: 3100 });
  const rateOf = async query => (await market.guest.get(`/search?${query}`)).cdfPerUsd;
  expect(await Promise.all(['sort=price_desc', 'minPrice=100', 'sort=newest'].map(rateOf))).toEqual([3100, 3100, undefined]);
});
