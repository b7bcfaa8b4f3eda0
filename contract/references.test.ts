import fc from 'fast-check';
import { findReference, withoutTrailingText } from './references';

fc.configureGlobal({ seed: 243, numRuns: 500 });

test.each(['_K7M2QX9B_', '*k7m2qx9b*', '(https://marche.cd/item/K7M2QX9B).', 'réf. K7M2QX9B,'])('%s quotes a reference', text => {
  expect(findReference(text)).toBe('K7M2QX9B');
});

test('a longer word is no reference', () => {
  expect(findReference('AK7M2QX9B K7M2QX9B1')).toBeUndefined();
});

test.each([
  '/item/K7M2QX9B/',
  '/item/K7M2QX9B/report?version=2',
  '/browse?q=a,b.',
  '/browse/wax?brand=a.b',
  '/my/orders/abc.',
  '/favicon.ico',
  '/s/chez-mado',
  '/s/chez-m%C3%A9lanie',
  '/item/K7M2QX9B/status.jpg?language=fr',
])('%s is left as it is', path => expect(withoutTrailingText(path)).toBe(path));

test('whatever follows a link, one pass removes it', () => {
  const links = fc.constantFrom('/item/K7M2QX9B', 'item/K7M2QX9B', '/shop/a1b2c3d4e5f6', '/s/chez-mado-2');
  const rest = fc
    .tuple(fc.constantFrom(...'.,;:!)]}>*_~"\'»… %'), fc.fullUnicodeString())
    .map(parts => parts.join('').replace(/[?#]/g, ''));
  fc.assert(fc.property(links, rest, (link, text) => withoutTrailingText(link + text) === link));
});
