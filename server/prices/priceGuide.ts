import type { PriceGuide } from '@marketplace/contract/api/prices';
import { inOtherCurrency, type Currency } from '@marketplace/contract/money';
import type { Db } from '../db/database';
import { readSetting } from '../db/storedSettings';
import { findComparables, type Goods } from './comparables';

const FEWEST_LISTINGS = 5;
const FEWEST_SHOPS = 3;

interface Asked {
  shopId: string;
  minor: number;
}

/** Of prices in rising order. Each shop has one vote, shared among its listings, so that no shop sets the usual price by posting more. */
function quantiles(asked: Asked[], shares: number[]): number[] {
  const perShop = new Map<string, number>();
  for (const { shopId } of asked) perShop.set(shopId, (perShop.get(shopId) ?? 0) + 1);
  let votes = 0;
  const rising = asked.map(({ shopId, minor }) => ({ minor, reached: (votes += 1 / (perShop.get(shopId) ?? 1)) / perShop.size }));
  return shares.map(share => rising.find(({ reached }) => reached >= share - Number.EPSILON * asked.length)?.minor ?? 0);
}

type PricedGoods = Goods & { currency: Currency };

/** A converted price is only ever approximate, and would look exact with all its figures. */
const CONVERTED_FIGURES = 3;

/** Comparable listings, cheapest first, each with its price in the goods' currency. Until a moderator has set a rate, only those in that currency. */
export async function pricedComparables(db: Db, goods: PricedGoods, exceptId?: string, viewerId?: string | null) {
  const { currency } = goods;
  const [cards, cdfPerUsd] = await Promise.all([findComparables(db, goods, exceptId, viewerId), readSetting(db, 'cdfPerUsd')]);
  const priced = cards.flatMap(card => {
    const { shopId, priceMinor } = card;
    if (card.currency === currency) return { card, shopId, minor: priceMinor };
    return cdfPerUsd
      ? { card, shopId, minor: Number(inOtherCurrency(priceMinor, card.currency, cdfPerUsd).toPrecision(CONVERTED_FIGURES)) }
      : [];
  });
  return priced.sort((a, b) => a.minor - b.minor);
}

/** What goods like these usually cost. */
export async function priceGuideFor(db: Db, goods: PricedGoods, exceptId?: string): Promise<PriceGuide> {
  const asked = await pricedComparables(db, goods, exceptId);
  const count = asked.length;
  if (count < FEWEST_LISTINGS || new Set(asked.map(({ shopId }) => shopId)).size < FEWEST_SHOPS) return { count };
  const [lowMinor, typicalMinor, highMinor] = quantiles(asked, [0.25, 0.5, 0.75]);
  return { count, lowMinor, typicalMinor, highMinor, currency: goods.currency };
}
