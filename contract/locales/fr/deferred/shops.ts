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
  reach: {
    question: 'Comment peut-on vous joindre\u00A0?',
    consent:
      'La plupart des acheteurs appellent ou écrivent avant d’acheter. Si vous l’acceptez, toute personne qui ouvre vos annonces peut voir le {{phone}}.',
    both: 'Appels et WhatsApp',
    callPhone: 'Appels seulement',
    whatsappPhone: 'WhatsApp seulement',
    neither: 'Aucun, commandes par le panier',
  },
  reminder: { title: 'Personne ne peut vous appeler ni vous écrire', add: 'Ajouter un numéro' },
  address: {
    label: 'Adresse web de la boutique',
    canChange: 'Vous pouvez la changer une fois. L’ancienne mènera toujours ici.',
    isFinal: 'Cette adresse est à vous pour de bon.',
  },
  profile: 'Ce que lisent les acheteurs',
  description: 'Description',
  descriptionHint: 'Ce que vous vendez, et comment vous livrez.',
  stall: 'Marché ou étal',
  stallHint: 'Par exemple\u00A0: marché Gambela, allée 4.',
  hours: {
    show: 'Afficher mes horaires',
    hint: 'En dehors, les acheteurs sont orientés vers WhatsApp.',
    days: 'Jours d’ouverture',
    opens: 'Ouverture',
    closes: 'Fermeture',
    overnight: 'Vous fermez le lendemain.',
  },
};
