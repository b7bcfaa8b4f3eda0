import fc from 'fast-check';
import { phoneText, readPhone } from './phone';
import { TYPED_PHONES } from './testing/typedPhones';

fc.configureGlobal({ seed: 243 });

test.each(TYPED_PHONES)('%s', (_why, typed, callingCode, expected) => {
  expect(readPhone(typed, callingCode)).toBe(expected);
});

test('a number as it is shown reads back as itself', () => {
  const numbers = fc.tuple(fc.constantFrom('81', '82', '84', '89', '90', '97', '99'), fc.integer({ min: 1_000_000, max: 9_999_999 }));
  fc.assert(fc.property(numbers, ([prefix, rest]) => readPhone(phoneText(`+243${prefix}${rest}`)) === `+243${prefix}${rest}`));
});

test('any text gives a number or null', () => {
  fc.assert(fc.property(fc.fullUnicodeString(), fc.string(), (typed, code) => /^(\+\d+|null)$/.test(String(readPhone(typed, code)))));
});
