import { searchQuery } from '../api/search';
import { CATEGORY_IDS } from '../catalogue/table';
import { LANGUAGES } from '../language';
import { BLANK_LISTING } from '../listings/listingRules';
import { FILTERS, filtersOf, filterValuesOf } from './filters';

test('every declared filter is a parameter of the API', () => {
  expect(Object.keys(searchQuery.shape)).toEqual(expect.arrayContaining(FILTERS.map(({ name }) => name)));
});

test.each(CATEGORY_IDS)('in %s, each value offered is worded, and read back as itself', category => {
  const scope = { category, city: 'kinshasa' };
  for (const filter of filtersOf(category)) {
    for (const value of filter.offered(scope)) {
      expect(String(filter.read(value, scope).value)).toBe(value);
      for (const language of LANGUAGES) expect(filter.word(value, language, scope)).toMatch(/\S/);
    }
  }
});

test('a listing is found under each of its values, and under none that it left empty', () => {
  const listing = { ...BLANK_LISTING, category: 'shoes', brand: '', colour: 'red', city: 'goma', attributes: { sizes: ['41', '42'] } };
  expect(filterValuesOf(listing).map(pair => pair.join('='))).toEqual([
    'category=shoes',
    'attr.sizes=41',
    'attr.sizes=42',
    'city=goma',
    'colour=red',
  ]);
});
