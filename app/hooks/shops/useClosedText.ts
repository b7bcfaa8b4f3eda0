import type { Shop } from '@marketplace/contract/api/shops';
import { closedText } from '@marketplace/contract/shops/openingHours';
import { useNow } from '../useNow';
import { useWords } from '../useWords';

/** When a shop that is closed opens next, following the clock. */
export function useClosedText(shop: Shop | undefined): string | undefined {
  const { language } = useWords();
  const now = useNow();
  return shop && closedText(shop, now, language);
}
