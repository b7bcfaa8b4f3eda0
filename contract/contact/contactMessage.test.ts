import fc from 'fast-check';
import { LANGUAGES } from '../language';
import { networkOf } from '../networks';
import { dialLink, smsLink, whatsappAppLink, whatsappWebLink } from './contactLinks';
import { listingMessage, QUESTION_IDS, shopMessage } from './contactMessage';

const PHONE = '+243812345678';
const origin = 'https://marche.example';
const dress = { id: 'K7M2P9QX', title: 'Robe wax', priceMinor: 2_500_000, currency: 'CDF' };
const titleIn = title => listingMessage({ ...dress, title }, { language: 'fr', origin }).split('\n')[1];

test('the message names the item, its price, the size, the reference and the link', () => {
  expect(listingMessage(dress, { language: 'fr', origin, size: 'M' })).toBe(
    'Bonjour, cet article m’intéresse.\nRobe wax\n25\u00A0000\u00A0FC\nTaille : M\nRéf. K7M2P9QX\nhttps://marche.example/item/K7M2P9QX'
  );
  expect(listingMessage(dress, { language: 'en', origin, question: 'delivery', city: 'Goma' })).toBe(
    'Hello, do you deliver to Goma?\nRobe wax\n25,000\u00A0FC\nRef. K7M2P9QX\nhttps://marche.example/item/K7M2P9QX'
  );
  expect(shopMessage({ id: 's1', handle: 'chez-a-b', name: 'Chez A&B' }, { language: 'en', origin })).toBe(
    'Hello, I saw your shop Chez A&B on Marché Congo.\nhttps://marche.example/s/chez-a-b'
  );
});

test('a discount that has ended is not quoted', () => {
  const offer = { ...dress, oldPriceMinor: 3_000_000, discountEndsAt: '2020-01-01T00:00:00Z' };
  expect(listingMessage(offer, { language: 'en', origin })).toContain('30,000');
});

test('a shortened title keeps its last character whole', () => {
  expect(titleIn(`${'a'.repeat(76)}👩‍👩‍👧 et plus`)).toBe(`${'a'.repeat(76)}…`);
  expect(titleIn(`${'a'.repeat(77)}🇨🇩🇨🇩`)).toBe(`${'a'.repeat(77)}🇨🇩…`);
});

test('each link has its exact form', () => {
  expect(dialLink(PHONE)).toBe('tel:+243812345678');
  expect(whatsappAppLink(PHONE, 'a+b & c')).toBe('whatsapp://send?phone=243812345678&text=a%2Bb%20%26%20c');
  expect(whatsappWebLink(PHONE, "l'or #1\n100%")).toBe('https://wa.me/243812345678?text=l%27or%20%231%0A100%25');
  expect(smsLink(PHONE, 'é', 'android')).toBe('sms:+243812345678?body=%C3%A9');
  expect(smsLink(PHONE, 'é', 'ios')).toBe('sms:+243812345678&body=%C3%A9');
});

test('for any title the link is valid and its text decodes to the message', () => {
  const awkward = fc.constantFrom('&', '#', '%', '+', '"', "'", '\n', '?', '=', 'é', 'e\u0301', '👍🏿', '%20', '\uD83D', ' ');
  const title = fc.stringOf(fc.oneof(awkward, fc.fullUnicode(), fc.char16bits()), { maxLength: 120, size: 'max' });
  const question = fc.constantFrom(undefined, ...QUESTION_IDS);
  fc.assert(
    fc.property(title, fc.constantFrom(...LANGUAGES), question, (title, language, question) => {
      const message = listingMessage({ ...dress, title }, { language, origin, question });
      if ([...title].length <= 80 && title.isWellFormed()) expect(message).toContain(title);
      for (const link of [whatsappAppLink(PHONE, message), whatsappWebLink(PHONE, message)]) {
        const url = new URL(link);
        expect([url.href, url.hash, url.searchParams.get('text')]).toEqual([link, '', message]);
      }
    }),
    { seed: 243, numRuns: 500 }
  );
});

test.each([
  ['Vodacom', ['81', '82', '83', '86']],
  ['Orange', ['80', '84', '85', '89']],
  ['Airtel', ['96', '97', '98', '99']],
  ['Africell', ['90', '91']],
  [null, ['88', '95']],
])('the network %s has the prefixes %s', (network, prefixes) => {
  for (const prefix of prefixes) expect(networkOf(`+243${prefix}1234567`)).toBe(network);
});
