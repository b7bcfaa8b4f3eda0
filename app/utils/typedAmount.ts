import type { Language } from '@marketplace/contract/language';
import { readAmount, readSign, writeAmount, type Currency } from '@marketplace/contract/money';

/** A field's text beside the currency in which it was typed, so that a form's change of currency cannot make 5,000 francs 5,000 dollars. */
export interface TypedAmount {
  text: string;
  currency: Currency;
}

export const NO_AMOUNT: TypedAmount = { text: '', currency: 'CDF' };

export const typedAmount = (minor: number | null | undefined, currency: Currency, language: Language): TypedAmount => ({
  text: minor ? writeAmount(minor, language) : '',
  currency,
});

export function minorOf({ text, currency }: TypedAmount): number | null {
  const reading = readAmount(text, currency);
  return 'minor' in reading ? reading.minor : null;
}

/**
 * The field's text while its form is in `currency`. An amount typed in the other currency is hidden, and shows again when the form returns
 * to that currency. Text that was no valid amount there, such as "12.50" in francs, stays.
 */
export const textIn = (amount: TypedAmount, currency: Currency): string =>
  amount.currency !== currency && minorOf(amount) ? '' : amount.text;

export const minorIn = (amount: TypedAmount, currency: Currency): number | null => minorOf({ text: textIn(amount, currency), currency });

/** The same figure in another currency. Only for the field just above the choice of currency, where people type first and choose after. */
export const relabelled = ({ text }: TypedAmount, currency: Currency): TypedAmount => ({ text: readSign(text)?.figure ?? text, currency });
