import fc from 'fast-check';
import { CURRENCY_IDS, MAX_MINOR, SMALLEST_MINOR } from '../money';
import { movedAmount, readPercent, repriced } from './repricing';

test.each([
  [15_000, 'CDF', 7, 16_000],
  [25_000, 'CDF', 10, 27_500],
  [37_500, 'CDF', -5, 35_500],
  [1_450_000, 'CDF', 3, 1_500_000],
  [12, 'USD', 10, 13],
  [349, 'USD', -15, 300],
])('%d %s moved by %d%% is %d', (amount, currency, percent, moved) => {
  expect(movedAmount(amount * 100, currency, percent)).toBe(moved * 100);
});

test('any price moves the way that was asked, to a payable amount within 2% of the exact one', () => {
  const percents = fc.integer({ min: -90, max: 90 }).filter(Boolean);
  fc.assert(
    fc.property(fc.integer({ min: 500, max: 10_000_000 }), fc.constantFrom(...CURRENCY_IDS), percents, (units, currency, percent) => {
      const minor = units * SMALLEST_MINOR[currency];
      const moved = movedAmount(minor, currency, percent);
      expect(Math.sign(moved - minor)).toBe(Math.sign(percent));
      expect(moved % SMALLEST_MINOR[currency]).toBe(0);
      expect(Math.abs(moved / (minor * (1 + percent / 100)) - 1)).toBeLessThanOrEqual(0.02);
    }),
    { seed: 1 }
  );
});

test('a price that cannot move is left out', () => {
  expect(repriced({ priceMinor: 100, oldPriceMinor: null, currency: 'CDF' }, 5)).toBeUndefined();
  expect(repriced({ priceMinor: 100, oldPriceMinor: null, currency: 'CDF' }, -90)).toBeUndefined();
  expect(repriced({ priceMinor: MAX_MINOR.USD, oldPriceMinor: null, currency: 'USD' }, 5)).toBeUndefined();
});

test('a percentage is read as people type it', () => {
  expect([' 7,5 % ', '-10', '+ 5%'].map(readPercent)).toEqual([{ size: 7.5 }, { size: 10, sign: -1 }, { size: 5, sign: 1 }]);
  expect(['', '0', '91', 'dix', '1e1'].filter(readPercent)).toEqual([]);
});
