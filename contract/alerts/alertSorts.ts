/** New matches of a saved search, a favourite's lower price, and a followed shop's new goods. */
export const ALERT_SORTS = ['searches', 'prices', 'shops'] as const;
export type AlertSort = (typeof ALERT_SORTS)[number];
