import fc from 'fast-check';
import { codeDigitsIn, longCodeText } from './phoneCodes';

test.each([
  ['123 456', 6, '123456'],
  [' 123-456\n', 6, '123456'],
  ['\u200e１２３４５６', 6, '123456'],
  ['12.34.56', 6, '123456'],
  ['123456 est votre code Marché Congo.', 6, '123456'],
  ['[14:02] Code : 123 456', 6, '123456'],
  ['1234567', 6, '123456'],
  ['12a', 6, '12'],
  ['1234 5678 9012 3456 est votre code long, valable 24 h.', 16, '1234567890123456'],
])('%j gives the code’s digits', (typed, digits, code) => expect(codeDigitsIn(typed, digits)).toBe(code));

test('a long code reads back from how it is written, at any point of typing it', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{0,16}$/), code => codeDigitsIn(longCodeText(code), 16) === code),
    { seed: 243 }
  );
});
