/** No vowels, so that a reference never spells a word, and none of 0, 1 and L, which are misread. */
export const REFERENCE_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';
export const REFERENCE_LENGTH = 8;

const REFERENCE = new RegExp(`\\b[${REFERENCE_ALPHABET}]{${REFERENCE_LENGTH}}\\b`, 'i');

/** The reference in a query, a pasted link or a quoted message. */
export const findReference = (text: string): string | undefined => REFERENCE.exec(text)?.[0].toUpperCase();

export const itemPath = (ref: string): string => `/item/${ref}`;
export const shopPath = (shopId: string): string => `/shop/${shopId}`;
export const categoryPath = (category: string): string => `/browse/${category}`;

export const PHOTO_SIZES = ['thumb', 'medium', 'full', 'share'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
export const photoPath = (key: string, size: PhotoSize): string => `/media/${key}/${size}`;
