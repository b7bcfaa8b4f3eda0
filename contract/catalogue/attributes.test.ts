import { attributeOf, readAttribute } from './attributes';

test.each([
  ['home', 'btu', '12 000', { value: 12_000 }],
  ['home', 'btu', '12.000', { value: 12_000 }],
  ['home', 'btu', '9,000 BTU', { value: 9000 }],
  ['home', 'watts', '1.000.000', { value: 1_000_000 }],
  ['home', 'btu', '12.0000', { problem: 'invalid' }],
  ['wax', 'lengthYards', '1,50', { value: 1.5 }],
  ['wax', 'lengthYards', '0.500', { problem: 'invalid' }],
] as const)('%s %s typed as "%s" gives %j', (category, name, typed, reading) =>
  expect(readAttribute(attributeOf(category, name), typed)).toEqual(reading)
);
