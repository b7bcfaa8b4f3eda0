import type { PriceGuide } from '@marketplace/contract/api/prices';
import { SMALLEST_MINOR, type Currency } from '@marketplace/contract/money';
import type { Db } from '../db/database';
import { readSetting } from '../db/storedSettings';
import { findComparables, type Goods } from './comparables';

const FEWEST_LISTINGS = 5;
const FEWEST_SHOPS = 3;

interface Asked {
  shopId: string;
  minor: number;
}

/** Each shop has one vote, shared among its listings, so that no shop sets the usual price by posting more. */
function quantiles(asked: Asked[], shares: number[]): number[] {
  const perShop = new Map<string, number>();
  for (const { shopId } of asked) perShop.set(shopId, (perShop.get(shopId) ?? 0) + 1);
  let votes = 0;
  const rising = asked
    .toSorted((a, b) => a.minor - b.minor)
    .map(({ shopId, minor }) => ({ minor, reached: (votes += 1 / (perShop.get(shopId) ?? 1)) / perShop.size }));
  return shares.map(share => rising.find(({ reached }) => reached >= share - Number.EPSILON * asked.length)?.minor ?? 0);
}

/** What goods like these usually cost. Until a moderator has set a rate, only prices in the same currency are compared. */
export async function priceGuideFor(db: Db, goods: Goods & { currency: Currency }, exceptId?: string): Promise<PriceGuide> {
  const { currency } = goods;
  const [{ cards, query }, cdfPerUsd] = await Promise.all([findComparables(db, goods, exceptId), readSetting(db, 'cdfPerUsd')]);
  const rate = cdfPerUsd && (currency === 'CDF' ? cdfPerUsd : 1 / cdfPerUsd);
  const step = SMALLEST_MINOR[currency];
  const asked = cards.flatMap<Asked>(({ shopId, priceMinor, currency: theirs }) => {
    if (theirs === currency) return { shopId, minor: priceMinor };
    return rate ? { shopId, minor: Math.max(1, Math.round((priceMinor * rate) / step)) * step } : [];
  });

  const count = asked.length;
  if (count < FEWEST_LISTINGS || new Set(asked.map(({ shopId }) => shopId)).size < FEWEST_SHOPS) return { count };
  const [lowMinor, typicalMinor, highMinor] = quantiles(asked, [0.25, 0.5, 0.75]);
  return { count, lowMinor, typicalMinor, highMinor, currency, query };
}
