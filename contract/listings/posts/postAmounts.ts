import type { PostSuggestion } from '../../api/posts';
import { readTitle } from '../../catalogue/titleReading';
import { readAmount, readSign, type Currency } from '../../money';
import { wholeWords, WORD_START } from './plainPost';

type Role = 'price' | 'old' | 'fee' | 'other';

interface Mention {
  role: Role;
  /** Undefined when the figure could be read in two ways. */
  minor?: number;
  currency?: Currency;
  /** Where it stands in the text, with its label. */
  start: number;
  end: number;
}

const NUMBER = String.raw`\d{1,3}(?: \d{3}){1,3}|\d{1,3}(?:[.,'’]\d{3}){1,3}|\d{1,10}`;
const FIGURE = String.raw`(?:${NUMBER})(?:[.,]\d{1,2})?(?: ?millions?(?: \d{1,3}(?: ?mille)?)?| ?mil(?:les?)?(?: \d{3})?| ?k)?`;
const SIGN = String.raw`(?:us ?)?\$(?: ?usd?)?(?:\d\d)?|usd|dol(?:l?ar)?s?|cdf|francs?(?: congolais)?|f ?cfa|€|euros?|f\.?c|frs?|f`;
// A sign that follows a figure belongs to it, and not to the next one.
const AMOUNT = wholeWords(String.raw`(?:(\$|usd|cdf|fc) ?(${FIGURE})|(${FIGURE})(?: ?(${SIGN}))?)(?![.,]\d)`, 'g');

const endingIn = (words: string) => new RegExp(`${WORD_START}(?:${words})[ :=.~-]{0,4}$`, 'i');
const PRICE_WORD =
  '(?:(?:au|nouveau|dernier|le|petit|new) )?(?:prix|px|price|pu|tarif)(?: (?:promo(?:tionnel)?|unitaire|unique|choc|cadeau|actuel|de vente|est de|de|est))?';
