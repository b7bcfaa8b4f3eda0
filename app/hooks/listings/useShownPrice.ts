import { serverNow } from '@marketplace/contract/clock';
import { discountBadge, priceNow, type Offer } from '@marketplace/contract/listings/pricing';
import { convertedText, priceText, type Currency } from '@marketplace/contract/money';
import { useEffect } from 'react';
import { spanText } from '../../utils/time';
import { useExchangeRate } from '../search/useExchangeRate';
import { useServerTime } from '../useNow';
import { useWords } from '../useWords';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

export interface ShownPrice {
  minor: number;
  text: string;
  /** In the other currency, once there is a rate. */
  converted?: string;
  discount?: { oldText: string; badge: string; endsAt: number | null; timeLeft?: string };
}

/** The price as text. It updates when a discount ends, even on a cached card or offline. */
export function useShownPrice(offer: Offer & { currency: Currency }): ShownPrice {
  const { t, language } = useWords();
  const { cdfPerUsd } = useExchangeRate();
  const [now, renew] = useServerTime();
  const { priceMinor, discount } = priceNow(offer, now);
  const endsAt = discount?.endsAt;

  useEffect(() => {
    if (!endsAt) return;
    // When FlashList reuses this component for another card, `now` may be old. The timer then fires at once.
    const timer = setTimeout(renew, Math.min(now + MINUTE, endsAt) - serverNow());
    return () => clearTimeout(timer);
  }, [endsAt, now, renew]);

  const { currency } = offer;
  return {
    minor: priceMinor,
    text: priceText(priceMinor, currency, language),
    converted: cdfPerUsd ? convertedText(priceMinor, currency, cdfPerUsd, language) : undefined,
    discount: discount
      ? {
          oldText: priceText(discount.oldPriceMinor, currency, language),
          badge: discountBadge(discount.percent),
          endsAt: discount.endsAt,
          timeLeft: endsAt && endsAt - now < DAY ? t('listings.timeLeft', { span: spanText(endsAt - now) }) : undefined,
        }
      : undefined,
  };
}
