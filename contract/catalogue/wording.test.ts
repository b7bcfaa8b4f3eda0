import { leadingAttributesText } from './wording';

test.each([
  [['39', '40', '41', '42', '43'], '39–43'],
  [['39', '40', '42', '43'], '39, 40, 42, 43'],
  [['39', '40', '41'], '39, 40, 41'],
])('a card words the sizes %j as %s', (sizes, text) => {
  expect(leadingAttributesText('shoes', { sizes }, 'fr')).toBe(text);
});

test.each([
  [1, 'en', '1 yard'],
  [1.5, 'en', '1.5 yards'],
  [1.5, 'fr', '1,5 yard'],
  [2, 'fr', '2 yards'],
] as const)('a length of %d reads in %s as %s', (lengthYards, language, text) => {
  expect(leadingAttributesText('wax', { lengthYards }, language)).toBe(text.replace(' ', '\u00A0'));
});
