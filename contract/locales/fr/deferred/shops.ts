import type { shops as english } from '../../en/deferred/shops';
import type { Translation } from '../../types';

export const shops: Translation<typeof english> = {
  open: 'Ouvrir ma boutique',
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
};
