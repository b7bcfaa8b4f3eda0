import { convertedText, otherCurrency, priceText, type Currency } from '@marketplace/contract/money';
import { minorOf, type TypedAmount } from '../utils/typedAmount';
import { useExchangeRate } from './search/useExchangeRate';
import { useWords } from './useWords';

/** What is said under a field of amounts. Until the server has a rate, no figure is converted. */
export function useAmountNotes() {
  const { t, language } = useWords();
  const { cdfPerUsd } = useExchangeRate();

  const converted = (minor: number, currency: Currency) => (cdfPerUsd ? convertedText(minor, currency, cdfPerUsd, language) : undefined);

  /** "5,000 FC (≈ $1.75)" */
  function inBoth(minor: number, currency: Currency): string {
    const other = converted(minor, currency);
    return priceText(minor, currency, language) + (other ? ` (${other})` : '');
  }

  /** For an amount in the currency that its form is not in. */
  function askToRetype(reason: 'setAside' | 'otherSign', amount: TypedAmount): string | undefined {
    const minor = minorOf(amount);
    return minor ? t(`selling.amount.${reason}.${otherCurrency(amount.currency)}`, { amount: inBoth(minor, amount.currency) }) : undefined;
  }

  return { converted, inBoth, askToRetype };
}
