/** No vowels, so that a reference never spells a word, and none of 0, 1 and L, which are misread. */
export const REFERENCE_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';
export const REFERENCE_LENGTH = 8;

// Not \b, which would miss one in WhatsApp's _italics_.
const REFERENCE = new RegExp(`(?:^|[^a-z\\d])([${REFERENCE_ALPHABET}]{${REFERENCE_LENGTH}})(?![a-z\\d])`, 'i');

/** The reference in a query, a pasted link or a quoted message. */
export const findReference = (text: string): string | undefined => REFERENCE.exec(text)?.[1]?.toUpperCase();

export const listingPath = (ref: string): string => `/item/${ref}`;
export const comparablesPath = (ref: string): string => `${listingPath(ref)}/prices`;
export const shopPath = (shopId: string): string => `/shop/${shopId}`;
export const statusPicturePath = (ref: string, language: string): string => `${listingPath(ref)}/status.jpg?language=${language}`;
export const posterPath = (shopId: string, language: string): string => `${shopPath(shopId)}/poster.jpg?language=${language}`;
/** The address to pass on and print. */
export const ownShopPath = ({ id, handle }: { id: string; handle: string | null }): string => (handle ? `/s/${handle}` : shopPath(id));
export const categoryPath = (category: string): string => `/browse/${category}`;

const LINK_THEN_TEXT = /^(\/?(?:item|shop|browse)\/[a-z\d]+(?:\/[a-z]+)?)\/?[^a-z\d/?#][^?#]*/i;
// A handle has hyphens, and may be typed with accents. %C3 starts an escaped one.
const HANDLE_THEN_TEXT = /^(\/?s\/(?:[a-z\dà-ÿ-]|%C3%[\dA-F]{2})+)\/?(?!%C3%[\dA-F]{2})[^a-z\dà-ÿ/?#-][^?#]*/i;
const PICTURE = /^[^?#]*\/[a-z]+\.jpg(?:\?|$)/;

/** A shared link's path without what followed it in the message: a full stop, a bracket, an emoji, or the next sentence. */
export const withoutTrailingText = (path: string): string =>
  PICTURE.test(path) ? path : path.replace(LINK_THEN_TEXT, '$1').replace(HANDLE_THEN_TEXT, '$1');

export const PHOTO_SIZES = ['thumb', 'medium', 'full', 'share'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
export const photoPath = (key: string, size: PhotoSize): string => `/media/${key}/${size}`;
