import type { Language } from './language';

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

const SIGNS: Record<Currency, RegExp> = { CDF: /cdf|francs?|fc|f$/, USD: /usd|dollars?|(?:us)?\$(?:us)?/ };
// Whole part, either plain or in threes around one separator; then decimals after a different one; then "k".
const AMOUNT = /^(\d+|[1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:([.,])(\d{1,2}))? ?(k)?$/;

/** Reads a price as people type it: "25 000 FC", "25.000", "2,5k", "$12.50". */
export function readAmount(typed: string, currency: Currency): { minor: number } | { problem: AmountProblem } {
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
  if (!text) return { problem: 'required' };
  if (SIGNS[currency === 'CDF' ? 'USD' : 'CDF'].test(text)) return { problem: 'amount_currency' };

  // A sign goes before or after the figure: taking it out of "12$50" would read 1,250 dollars.
  const [figure = '', ...rest] = text.split(SIGNS[currency]).filter(Boolean);
  const [, whole, groupMark, decimalMark, decimals = '', thousands] = AMOUNT.exec(figure.trim()) ?? [];
  if (!whole || rest.length > 0 || (groupMark && groupMark === decimalMark)) return { problem: 'amount_unreadable' };

  const minor = Number(whole.replace(/\D/g, '') + decimals.padEnd(2, '0')) * (thousands ? 1000 : 1);
  const problem = amountProblem(minor, currency);
  return problem ? { problem } : { minor };
}

const NO_BREAK_SPACE = '\u00A0';

/** The figure alone, as an editor shows it. `readAmount` reads it back as the same amount. */
export function writeAmount(minor: number, language: Language): string {
  const cents = Math.abs(minor) % 100;
  const whole = String((Math.abs(minor) - cents) / 100).replace(/\B(?=(\d{3})+$)/g, language === 'fr' ? NO_BREAK_SPACE : ',');
  const decimals = cents ? (language === 'fr' ? ',' : '.') + String(cents).padStart(2, '0') : '';
  return (minor < 0 ? '−' : '') + whole + decimals;
}

export function priceText(minor: number, currency: Currency, language: Language): string {
  const figure = writeAmount(minor, language);
  if (currency === 'USD' && language === 'en') return figure.replace(/^−?/, sign => `${sign}$`);
  return figure + NO_BREAK_SPACE + CURRENCY_SIGNS[currency];
}

/** For comparing and for the "≈" hint only: nobody is ever charged a converted amount. */
export const inFrancs = (minor: number, currency: Currency, cdfPerUsd: number): number =>
  currency === 'CDF' ? minor : Math.round((minor * cdfPerUsd) / 100) * 100;
