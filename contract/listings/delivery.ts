/** `unstated` until the seller chooses, so that nothing is promised in their name. */
export const DELIVERY_MODES = ['free', 'paid', 'collection', 'unstated'] as const;
export type DeliveryMode = (typeof DELIVERY_MODES)[number];
