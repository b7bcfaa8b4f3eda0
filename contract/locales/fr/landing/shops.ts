import type { shops as english } from '../../en/landing/shops';
import type { Translation } from '../../types';

export const shops: Translation<typeof english> = {
  edit: 'Infos et numéros de la boutique',
  closed: { today: 'Fermé · ouvre à {{time}}', tomorrow: 'Fermé · ouvre demain à {{time}}', later: 'Fermé · ouvre {{day}} à {{time}}' },

  page: {
    title: 'Boutique',
    blocked: 'Vous avez bloqué ce vendeur',
    blockedHint: 'Débloquez-le pour revoir ses annonces.',
    hidden: 'Annonces masquées',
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
    about: 'Infos',
    hours: '{{hours}} (heure locale, {{city}})',
    active: {
      day: 'Actif ces dernières 24 heures',
      week: 'Actif ces 7 derniers jours',
      month: 'Actif ce dernier mois',
      earlier: 'Inactif depuis plus d’un mois',
    },
    badge: 'Le badge signifie qu’un modérateur a contrôlé le nom de cette boutique. Il ne garantit pas ses articles.',
    search: 'Chercher dans la boutique',
    all: 'Tout',
    showAll: 'Voir toutes les annonces',
  },
};
