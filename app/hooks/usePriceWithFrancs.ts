import { priceWithFrancs, type Currency } from '@marketplace/contract/money';
import { useExchangeRate } from './search/useExchangeRate';
import { useWords } from './useWords';

export function usePriceWithFrancs() {
  const { language } = useWords();
  const { cdfPerUsd } = useExchangeRate();
  return (minor: number, currency: Currency) => priceWithFrancs(minor, currency, cdfPerUsd, language);
}
