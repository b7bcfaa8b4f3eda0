import { PATHS_IN_SCOPE, PRICE_PATHS, SEARCH_PATHS } from './listings/hiding';
import type { StalePath } from './stalePaths';

/** Readers who cannot be listed. Their apps are not told, but the reply cache and the writer's own app follow these paths. */
export const ANYONE = 'anyone';
export const MODERATORS = 'moderators';

/** The paths that have gone stale, by audience: a user's id, `MODERATORS` or `ANYONE`. */
export type Staleness = Record<string, readonly StalePath[]>;

interface OfUser {
  userId: string;
}
interface OfShop {
  id: string;
  ownerId: string;
}
interface OfListing {
  id: string;
  shop: OfShop;
}
interface OfDeal {
  sellerId: string;
  buyerId: string;
}
interface OfInvoice {
  sellerId: string;
  /** Null for a customer who has no account. */
  buyerId: string | null;
}

// The reply cache holds SEARCH_PATHS, so name them for ANYONE only when a card, or which cards are found, may have changed.
const CARDS = [...PATHS_IN_SCOPE.browse, '/me/favourites', '/me/saved', '/cart'] as const;
/** Where a shop's profile shows, outside its own page. */
const SHOP_PROFILES = ['/listings', '/me/listings', '/me/follows', '/search/shops', '/moderation'] as const;
const WHOLE_CATALOGUE = [...SEARCH_PATHS, ...PRICE_PATHS, ...PATHS_IN_SCOPE.lookup];
const INTEREST_SHOWN = ['/me/contacts', '/me/call-requests', '/me/visits'] as const;
const OWN_GOODS = [...INTEREST_SHOWN, '/me/listings', '/me/listing-defaults', '/me/stock', '/promotions'] as const;

/**
 * Each kind of change, and the API paths that it makes stale. The server announces a change once, and its reply cache, its other
 * processes and open apps follow. Totals of views and taps are not announced. server/checks/changes.test.ts finds what is missing.
 */
