import { MAX_MINOR } from '@marketplace/contract/money';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { serverForTests } from '../testing/testServer';
import { PRICE_BANDS, priceBandOf, runsCovering, TIME_BANDS, timeBandOf } from './bands';

const market = serverForTests();

const anyRow = fc.record({
  currency: fc.constantFrom('CDF', 'USD'),
  price: fc.integer({ min: 1, max: MAX_MINOR.USD }),
  time: fc.integer({ min: Date.UTC(2020), max: Date.UTC(2060) }),
  offsets: fc.tuple(fc.integer({ min: -40, max: 40 }), fc.nat(40)),
});

test('the index holds a row under a range of bands exactly when JavaScript puts it there', () =>
  fc.assert(
    fc.asyncProperty(anyRow, async ({ currency, price, time, offsets: [offset, length] }) => {
      const { rows } = await market.ctx.db.execute(sql`
        select ${PRICE_BANDS} as prices, ${TIME_BANDS} as days
        from (select ${currency}::text as currency, ${price}::bigint as price_minor, null::bigint as old_price_minor,
          ${new Date(time).toISOString()}::timestamptz as published_at) as listings`);
      const [{ prices, days }] = rows;
      const priceBand = priceBandOf(price, currency, 1);
      for (const [band, held] of [
        [priceBand, prices],
        [timeBandOf(time), days],
      ]) {
        const first = Math.max(0, band + offset);
        expect(runsCovering(first, first + length).some(run => held.includes(run))).toBe(first <= band && band <= first + length);
      }
    }),
    { seed: 8, numRuns: 300 }
  ));
