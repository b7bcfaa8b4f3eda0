import { PAGE_WORDS } from '@marketplace/contract/site/pageWords';
import type { shops as english } from '../en/shops';
import type { Translation } from '../translation';

const shared = PAGE_WORDS.fr;

export const shops: Translation<typeof english> = {
  open: 'Ouvrir ma boutique',
  edit: 'Nom et numéros de la boutique',
  headline: 'Ouvrez votre boutique',
  intro: 'C’est gratuit et cela prend une minute. Publiez ensuite votre premier article.',
  name: 'Nom de la boutique',
  renameLosesBadge: 'Un nouveau nom retire le badge vérifié jusqu’au contrôle d’un modérateur.',
  numbers: 'Comment vous joindre',
  numbersIntro: 'Un numéro activé est public\u00A0: toute personne qui ouvre votre boutique ou vos annonces peut le voir.',
  show: { callPhone: 'On peut m’appeler', whatsappPhone: 'On peut m’écrire sur WhatsApp' },
  number: { callPhone: 'Numéro pour les appels', whatsappPhone: 'Numéro WhatsApp' },
  willSee: 'Les acheteurs verront ce numéro.',
  willConfirm: 'Les acheteurs verront ce numéro. Nous le confirmerons par SMS.',
  noNumbers: 'Sans numéro, les acheteurs ne pourront que commander par le panier.',
  confirm: 'Confirmer le numéro',
  opened: 'Votre boutique est ouverte',

  page: {
    title: 'Boutique',
    blocked: 'Vous avez bloqué ce vendeur',
    blockedHint: 'Débloquez-le pour revoir ses annonces.',
    mine: 'Ma page boutique',
    sample: shared.sample,
    joined: shared.joined,
    followers_one: shared.followers.one,
    followers_other: shared.followers.other,
    reviews_one: '{{count}} avis',
    reviews_other: '{{count}} avis',
    rating: 'Note de {{average}} sur 5, {{reviews}}',
    noReviews: 'Pas encore d’avis',
    follow: 'Suivre',
    following: 'Suivie',
    listings: shared.listings,
  },
};
