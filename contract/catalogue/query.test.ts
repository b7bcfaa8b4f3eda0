import fc from 'fast-check';
import { BLANK_LISTING } from '../listings/listingRules';
import { listingWords } from './listingWords';
import { queryTerms, satisfies } from './query';

const wordsOf = title => listingWords({ ...BLANK_LISTING, title }).all;
const finds = (query, title) => queryTerms(query).every(term => satisfies(new Set(wordsOf(title)), term));

test.each([
  ['levis', "Jean Levi's 501"],
  ["levi's", 'Jean Levis 501'],
  ['h&m', 'Robe HM'],
  ['hm', 'Robe H&M'],
  ['tshirt', 'Tee shirt blanc'],
  ['wi fi', 'Clé Wifi'],
  ['mac book', 'MacBook Air'],
  ['s24', 'Galaxy S 24'],
  ['galaxy s 24', 'Galaxy S24'],
  ['128 go', 'iPhone 128G'],
  ['journaux', 'Porte journal'],
  ['watches', 'Apple Watch'],
  ['red dress', 'Robe rouge'],
  ['chemise blanc', 'Chemises blanches'],
  ['core i5', 'Intel® Core™I5'],
  ['lave linge', 'Machine à laver'],
])('"%s" finds "%s"', (query, title) => expect(finds(query, title)).toBe(true));

test.each([
  ['iphone 12', 'iPhone 13 128Go'],
  ['a15', 'iPhone 15 à vendre'],
  ['galaxy a5', 'Galaxy A54'],
  ['sams galaxy', 'Samsung Galaxy'],
  ['4 go', 'Téléphone 4G'],
  ['taille s', 'Taille standard'],
])('"%s" does not find "%s"', (query, title) => expect(finds(query, title)).toBe(false));

test('any text is found by itself, in any case and either Unicode form', () => {
  const text = fc.oneof(fc.fullUnicodeString(), fc.stringOf(fc.constantFrom(..."aàdlsx'- .14é&")));
  fc.assert(
    fc.property(text, title => finds(title, title) && finds(title.normalize('NFD'), title)),
    { seed: 1, numRuns: 2000 }
  );
});

test('words hold no quote, backslash or space, so none is an operator', () => {
  fc.assert(
    fc.property(fc.fullUnicodeString(), text =>
      [...wordsOf(text), ...queryTerms(text).flatMap(term => term.anyOf.flat())].every(word => /^[@~%#]?[\p{L}\p{N}.-]+$/u.test(word))
    ),
    { seed: 2, numRuns: 1000 }
  );
});

test.each([
  ['toner pth-28', 'Toner PTH-283A', true],
  ['msi gl7', 'MSI GL75', true],
  ['iphone 12', 'iPhone 13 128Go', false],
  ['iphone12', 'iPhone 13 128Go', false],
  ['iphone-12', 'iPhone 13 128Go', false],
  ['tecno pop6', 'Tecno Pop 7 64Go', false],
])('read as unfinished, "%s" finding "%s" is %s', (query, title, isFound) => {
  expect(queryTerms(query, { unfinished: true }).every(term => satisfies(new Set(wordsOf(title)), term))).toBe(isFound);
});
