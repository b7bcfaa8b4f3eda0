import type { Reply } from '../api/index';
import { placeText } from '../cities';
import type { TFunction } from 'i18next';

/** Stands above the cards that are only close to the search, and says what was left out of it. */
export function closestHeading(t: TFunction, { ignoredWords = [], widenedFrom }: Partial<Reply<'GET /search'>> = {}) {
  const hints = [
    ignoredWords.length > 0 && t('search.closest.without', { words: ignoredWords.join(' ') }),
    widenedFrom && t('search.closest.around', { place: placeText(widenedFrom.city, widenedFrom.commune) }),
  ];
  return { id: 'closest', heading: t('search.closest.title'), hint: hints.filter(Boolean).join(' ') || undefined };
}
