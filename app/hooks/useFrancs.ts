import { francsText, type Currency } from '@marketplace/contract/money';
import { useExchangeRate } from './search/useExchangeRate';
import { useWords } from './useWords';

/** Gives the franc figure that a buyer is shown beside an amount in dollars, at today's rate. */
export function useFrancs() {
  const { language } = useWords();
  const { cdfPerUsd } = useExchangeRate();
  return (minor: number, currency: Currency) => francsText(minor, currency, cdfPerUsd, language);
}
