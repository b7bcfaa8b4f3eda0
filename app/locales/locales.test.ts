import { en } from './en';
import { fr } from './fr';

const placeholders = wording =>
  typeof wording === 'string'
    ? [...new Set(wording.match(/{{\w+}}/g))].filter(name => name !== '{{count}}').sort()
    : Object.fromEntries(Object.entries(wording).map(([key, value]) => [key, placeholders(value)]));

test('French has every English text, with the same placeholders', () => {
  expect(placeholders(fr)).toEqual(placeholders(en));
});
