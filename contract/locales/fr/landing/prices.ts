import type { prices as english } from '../../en/landing/prices';
import type { Translation } from '../../types';

export const prices: Translation<typeof english> = {
  usual: 'Prix habituel\u00A0: {{range}}',
  compare: 'Voir {{count}} articles comparables',
  comparables: 'Articles comparables',
  unusuallyLow: 'Prix anormalement bas',
  caution: 'Les arnaques affichent souvent un prix aussi bas. Voyez et essayez l’article avant tout paiement.',
};
