import fc from 'fast-check';
import { LANGUAGES } from './language';
import { amountProblem, CURRENCY_IDS, MAX_MINOR, priceText, readAmount, readSign, SMALLEST_MINOR, writeAmount } from './money';
import { TYPED_PRICES } from './testing/typedPrices';

fc.configureGlobal({ seed: 243, numRuns: 1000 });

const currencies = fc.constantFrom(...CURRENCY_IDS);
const amounts = currencies.chain(currency => {
  const step = SMALLEST_MINOR[currency];
  const steps = fc.oneof(fc.integer({ min: 1, max: 200_000 }), fc.integer({ min: 1, max: MAX_MINOR[currency] / step }));
  return steps.map(count => ({ currency, minor: count * step }));
});

test.each(TYPED_PRICES)('%s', (_why, typed, currency, minor) => {
  expect(readAmount(typed, currency)).toEqual(minor === null ? { problem: expect.any(String) } : { minor });
});

test.each([
  ['', 'required'],
  ['0', 'amount_zero'],
  ['2500,50', 'amount_whole_francs'],
  ['$25', 'amount_currency'],
  ['10 000 000 001', 'amount_too_large'],
  ['20-25', 'amount_unreadable'],
  ['25 FC 000', 'amount_unreadable'],
  ['25fc50', 'amount_unreadable'],
])('"%s" in francs is refused as %s', (typed, problem) => {
  expect(readAmount(typed, 'CDF')).toEqual({ problem });
});

test('a sign between dollars and cents is not dropped to make a hundredfold price', () => {
  expect(readAmount('12$50', 'USD')).toEqual({ problem: 'amount_unreadable' });
});

test.each([
  ['25$', { currency: 'USD', figure: '25' }],
  ['US$ 12.50', { currency: 'USD', figure: '12.50' }],
  ['15 000 FC', { currency: 'CDF', figure: '15 000' }],
  ['150 Mille frs', { currency: 'CDF', figure: '150 Mille' }],
  ['25', undefined],
  ['$', undefined],
  ['prix neuf', undefined],
  ['$25 FC', undefined],
])('the sign in "%s" gives %j', (typed, sign) => expect(readSign(typed)).toEqual(sign));

test('what the editor or a card shows reads back as the same amount', () => {
  fc.assert(
    fc.property(amounts, fc.constantFrom(...LANGUAGES), ({ minor, currency }, language) => {
      expect(readAmount(writeAmount(minor, language), currency)).toEqual({ minor });
      expect(readAmount(priceText(minor, currency, language), currency)).toEqual({ minor });
      expect(readSign(priceText(minor, currency, language))?.currency).toBe(currency);
    })
  );
});

test('any text gives a problem or an amount that can be stored', () => {
  const typed = fc.oneof(fc.fullUnicodeString(), fc.stringOf(fc.constantFrom(...'0123456789 .,k$f'), { maxLength: 24 }));
  fc.assert(
    fc.property(typed, currencies, (text, currency) => {
      const reading = readAmount(text, currency);
      return 'problem' in reading || (Number.isSafeInteger(reading.minor) && amountProblem(reading.minor, currency) === null);
    })
  );
});
