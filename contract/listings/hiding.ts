import type { StalePath } from '../stalePaths';

/** `browse` is the feed, search and the like. `lookup` is a link, a shop's page, favourites or the cart, where a reported listing stays. */
export type Scope = 'browse' | 'lookup';

/** The lists that all guests share. The server caches them, and people scroll far down them. */
export const SEARCH_PATHS = ['/feed', '/deals', '/search', '/suggestions/search'] as const;

/** The usual price, and the listings that set it. */
export const PRICE_PATHS = ['/listings/:id/price-guide', '/listings/:id/comparables', '/suggestions/price'] as const;

export const PATHS_IN_SCOPE: Record<Scope, readonly StalePath[]> = {
  browse: [...SEARCH_PATHS, ...PRICE_PATHS, '/listings/:id/similar'],
  lookup: ['/listings', '/shops', '/services', '/me/favourites', '/me/follows', '/me/saved', '/cart'],
};

/** The ids of the shops and listings that are kept from one person. Reporting a shop hides nothing. */
export const hiddenIdsOf = (blockedIds: string[], openReports: { targetId: string; shopId: string | null }[], scope: Scope): string[] => [
  ...blockedIds,
  ...openReports.flatMap(({ targetId, shopId }) => (scope === 'browse' && targetId !== shopId ? targetId : [])),
];

/** For lists that are already in memory, of listings, services or shops. Its SQL twin is the server's `visibleTo`. */
export const isHidden = (hiddenIds: readonly string[], { id = '', shopId = id }: { id?: string; shopId?: string }): boolean =>
  hiddenIds.includes(id) || hiddenIds.includes(shopId);
