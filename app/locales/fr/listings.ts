import { PAGE_WORDS } from '@marketplace/contract/site/pageWords';
import type { listings as english } from '../en/listings';
import type { Translation } from '../translation';

const shared = PAGE_WORDS.fr;

export const listings: Translation<typeof english> = {
  share: 'Partager',
  sold: shared.sold,
  verified: shared.verified,
  was: 'au lieu de {{price}}',
  timeLeft: 'Encore {{span}}',
  endsOn: 'Jusqu’au {{date}}',
  favouriteNamed: 'Favori : {{title}}',
  photo: 'Photo {{number}} sur {{total}}',
  enlarge: 'Agrandir la photo {{number}} sur {{total}}',
  previous: 'Photo précédente',
  next: 'Photo suivante',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  negotiable: shared.negotiable,
  size: 'Taille',
  freeDelivery: shared.freeDelivery,
  paidDelivery: shared.paidDelivery,
  inStock_one: '{{count}} disponible',
  inStock_other: '{{count}} disponibles',
  description: shared.description,
  details: shared.details,
  reference: shared.reference,
  views: 'Vues',
  posted: 'Publié {{age}}',
  moreFromShop: 'Dans la même boutique',
  similar: 'Articles similaires',
  soldHint: 'Cet article a été vendu.',
  notPublic: 'Cette annonce n’est pas publiée : personne d’autre ne la voit.',
  gone: 'Cet article n’est plus disponible',
  goneHint: 'Il a peut-être été retiré, ou le lien est incorrect.',
};
