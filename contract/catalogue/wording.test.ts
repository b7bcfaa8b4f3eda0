import { leadingAttributesText } from './wording';

test.each([
  [['39', '40', '41', '42', '43'], '39–43'],
  [['39', '40', '42', '43'], '39, 40, 42, 43'],
  [['39', '40', '41'], '39, 40, 41'],
])('a card words the sizes %j as %s', (sizes, text) => {
  expect(leadingAttributesText('shoes', { sizes }, 'fr')).toBe(text);
});
