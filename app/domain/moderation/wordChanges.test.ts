import fc from 'fast-check';
import { wordChanges } from './wordChanges';

const marked = (text, other) => wordChanges(text, other).flatMap(segment => (segment.changed ? segment.text.trim() : []));
const kept = (text, other) => wordChanges(text, other).flatMap(segment => (segment.changed ? [] : (segment.text.match(/\S+/g) ?? [])));

test('only the words that differ are marked', () => {
  expect(marked('iPhone 15 neuf, acompte exigé avant envoi', 'iPhone 11 neuf, paiement après envoi')).toEqual([
    '15',
    'acompte exigé avant',
  ]);
});

test('the text is given back whole, and both sides keep as many words', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', 'c ', ' ', '\n'), maxLength: 30 });
  fc.assert(
    fc.property(text, text, (one, other) => {
      expect(wordChanges(one, other).reduce((whole, segment) => whole + segment.text, '')).toBe(one);
      expect(kept(one, other)).toHaveLength(kept(other, one).length);
      expect(marked(one, one)).toEqual([]);
    }),
    { seed: 5 }
  );
});
