import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { wordingReader } from './wording';

const read = (description, terms = [], title = 'Article') => wordingReader(terms)({ title, description });

test('the development set is caught, and under 2% of its honest listings are flagged', () => {
  const listings = parse(readFileSync(path.join(__dirname, 'examples/development.csv')), { columns: true });
  const wrong = flag => listings.filter(listing => listing.flag === flag && wordingReader()(listing).length > 0 !== (flag === 'yes'));
  expect(wrong('yes')).toEqual([]);
  expect(wrong('no').length).toBeLessThan(0.02 * listings.filter(({ flag }) => flag === 'no').length);
});

test('each topic quotes the words as the seller wrote them', () => {
  expect(read('😀 Neuf. 𝐏𝐚𝐲𝐞𝐳 d’ab0rd ! Puis donnez-moi le code SMS.', [], 'Fusil à pompe')).toEqual([
    { topic: 'weapons', quote: 'Fusil à pompe' },
    { topic: 'money_first', quote: '𝐏𝐚𝐲𝐞𝐳 d’ab0rd' },
    { topic: 'code_request', quote: 'code SMS' },
  ]);
});

const DISGUISES = [
  word => word.toUpperCase(),
  word => [...word].join(' '),
  word => [...word].join('.'),
  word => [...word].join('\u200B'),
  word => `*${word}*`,
  word => word.replace('o', '0').replace('a', '@'),
  word => word.replace('a', 'а').replace('o', 'о'),
  word => word.replace('o', 'oooo'),
  word => `${word.slice(0, 4)}-${word.slice(4)}`,
];

test('no disguise hides a word', () => {
  const terms = [{ text: 'Makobola', effect: 'flag' }];
  for (const word of ['acompte', 'tramadol', 'kalachnikov', 'mondoki', 'makobola'])
    for (const disguise of DISGUISES)
      expect([disguise(word), read(`Voici ${disguise(word)} ici`, terms).length]).toEqual([disguise(word), 1]);
});

test('a term matches whole words only, and an allowed phrase silences only itself', () => {
  const terms = [
    { text: 'Gorilla tape', effect: 'allow' },
    { text: 'mine d’or', effect: 'flag' },
  ];
  expect(read('Vitamine d’origine', terms, 'Gorilla Tape')).toEqual([]);
  expect(read('MINES D OR, acompte', terms, 'Gorilla Tape')).toEqual([
    { topic: 'money_first', quote: 'acompte' },
    { topic: 'term', quote: 'MINES D OR', term: 'mine d’or' },
  ]);
});

test('any text can be read, and whatever is quoted is in it', () => {
  const part = fc.oneof(fc.fullUnicodeString(), fc.constantFrom('acompte', 'pas', '20$', 'payez', 'a b c', '*', '.', 'code', 'avant'));
  fc.assert(
    fc.property(fc.array(part), parts => {
      const text = parts.join(' ');
      for (const { quote } of read(text)) expect(quote !== '' && text.includes(quote)).toBe(true);
    }),
    { seed: 18 }
  );
});
