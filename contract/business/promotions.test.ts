import fc from 'fast-check';
import { priceNow } from '../listings/pricing';
import { SMALLEST_MINOR } from '../money';
import { promotedOffer } from './promotions';

const NOW = Date.UTC(2027, 0, 4);
const day = count => new Date(NOW + count * 86_400_000);
const promote = (own, percent = 20) => promotedOffer({ currency: 'CDF', ...own }, { percent, endsAt: day(5) }, NOW);

test.each([
  ['a plain price', { priceMinor: 1_000_000 }, [800_000, 1_000_000]],
  ['francs that would split', { priceMinor: 99_900 }, [79_900, 99_900]],
  ['dollars, to the cent', { currency: 'USD', priceMinor: 1999 }, [1599, 1999]],
  ['a discount without an end', { priceMinor: 800_000, oldPriceMinor: 1_000_000 }, [640_000, 800_000]],
  ['a discount that ends sooner', { priceMinor: 800_000, oldPriceMinor: 1_000_000, discountEndsAt: day(2) }, [640_000, 1_000_000]],
  ['a discount that has ended', { priceMinor: 800_000, oldPriceMinor: 1_000_000, discountEndsAt: day(-1) }, [800_000, 1_000_000]],
])('takes 20%% off %s', (_, own, [priceMinor, oldPriceMinor]) => {
  expect(promote(own)).toEqual({ offer: { priceMinor, oldPriceMinor, discountEndsAt: day(5) } });
});

test('leaves out an item whose discount ends later, or whose price would not move or would vanish', () => {
  expect(promote({ priceMinor: 800_000, oldPriceMinor: 1_000_000, discountEndsAt: day(6) })).toEqual({ problem: 'discount_ends_later' });
  expect(promote({ priceMinor: 999_900, oldPriceMinor: 1_000_000, discountEndsAt: day(6) })).toEqual({ problem: 'discount_ends_later' });
  expect(promote({ priceMinor: 1000 }, 1)).toEqual({ problem: 'too_small' });
  expect(promote({ priceMinor: 100 }, 90)).toEqual({ problem: 'too_small' });
});

test('is cheaper while it runs, and from its end on costs exactly what the item would have cost without it', () => {
  const units = fc.integer({ min: 1, max: 5_000_000 });
  const days = fc.integer({ min: -3, max: 10 });
  const percents = fc.integer({ min: 1, max: 90 });
  fc.assert(
    fc.property(fc.constantFrom('CDF', 'USD'), units, fc.option(units), fc.option(days), percents, (currency, price, old, end, percent) => {
      const step = SMALLEST_MINOR[currency];
      const own = { currency, priceMinor: price * step, oldPriceMinor: old && old * step, discountEndsAt: end === null ? null : day(end) };
      const result = promote(own, percent);
      fc.pre('offer' in result);
      expect(result.offer.priceMinor % step).toBe(0);
      for (let count = 0; count < 12; count++) {
        const [promoted, usual] = [result.offer, own].map(offer => priceNow(offer, day(count).getTime()).priceMinor);
        expect(Math.sign(promoted - usual)).toBe(count < 5 ? -1 : 0);
      }
    }),
    { seed: 7 }
  );
});
