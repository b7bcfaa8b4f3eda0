import { searchQuery } from '@marketplace/contract/api/search';
import { activeFilters, filterGroups } from '@marketplace/contract/search/filterGroups';
import { changeFilters, readFilters, toggled } from '@marketplace/contract/search/searchFilters';
import fc from 'fast-check';
import { readChoices } from '../../../server/search/filters';
import '../../locales';

const LIKELY = {
  q: ['robe', ' a  b '],
  category: ['phones', 'WAX', 'shoes', 'home'],
  kind: ['smartphone', 'Super wax', 'dress'],
  brand: ['Nike', '&', 'x'.repeat(80)],
  city: ['Kin', 'goma'],
  commune: ['Lemba'],
  colour: ['Blue'],
  minPrice: ['0', '007', '9'.repeat(30), '-1'],
  maxPrice: ['1500000', '1.5'],
  currency: ['usd'],
  discounted: ['true', 'false'],
  sort: ['nearest', 'price_asc'],
  near: ['bukavu'],
  'attr.ram': ['8', '8go,0.5', '0'],
  'attr.sizes': ['42,43,42', 'XL'],
  'attr.material': ['Cuir', ',', 'x'.repeat(300)],
  'attr.dimensions': ['120 x 60'],
};
const anything = fc.oneof(fc.string({ unit: 'binary' }), fc.array(fc.string()), fc.constant(null));
const addresses = fc.record(
  Object.fromEntries(
    Object.entries(LIKELY).map(([name, values]) => [name, fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...values) }, anything)])
  ),
  { requiredKeys: [] }
);

test('whatever the address, the server accepts what is read from it, and reading it again changes nothing', () => {
  fc.assert(
    fc.property(addresses, address => {
      const filters = readFilters(address);
      expect(() => readChoices(searchQuery.parse(filters))).not.toThrow();
      expect(readFilters(filters)).toEqual(filters);
    }),
    { seed: 3, numRuns: 500 }
  );
});

test('every filter in force has a chip, and removing each leaves only the words and the order', () => {
  fc.assert(
    fc.property(addresses, address => {
      let filters = readFilters(address);
      for (let left = 30; left > 0 && activeFilters(filters, 'en').length > 0; left--)
        filters = changeFilters(filters, activeFilters(filters, 'en').at(-1).removal);
      expect(Object.keys(filters).filter(name => !['q', 'sort', 'near'].includes(name))).toEqual([]);
    }),
    { seed: 3, numRuns: 200 }
  );
});

test('another category drops the kind and attributes, even those that both have', () => {
  const phones = readFilters({ category: 'phones', kind: 'other', 'attr.ram': '8', city: 'kinshasa', commune: 'lemba' });
  expect(changeFilters(phones, { category: 'computers' })).toEqual({ category: 'computers', city: 'kinshasa', commune: 'lemba' });
  expect(changeFilters(phones, { city: 'goma' })).not.toHaveProperty('commune');
});

test('an attribute takes several values and a brand one, however it is spelled', () => {
  const filters = readFilters({ category: 'computers', brand: 'hp', 'attr.ram': '1.5' });
  expect(toggled(filters, 'attr.ram', '15')).toEqual({ 'attr.ram': '1.5,15' });
  expect(changeFilters(filters, toggled(filters, 'brand', 'HP'))).not.toHaveProperty('brand');
  expect(toggled(filters, 'brand', 'Dell')).toEqual({ brand: 'Dell' });
});

describe('options', () => {
  const brands = (filters, facets) =>
    filterGroups(readFilters({ category: 'wax', ...filters }), facets, 'en')
      .find(group => group.name === 'brand')
      .options.map(({ label, count }) => [label, count]);

  test('with exact counts, those that give something are offered, most first, and the chosen one stays', () => {
    const facets = { total: 0, options: { brand: { WOODIN: 2, Daviva: 5 } } };
    expect(brands({ brand: 'gtp' }, facets)).toEqual([
      ['Daviva', 5],
      ['Woodin', 2],
      ['GTP', 0],
    ]);
  });

  test('with too many matches, the catalogue’s own are offered without counts', () => {
    expect(brands({}, { total: null, options: {} }).slice(0, 2)).toEqual([
      ['Vlisco', undefined],
      ['Woodin', undefined],
    ]);
  });
});

test('a bound in another currency drops the bound that was there, and one in the same keeps it', () => {
  const filters = readFilters({ minPrice: '5000000' });
  expect(changeFilters(filters, { maxPrice: '10000', currency: 'USD' })).toEqual({ maxPrice: '10000', currency: 'USD' });
  expect(changeFilters(filters, { maxPrice: '9000000', currency: 'CDF' })).toMatchObject({ minPrice: '5000000' });
});