export const CHANGES = {
  profile: ({ userId }: OfUser) => ({
    [userId]: ['/me'],
    [ANYONE]: [...SHOP_PROFILES, '/shops', '/me/blocks', '/orders', '/service-requests', '/me/refused-buyers', '/me/call-requests'],
  }),
  accountDeleted: () => ({
    [ANYONE]: [...SHOP_PROFILES, '/shops', '/orders', '/service-requests', '/me/refused-buyers', '/me/business', '/me/call-requests'],
  }),
  secondFactor: ({ userId }: OfUser) => ({ [userId]: ['/me/second-factor', '/moderation'] }),
  notice: ({ userId }: OfUser) => ({ [userId]: ['/me/notices'] }),

  shopOpened: ({ ownerId }: OfShop) => ({
    [ownerId]: ['/me', '/invoices', '/payments', '/expenses', '/promotions'],
    [ANYONE]: ['/moderation', '/search/shops'],
  }),
  /** Its name or numbers. */
  shopDetails: ({ id: shopId, ownerId }: OfShop) => ({
    [ownerId]: [`/shops/${shopId}`],
    [ANYONE]: [...SHOP_PROFILES, `/shops/${shopId}`, '/me/blocks', '/cart', '/orders', '/service-requests'],
  }),
  /** It gained or lost its badge, or was suspended, reinstated or closed. */
  shopStanding: () => ({ [MODERATORS]: ['/moderation'], [ANYONE]: [...WHOLE_CATALOGUE, '/me/listings', '/orders', '/me/payouts'] }),

  /** It went away, or came back. */
  absence: ({ id: shopId, ownerId }: OfShop) => ({ [ownerId]: [`/shops/${shopId}`], [ANYONE]: [...WHOLE_CATALOGUE, ...SHOP_PROFILES] }),

  /** An autosave. The editor of another device is not told: it meets the newer version when it next saves. */
  workingCopy: ({ id, shop }: OfListing) => ({ [shop.ownerId]: ['/me/listings'], [ANYONE]: [`/listings/${id}`] }),
  /** What only its seller sees of a listing. */
  ownListing: ({ id, shop }: OfListing) => ({ [shop.ownerId]: [...OWN_GOODS, `/listings/${id}`] }),
  /** A published listing's stock, which cards do not show. */
  stock: ({ id }: OfListing) => ({ [ANYONE]: [`/listings/${id}`, '/cart', '/moderation/cases/:id'] }),
  /** A listing was published, sold, withdrawn or taken down, or came back. */
  publishedListing: ({ id, shop }: OfListing) => ({
    [ANYONE]: [...CARDS, `/listings/${id}`, `/shops/${shop.id}`, '/moderation'],
  }),
  /** The seller said that it is still available, which may change its rank in a search. */
  confirmation: ({ id, shop }: OfListing) => ({
    [shop.ownerId]: ['/me/listings'],
    [ANYONE]: ['/search', `/listings/${id}`, '/moderation/cases/:id'],
  }),
  promotion: ({ id: shopId, ownerId }: OfShop) => ({
    [ownerId]: [...OWN_GOODS, ...SEARCH_PATHS, '/me/business', '/listings', `/shops/${shopId}`],
    [ANYONE]: [...CARDS, '/listings', `/shops/${shopId}`, '/moderation/cases/:id'],
  }),
  exchangeRate: () => ({ [ANYONE]: ['/exchange-rate', '/search', ...PRICE_PATHS] }),
  searchIndex: () => ({ [ANYONE]: PATHS_IN_SCOPE.browse }),

  favourite: ({ userId }: OfUser) => ({ [userId]: ['/me/saved', '/me/favourites'] }),
  follow: ({ userId, shopId }: OfUser & { shopId: string }) => ({
    [userId]: ['/me/saved', '/me/follows', `/shops/${shopId}`],
    [ANYONE]: [...SHOP_PROFILES, `/shops/${shopId}`, '/me/business'],
  }),
  savedSearch: ({ userId }: OfUser) => ({ [userId]: ['/me/searches'] }),
  alertSettings: ({ userId }: OfUser) => ({ [userId]: ['/me/alerts'] }),
  block: ({ userId }: OfUser) => ({ [userId]: ['/me', ...WHOLE_CATALOGUE], [ANYONE]: ['/me/call-requests'] }),

  tap: ({ ownerId }: OfShop) => ({ [ownerId]: ['/me/contacts', '/me/visits'] }),
  callRequest: ({ ownerId }: OfShop) => ({ [ownerId]: ['/me/call-requests'] }),

  cart: ({ userId }: OfUser) => ({ [userId]: ['/cart'] }),
  order: ({ buyerId, sellerId }: OfDeal) => ({
    [buyerId]: ['/orders', '/invoices'],
    [sellerId]: ['/orders', '/invoices', '/me/business', '/me/stock', '/me/payouts'],
    [MODERATORS]: ['/moderation/ledger'],
    // A charge under way keeps stock from other carts.
    [ANYONE]: ['/cart', '/moderation/accounts'],
  }),
  review: ({ shopId }: { shopId: string }) => ({ [ANYONE]: [...SHOP_PROFILES, `/shops/${shopId}`] }),
  refusedBuyer: ({ buyerId, sellerId }: OfDeal) => ({ [sellerId]: ['/me/refused-buyers', '/me/call-requests'], [buyerId]: ['/cart'] }),

  service: ({ id: shopId, ownerId }: OfShop) => ({
    [ownerId]: ['/services', `/shops/${shopId}/services`],
    [ANYONE]: ['/services', `/shops/${shopId}/services`],
  }),
  serviceRequest: ({ buyerId, sellerId }: OfDeal) => ({
    [buyerId]: ['/service-requests', '/invoices'],
    [sellerId]: ['/service-requests', '/invoices', '/me/business'],
  }),
  /** An invoice was issued, or money was received. */
  books: ({ buyerId, sellerId }: OfInvoice) => ({
    [sellerId]: ['/invoices', '/payments', '/orders', '/service-requests', '/me/business'],
    ...(buyerId && { [buyerId]: ['/invoices', '/orders', '/service-requests'] }),
  }),
  expense: ({ userId }: OfUser) => ({ [userId]: ['/expenses', '/me/business'] }),

  /** One of this person's reports was filed, taken back or decided. While it is open, its listing is kept out of their lists. */
  report: ({ userId }: OfUser) => ({
    [userId]: ['/me/reports', ...PATHS_IN_SCOPE.browse],
    // A buyer's report holds back the seller's money.
    [ANYONE]: ['/orders', '/me/payouts'],
  }),
  /** A queue, a case or the log of decisions. */
  moderation: () => ({ [MODERATORS]: ['/moderation'] }),
  /** A decision about this person or their shop was made, answered or reversed. */
  decision: ({ userId }: OfUser) => ({ [userId]: ['/me', '/shops'], [ANYONE]: ['/me/reports'] }),
  /** This person has an open order or booking with a shop that was sanctioned or cleared, as its seller or its buyer. */
  warning: ({ userId }: OfUser) => ({ [userId]: ['/orders', '/shops'], [ANYONE]: ['/orders', '/shops/:id/warning'] }),
} satisfies Record<string, (subject: never) => Staleness>;
