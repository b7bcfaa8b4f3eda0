import { fold } from '@marketplace/contract/text';
import { phonesIn, withoutInvisible } from '../accounts/lookalikes';

const DIGIT_NAMES = [
  'zero|oh',
  'un|one|moko',
  'deux|two|mibale',
  'trois|three|misato',
  'quatre|four|minei',
  'cinq|five|mitano',
  'six|motoba',
  'sept|seven|sambo|nsambo',
  'huit|eight|mwambe',
  'neuf|nine|libwa',
];
const DIGIT_NAME = new RegExp(`\\b(?:${DIGIT_NAMES.map(names => `(${names})`).join('|')})\\b`, 'g');

/** "zéro huit un 2 3…" */
const withFigures = (text: string): string => text.replace(DIGIT_NAME, (...[, ...groups]) => String(groups.findIndex(Boolean)));

// "256 512 1024 2000" or a row of sizes can be read as some country's number. One from abroad is written with its + or 00.
const isWrittenIn = (text: string, phone: string): boolean =>
  phone.startsWith('+243') || new RegExp(`(?:\\+|(?<!\\d)00)\\W{0,3}${phone[1]}`).test(text);

/** The mobile numbers in a text, in E.164. */
export function numbersIn(text: string): string[] {
  const plain = fold(withoutInvisible(text));
  return [...new Set([plain, withFigures(plain)].flatMap(phonesIn))].filter(phone => isWrittenIn(plain, phone));
}

const ENDING = '(?:com|net|org|info|biz|cd|cg|fr|be|me|io|ly|co|gl|xyz|top|app|link|shop|site|store|online)';
// Sellers leave out the space after a full stop ("neuf.Me contacter"), so an ending that is also a word needs a path.
const SURE_ENDING = '(?:com|org|biz|cd|xyz)';
const DOT = String.raw`(?:\.|\s?[([](?:\.|dot|point)[)\]]\s?)`;
const HOST = String.raw`(?<![a-z\d-])[a-z\d][a-z\d-]{0,62}(?:${DOT}[a-z\d-]{1,63}){0,3}`;
const LINK = new RegExp(
  [
    String.raw`(?:h[tx]{2}ps?:\/\/|\bwww\.)\S+`,
    String.raw`(?<![\w.+-])[\w.+-]{1,64}@${HOST}${DOT}[a-z]{2,}`,
    String.raw`${HOST}\s?${DOT}\s?${ENDING}\s?\/\s?[^\s/]\S*`,
    String.raw`${HOST}(?:${DOT}${SURE_ENDING}|\s(?:\.|point|dot)\s?com)(?![a-z\d-])`,
    String.raw`\b(?:telegram|instagram|insta|tiktok|facebook|snap|snapchat)\W{0,3}@[\w.]+`,
  ].join('|'),
  'g'
);
const LONGEST_LINK = 120;

/** Web and mail addresses, and names on other networks. */
export const linksIn = (text: string): string[] => [
  ...new Set((fold(withoutInvisible(text)).match(LINK) ?? []).map(link => link.replace(/[.,;:!?)]+$/, '').slice(0, LONGEST_LINK))),
];
