import { priceText, type Currency } from '@marketplace/contract/money';
import { useWords } from '../../hooks/useWords';
import { AppText } from '../ui/AppText';

/** A price and, if there is one, the price that replaces it. */
export function PriceChange({ from, to, currency }: { from: number; to?: number; currency: Currency }) {
  const { language } = useWords();
  return (
    <AppText colour="muted">
      {priceText(from, currency, language)}
      {to !== undefined && <AppText variant="strong">{` → ${priceText(to, currency, language)}`}</AppText>}
    </AppText>
  );
}
