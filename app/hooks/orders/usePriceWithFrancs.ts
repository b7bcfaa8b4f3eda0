import { priceText, type Currency } from '@marketplace/contract/money';
import { useFrancs } from '../useFrancs';
import { useWords } from '../useWords';

/** "$10 (≈ 28,000 FC)", for an amount within a line of text. */
export function usePriceWithFrancs() {
  const { language } = useWords();
  const francsOf = useFrancs();
  return (minor: number, currency: Currency) => {
    const francs = francsOf(minor, currency);
    return priceText(minor, currency, language) + (francs ? ` (${francs})` : '');
  };
}
