import fc from 'fast-check';
import { MAX_MINOR } from '../money';
import { discountBadge, discountPercent, priceNow } from './pricing';

fc.configureGlobal({ seed: 243, numRuns: 1000 });

test.each([
  [10_000, 8_000, '−20%'],
  [10_000, 8_550, '−15%'],
  [10_000, 8_551, '−14%'],
  [3, 2, '−33%'],
])('%i to %i is %s', (old, price, badge) => {
  expect(discountBadge(discountPercent(old * 100, price * 100))).toBe(badge);
});

test('the percentage is the exact ratio rounded half up, up to the largest price', () => {
  const amount = fc.oneof(fc.integer({ min: 1, max: 2000 }), fc.integer({ min: 1, max: MAX_MINOR.CDF }));
  fc.assert(
    fc.property(amount, amount, (a, b) => {
      const [price, old] = [BigInt(Math.min(a, b)), BigInt(Math.max(a, b))];
      const hundredfold = (old - price) * 100n;
      const exact = hundredfold / old + ((hundredfold % old) * 2n >= old ? 1n : 0n);
      expect(discountPercent(Number(old), Number(price))).toBe(Number(exact));
    })
  );
});

test('a discount lasts until its end, when the old price is the price again', () => {
  const offer = { priceMinor: 800, oldPriceMinor: 1000, discountEndsAt: new Date(5000) };
  expect(priceNow(offer, 4999)).toEqual({ priceMinor: 800, discount: { oldPriceMinor: 1000, percent: 20, endsAt: 5000 } });
  expect(priceNow(offer, 5000)).toEqual({ priceMinor: 1000, discount: null });
});

test.each([null, 700, 800])('an old price of %s is no discount on 800', oldPriceMinor => {
  expect(priceNow({ priceMinor: 800, oldPriceMinor })).toEqual({ priceMinor: 800, discount: null });
});

test.each([
  [99_900, undefined],
  [99_501, undefined],
  [99_500, 1],
  [501, 99],
  [1, 99],
])('%i that was 100,000 shows a discount of %s', (price, percent) => {
  const { priceMinor, discount } = priceNow({ priceMinor: price * 100, oldPriceMinor: 10_000_000 });
  expect([priceMinor, discount?.percent]).toEqual([price * 100, percent]);
});
