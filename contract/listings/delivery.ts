import type { Language } from '../language';
import { priceWithFrancs, type Currency } from '../money';
import { translatorFor } from '../translator';

/** `unstated` until the seller chooses, so that nothing is promised in their name. */
export const DELIVERY_MODES = ['free', 'paid', 'collection', 'unstated'] as const;
export type DeliveryMode = (typeof DELIVERY_MODES)[number];

interface Delivery {
  deliveryMode: DeliveryMode;
  deliveryFeeMinor: number;
  currency: Currency;
}

export const deliveryText = ({ deliveryMode, deliveryFeeMinor, currency }: Delivery, language: Language, cdfPerUsd?: number): string =>
  translatorFor(language)(`listings.delivery.${deliveryMode}`, { fee: priceWithFrancs(deliveryFeeMinor, currency, cdfPerUsd, language) });

/** For lines that make one order. One that is collected changes nothing for those that are delivered. */
export function orderDeliveryMode(lines: { deliveryMode: DeliveryMode | null }[], deliveryFeeMinor: number): DeliveryMode {
  if (deliveryFeeMinor > 0) return 'paid';
  if (lines.length === 0 || lines.some(line => line.deliveryMode === 'unstated')) return 'unstated';
  return isCollected({ lines }) ? 'collection' : 'free';
}

/** An order, or a cart's group, of which nothing is delivered. */
export const isCollected = ({ lines }: { lines: { deliveryMode: DeliveryMode | null }[] }): boolean =>
  lines.length > 0 && lines.every(line => line.deliveryMode === 'collection');
