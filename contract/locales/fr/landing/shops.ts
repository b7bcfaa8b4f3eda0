import type { shops as english } from '../../en/landing/shops';
import type { Translation } from '../../types';

export const shops: Translation<typeof english> = {
  edit: 'Nom et numéros de la boutique',

  page: {
    title: 'Boutique',
    blocked: 'Vous avez bloqué ce vendeur',
    blockedHint: 'Débloquez-le pour revoir ses annonces.',
    mine: 'Ma page boutique',
    sample: 'Boutique d’exemple',
    joined: 'Membre depuis {{date}}',
    followers_one: '{{count}} abonné',
    followers_other: '{{count}} abonnés',
    reviews_one: '{{count}} avis',
    reviews_other: '{{count}} avis',
    rating: 'Note de {{average}} sur 5, {{reviews}}',
    noReviews: 'Pas encore d’avis',
    follow: 'Suivre',
    following: 'Suivie',
    listings: 'Annonces',
  },
};
