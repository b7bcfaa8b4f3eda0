import { instantText, numberText } from '../formats';
import { languageOf, LANGUAGES, LOCALES } from '../language';
import { priceText, readAmount } from '../money';
import { keysInUse } from '../testing/keysInUse';

const entriesOf = (words, path = []) =>
  typeof words === 'string' ? [[path.join('.'), words]] : Object.entries(words).flatMap(([key, inner]) => entriesOf(inner, [...path, key]));

const keysOf = words => entriesOf(words).map(([key]) => key);

async function placeholdersOf(language) {
  const { formats, deferred, ...words } = LOCALES[language];
  const namesIn = text => [...new Set(text.match(/{{\w+}}/g))].filter(name => name !== '{{count}}').sort();
  return Object.fromEntries(entriesOf({ ...words, deferred: await deferred() }).map(([key, text]) => [key, namesIn(text)]));
}

describe.each(LANGUAGES)('%s', language => {
  test('has every English text, with the same placeholders', async () => {
    expect(await placeholdersOf(language)).toEqual(await placeholdersOf('en'));
  });

  test('has dates and plurals that Intl knows, so that those of the device never stand in', () => {
    expect(Intl.DateTimeFormat.supportedLocalesOf(LOCALES[language].formats.tag)).toHaveLength(1);
    expect(Intl.PluralRules.supportedLocalesOf(language)).toHaveLength(1);
  });

  test.each([
    [123_456_700, 'CDF'],
    [123_456_750, 'USD'],
  ] as const)('writes %d hundredths of %s in a way that reads back', (minor, currency) => {
    expect(readAmount(priceText(minor, currency, language), currency)).toEqual({ minor });
  });
});

test.each([
  ['fr', '12\u00A0500,5', '15 févr. 2026'],
  ['en', '12,500.5', '15 Feb 2026'],
] as const)('%s writes %s and %s', (language, number, date) => {
  expect([numberText(12_500.5, language), instantText(new Date(2026, 1, 15), 'date', language)]).toEqual([number, date]);
});

test('a device gets its own language if there is one, and else French', () => {
  expect(['en', 'EN-us', 'en,fr;q=0.8', 'fr-CD', 'enm', 'zz', '', undefined].map(languageOf).join(' ')).toBe('en en en fr fr fr fr fr');
});

describe('each key is downloaded with the screens that use it', () => {
  let used;
  beforeAll(async () => (used = await keysInUse()));

  test('a key that a first screen can ask for belongs in landing/', async () => {
    expect(keysOf(await LOCALES.en.deferred()).filter(used.byFirstScreens)).toEqual([]);
  });

  test('a key that neither the first screens nor the server use belongs in deferred/', () => {
    expect(keysOf(LOCALES.en.landing).filter(key => !used.byFirstScreens(key) && !used.byServer(key))).toEqual([]);
  });

  test('a key that the app never uses belongs in server/', () => {
    expect(keysOf(LOCALES.en.landing).filter(key => !used.byApp(key))).toEqual([]);
  });

  test('an area of server/ has a name of its own, since it would replace the one in landing/', () => {
    expect(Object.keys(LOCALES.en.server).filter(area => area in LOCALES.en.landing)).toEqual([]);
  });
});