const NAMES_PRICE = endingIn(PRICE_WORD);
const PRICE_LABEL = endingIn(
  `(?:(?:${PRICE_WORD}|[àa@]|pour|seulement|juste|maintenant|aujourd['’]hui|promo|(?:en |au )?d[ée]tails?|now|only|for|at)[ :]{0,3}){1,3}`
);
const OLD_LABEL = endingIn(
  "au lieu de|(?:prix )?(?:d['’])?avant|ancien(?: prix)?|prix (?:normal|initial|habituel|barré)|(?:c['’])?était(?: à)?|instead of|was|old price"
);
const FEE_LABEL = endingIn(
  String.raw`(?:frais (?:de )?)?(?:livraisons?|transport|delivery)(?:(?!prix|price|gratuit|offert|free|inclu|compris)[^\n,.;!]){0,30}`
);
const FEE_AFTER = /^ (?:de|pour la|pour le|pour|for) (?:frais de )?(?:livraison|transport|delivery)/i;
const NOT_THE_PRICE = endingIn(
  String.raw`gros|grossistes?|wholesale|douzaine|[àa] partir de|dès|from|acompte|avance|réduction(?: de)?|remise(?: de)?|acheté à|valeur|(?:^|[\n,(]|ou|et|les) ?\d{1,2}(?: pi[èe]ces| paires)? (?:pour|for)|les \d{1,2} à`
);
const NOT_THE_PRICE_AFTER = /^ ?(?:(?:en gros|la douzaine)(?! ?:? ?\d)|de (?:réduction|remise)|d['’]achats?|%)/i;
const TRAILING = /^(?:~| ~(?! ?[\d$])|[ /]{1,3}(?:seulement|only|(?:la |par )?pi[èe]ce|la paire|l['’]unité|chacune?)(?![a-zà-ÿ]))+/i;
const NUMBERED = wholeWords(
  '(?:tailles?|pointures?|size|note|pro|air|max|jordan|force|series?|watch|ultra|airpods|ps|playstation|windows|gen|i?core|ram|rom|laptop|\\d (?:en|in)|ryzen|n°) $'
);

/**
 * In "iPhone 11 250$" the first number is the model's, while in "Salon 1 250$" it counts thousands. Gives how many characters to skip,
 * or undefined if it could be either.
 */
function modelNumberLength(figure: string, before: string, currency: Currency | undefined): number | undefined {
  const [, first, rest] = /^(\d{1,3}) ([1-9]\d\d(?: \d{3})*)$/.exec(figure) ?? [];
  if (!first || !rest || (currency !== 'USD' && rest.length === 3)) return 0;
  const endsCodeOrRange = /\w[-/×+]$/.test(before) || (first.length > 1 && /\d (?:à|au|et) $/i.test(before));
  const isNumbered = endsCodeOrRange || NUMBERED.test(before.replace(/ ?: ?$/, ' '));
  const startsPrice = /(?:^|[\n:~(à]) ?$/.test(before) || NAMES_PRICE.test(before) || OLD_LABEL.test(before);
  if (startsPrice && !isNumbered) return 0;
  const word = /([a-zà-ÿ°\d]+) $/i.exec(before)?.[1] ?? '';
  // Nothing here sells for 10,000 dollars or ten million francs.
  if (isNumbered || first.length > 1 || readTitle(word).brand)
    return rest.length > (currency === 'USD' ? 3 : 7) ? undefined : first.length + 1;
  return Number(first) <= 2 || !word || PRICE_LABEL.test(before) ? 0 : undefined;
}

function roleOf(before: string, after: string): { role: Role; label?: string; tail?: string } {
  const other = NOT_THE_PRICE.exec(before)?.[0];
  if (other || NOT_THE_PRICE_AFTER.test(after)) return { role: 'other', label: other };
  const [fee, feeAfter, tail] = [FEE_LABEL.exec(before)?.[0], FEE_AFTER.exec(after)?.[0], TRAILING.exec(after)?.[0]];
  if (fee || feeAfter) return { role: 'fee', label: fee, tail: feeAfter };
  const old = OLD_LABEL.exec(before)?.[0];
  const isStruck = tail?.includes('~') || /^ > \$?\d/.test(after);
  return { role: old || isStruck ? 'old' : 'price', label: old ?? PRICE_LABEL.exec(before)?.[0], tail };
}

const CONTEXT = 60;

function mentionsIn(text: string): Mention[] {
  const mentions: Mention[] = [];
  const matches = [...text.matchAll(AMOUNT)];
  const hasSign = matches.some(match => match[1] ?? match[4]);
  for (const match of matches) {
    const [whole, signBefore, signedFigure, plainFigure, signAfter] = match;
    const [figure = '', sign] = [signedFigure ?? plainFigure, signBefore ?? signAfter];
    const end = match.index + whole.length;
    const before = text.slice(Math.max(mentions.at(-1)?.end ?? 0, match.index - CONTEXT), match.index);
    const after = text.slice(end, end + CONTEXT);
    // "Reno 8F" is a phone, and "4K" a screen.
    if (/^f$/i.test(sign ?? '') && /^\d{1,3}$/.test(figure)) continue;
    const inThousands =
      (/mil/i.test(figure) || (/\d\d ?k/i.test(figure) && !hasSign)) &&
      /^(?:$|[\n,.!~]| (?:à|au|seulement|livraison) ?)/i.test(after) &&
      !/\bor $/i.test(before);
    const standsAlone = /000$/.test(figure) && /\n$/.test(before) && /^(?:$|\n)/.test(after);
    const isLabelled = NAMES_PRICE.test(before) || OLD_LABEL.test(before) || (FEE_LABEL.test(before) && /00$/.test(figure));
    if (!sign && !inThousands && !standsAlone && !isLabelled) continue;

    const currency = sign ? readSign(`1 ${sign}`)?.currency : inThousands ? 'CDF' : undefined;
    const skipped = signBefore ? 0 : modelNumberLength(figure, before, currency);
    const rangeStart = skipped ? undefined : /(?:^|\n|de |entre )[\d.]+ ?(?:-|à|et) ?$/i.exec(before)?.[0];
    const isRange = rangeStart || (!sign && /^ ?(?:-|à) ?\d/.test(after));
    const isReadable = skipped !== undefined && !isRange && !/\d[.,]$/.test(before) && (currency || !sign);
    const reading = isReadable ? readAmount(figure.slice(skipped), currency ?? 'CDF') : undefined;
    const { role, label = '', tail = '' } = roleOf(skipped ? '' : before, after);
    const start = match.index + (skipped ?? 0) - (rangeStart ?? label).length;
    mentions.push({ role, minor: reading && 'minor' in reading ? reading.minor : undefined, currency, start, end: end + tail.length });
  }
  return mentions;
}

/** In "passe de 50$ à 40$", the first price is the old one. */
function withPriceCut(mentions: Mention[], text: string): Mention[] {
  const [from, to, third] = mentions.filter(({ role }) => role === 'price');
  if (!from?.minor || !to?.minor || third || from.currency !== to.currency || from.minor <= to.minor) return mentions;
  const label = /(?:pass[ée]e? )?de $/i.exec(text.slice(0, from.start))?.[0];
  const link = text.slice(from.end, to.end);
  const isCut = label ? /^ [àa] /i.test(link) : /^[\s,]*(?:prix )?(?:promo|maintenant|aujourd|nouveau prix|now)/i.test(link);
  return isCut ? mentions.map(one => (one === from ? { ...from, role: 'old', start: from.start - (label?.length ?? 0) } : one)) : mentions;
}

type Amounts = Pick<PostSuggestion, 'priceMinor' | 'oldPriceMinor' | 'deliveryFeeMinor' | 'currency'>;

/** The amounts that a post leaves no doubt about, and its text without them. Any other stays in the text, for the description. */
export function takeAmounts(post: string): { amounts: Amounts; rest: string } {
  // In "iPhone 11 $250" the sign starts the price.
  const text = post.replace(/(\d) (?=\$\d)/g, '$1\n');
  const mentions = withPriceCut(mentionsIn(text), text);
  const inRole = (role: Role) => mentions.filter(mention => mention.role === role);
  const currency = [...inRole('price'), ...inRole('old')].find(mention => mention.currency)?.currency;
  const isInCurrency = (mention: Mention) => (mention.currency ?? currency) === currency;

  function agreed(role: Role): number | undefined {
    const figures = new Set(
      inRole(role)
        .filter(isInCurrency)
        .map(({ minor }) => minor)
    );
    return figures.size === 1 ? [...figures][0] : undefined;
  }
  // "35$ ou 100 000 FC" is one price. Further apart, they are the prices of two things.
  const [first, ...others] = inRole('price');
  const isOneThing = others.every(
    other => isInCurrency(other) || /^[\s(/=,-]*(?:ou|soit|or)?\s*$/i.test(text.slice(first?.end, other.start))
  );
  const priceMinor = isOneThing ? agreed('price') : undefined;
  if (!priceMinor) return { amounts: {}, rest: apartFromTitle(text, mentions[0]) };

  const [old = 0, fee = Infinity] = [agreed('old'), agreed('fee')];
  // A fee of 3000 beside a price in dollars is in francs.
  const isFeeSure = fee < priceMinor || (fee < Infinity && inRole('fee').every(mention => mention.currency));
  const read = { price: priceMinor, old: old > priceMinor ? old : undefined, fee: isFeeSure ? fee : undefined, other: undefined };
  const rest = mentions.reduceRight(
    (left, { role, start, end }) => (read[role] ? `${left.slice(0, start)}\n${left.slice(end)}` : left),
    text
  );
  return { amounts: { priceMinor, currency, oldPriceMinor: read.old, deliveryFeeMinor: read.fee }, rest };
}

/** An amount that was not understood must still not end up in the title. */
function apartFromTitle(text: string, first: Mention | undefined): string {
  const head = text.slice(0, first?.start);
  return head.trim().includes('\n') ? text : `${head}\n${text.slice(head.length)}`;
}
