import { numberText } from './formats';
import { LOCALES, type Language } from './language';
import { plainNumberText } from './text';

export const CURRENCY_IDS = ['CDF', 'USD'] as const;
export type Currency = (typeof CURRENCY_IDS)[number];

/** Amounts are integers of hundredths in both currencies. Francs are whole, so multiples of 100. */
export const MAX_MINOR: Record<Currency, number> = { CDF: 1_000_000_000_000, USD: 500_000_000 };
export const SMALLEST_MINOR: Record<Currency, number> = { CDF: 100, USD: 1 };

export const CURRENCY_SIGNS: Record<Currency, string> = { CDF: 'FC', USD: '$' };

export type AmountProblem =
  'required' | 'amount_unreadable' | 'amount_zero' | 'amount_too_large' | 'amount_whole_francs' | 'amount_currency';

export function amountProblem(minor: number, currency: Currency): AmountProblem | null {
  if (minor <= 0) return 'amount_zero';
  if (minor > MAX_MINOR[currency]) return 'amount_too_large';
  return minor % SMALLEST_MINOR[currency] === 0 ? null : 'amount_whole_francs';
}

export const otherCurrency = (currency: Currency): Currency => (currency === 'CDF' ? 'USD' : 'CDF');

const SIGNS: Record<Currency, RegExp> = {
  CDF: /cdf|(?:de )?francs?(?: congolais)?|f(?:rc?s?|\.?c)?\.?(?![a-z])/i,
  USD: /usd|(?:de |us )?dol(?:l?ar)?s?(?: us| am[eé]ricains?)?|(?:us ?)?\$(?: ?us)?/i,
};
// Whole part, either plain or in threes around one separator; then decimals after a different one; then a word for thousands.
const FIGURE = /^(\d+|[1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:([.,])(\d{1,2}))? ?(k|mil|milles?|thousand)?$/;
// No groups of three: "1,250 million" could be one million and a quarter, or a thousand times that.
const MILLIONS = /^(\d{1,5})(?:[.,](\d{1,2}))? ?millions?$/;
// "1 million 200 mille", "15 mille 500". Not "1 million 200", which is said for 1,200,000.
const IN_PARTS = /^(?:(\d{1,4}) ?millions? )?(?:(\d{1,3}) ?)?mille(?: ?(\d{3}))?$/;

const hundredths = (whole: string, decimals = '') => Number(whole.replace(/\D/g, '') + decimals.padEnd(2, '0'));

function readFigure(text: string): number | undefined {
  const [, whole, groupMark, decimalMark, decimals, inThousands] = FIGURE.exec(text) ?? [];
  if (whole) return groupMark && groupMark === decimalMark ? undefined : hundredths(whole, decimals) * (inThousands ? 1000 : 1);
  const [, wholeMillions, fraction] = MILLIONS.exec(text) ?? [];
  if (wholeMillions) return hundredths(wholeMillions, fraction) * 1e6;
  const [isInParts, millions = 0, thousands = 1, units = 0] = IN_PARTS.exec(text) ?? [];
  return isInParts ? (Number(millions) * 1e6 + Number(thousands) * 1000 + Number(units)) * 100 : undefined;
}

const tidied = (typed: string) => plainNumberText(typed).replace(/\s+/g, ' ').trim();

/** Reads a price as people type it: "25 000 FC", "25.000", "15000frs", "2,5k", "150 mille", "$12.50". */
export function readAmount(typed: string, currency: Currency): { minor: number } | { problem: AmountProblem } {
  const text = tidied(typed).toLowerCase();
  if (!text) return { problem: 'required' };
  if (SIGNS[otherCurrency(currency)].test(text)) return { problem: 'amount_currency' };

  // A sign goes before or after the figure: taking it out of "12$50" would read 1,250 dollars.
  const [figure = '', ...rest] = text.split(SIGNS[currency]).filter(Boolean);
  const minor = rest.length === 0 ? readFigure(figure.trim()) : undefined;
  if (minor === undefined) return { problem: 'amount_unreadable' };
  const problem = amountProblem(minor, currency);
  return problem ? { problem } : { minor };
}

/** For a figure typed with its sign, as "25$" or "15 000 FC": the currency that it names, and the figure alone. */
export function readSign(typed: string): { currency: Currency; figure: string } | undefined {
  for (const currency of CURRENCY_IDS) {
    const parts = tidied(typed).split(SIGNS[currency]);
    const [figure = '', ...rest] = parts.filter(Boolean).map(part => part.trim());
    if (parts.length > 1 && rest.length === 0 && readFigure(figure.toLowerCase()) !== undefined) return { currency, figure };
  }
}

/** The figure alone, as an editor shows it. `readAmount` reads it back as the same amount. */
export function writeAmount(minor: number, language: Language): string {
  const cents = Math.abs(minor) % 100;
  const whole = numberText((Math.abs(minor) - cents) / 100, language);
  const decimals = cents ? LOCALES[language].formats.decimalMark + String(cents).padStart(2, '0') : '';
  return (minor < 0 ? '−' : '') + whole + decimals;
}

export const priceText = (minor: number, currency: Currency, language: Language): string =>
  (minor < 0 ? '−' : '') + LOCALES[language].formats.price[currency](writeAmount(Math.abs(minor), language), CURRENCY_SIGNS[currency]);

/** For comparing and for the "≈" hint only: nobody is ever charged a converted amount. */
export const inFrancs = (minor: number, currency: Currency, cdfPerUsd: number): number =>
  currency === 'CDF' ? minor : Math.round((minor * cdfPerUsd) / 100) * 100;

/** The same in either direction, and never less than the other currency's smallest amount. */
export const inOtherCurrency = (minor: number, currency: Currency, cdfPerUsd: number): number =>
  currency === 'USD'
    ? Math.max(inFrancs(minor, currency, cdfPerUsd), SMALLEST_MINOR.CDF)
    : Math.max(Math.round(minor / cdfPerUsd), SMALLEST_MINOR.USD);

/** "≈ 56,000 FC" beside dollars, and "≈ $20" beside francs, with cents only under ten dollars. */
export function convertedText(minor: number, currency: Currency, cdfPerUsd: number, language: Language): string {
  const other = inOtherCurrency(minor, currency, cdfPerUsd);
  return `≈\u00A0${priceText(other < 1000 ? other : Math.round(other / 100) * 100, currency === 'USD' ? 'CDF' : 'USD', language)}`;
}

/** That figure for an amount in dollars only, and once the site has a rate. */
export const francsText = (minor: number, currency: Currency, cdfPerUsd: number | undefined, language: Language): string | undefined =>
  currency === 'USD' && minor && cdfPerUsd ? convertedText(minor, currency, cdfPerUsd, language) : undefined;

/** "$10 (≈ 28,000 FC)": a price that a buyer reads within a line of text. */
export function priceWithFrancs(minor: number, currency: Currency, cdfPerUsd: number | undefined, language: Language): string {
  const francs = francsText(minor, currency, cdfPerUsd, language);
  return priceText(minor, currency, language) + (francs ? ` (${francs})` : '');
}
