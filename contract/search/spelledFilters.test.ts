import fc from 'fast-check';
import { spelledFilters } from './spelledFilters';

const lemba = { city: 'kinshasa', commune: 'lemba' };
const under150 = { maxPrice: 15_000_000, currency: 'CDF' };

test.each([
  ['Vlisco super wax, 6 yards, in Lemba, under 150 000 FC', { q: 'Vlisco super wax, 6 yards', ...lemba, ...under150 }],
  ['wax à moins de 150.000fc à LEMBA Kinshasa', { q: 'wax', ...lemba, ...under150 }],
  ['iphone pro max 256 mbuji mayi', { q: 'iphone pro max 256', city: 'mbuji-mayi' }],
  ['ordi à partir de 100$ jusqu’à $250,50', { q: 'ordi', minPrice: 10_000, maxPrice: 25_050, currency: 'USD' }],
  ['robe,ndjili', { q: 'robe', city: 'kinshasa', commune: 'ndjili' }],
  ['wax moins de 150 mille frs', { q: 'wax', ...under150 }],
  ['wax moins de 150 000 FC plus de 20$', { q: 'wax plus de 20$', ...under150 }],
  ['wax moins de 150000', { q: 'wax', ...under150 }],
  ['tecno moins de 100', { q: 'tecno', maxPrice: 10_000, currency: 'USD' }],
  ['iPhone 13 400$', { q: 'iPhone 13', maxPrice: 40_000, currency: 'USD' }],
  ['iPhone 13 Pro Max 400 $', { q: 'iPhone 13 Pro Max', maxPrice: 40_000, currency: 'USD' }],
  ['frigo entre 100 et 200 $', { q: 'frigo', minPrice: 10_000, maxPrice: 20_000, currency: 'USD' }],
  ['Goma', { q: '', city: 'goma' }],
])('“%s” spells filters out', (text, filters) => expect(spelledFilters(text)).toEqual(filters));

test.each([
  '',
  'Tecno, 128 Go, dual SIM',
  'iPhone 13 Pro Max 256',
  'Air Max 90',
  'tv max 4k',
  'HP 27f',
  'frigo moins de 200 litres',
  'robe à fleurs',
  '&',
])('“%s” has none', text => expect(spelledFilters(text)).toBeUndefined());

test('a filter that is already set holds', () => {
  expect(spelledFilters('robe Lemba', { city: 'goma' })).toBeUndefined();
  expect(spelledFilters('robe Lemba moins de 20$', { city: 'kinshasa', minPrice: 100 })).toEqual({ q: 'robe moins de 20$', ...lemba });
});

test('a city is found after any words', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => spelledFilters(`${text} Goma`).city === 'goma'),
    { seed: 1 }
  );
});
