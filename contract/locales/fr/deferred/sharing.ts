import type { sharing as english } from '../../en/deferred/sharing';
import type { Translation } from '../../types';

export const sharing: Translation<typeof english> = {
  short: 'Statut',
  hint: 'Chaque article coché devient une image comme celle-ci, avec son prix et votre adresse.',
  preview: 'Aperçu d’une image de statut',
  empty: 'Vos annonces s’affichent ici une fois en ligne.',
  chooseLatest_one: 'Cocher le dernier',
  chooseLatest_other: 'Cocher les {{count}} derniers',
  clear: 'Tout décocher',
  chooseFirst: 'Cochez les articles à partager',
  full: 'Jusqu’à {{max}} images à la fois.',
  send: {
    share_one: 'Partager {{count}} image',
    share_other: 'Partager {{count}} images',
    save_one: 'Enregistrer {{count}} image',
    save_other: 'Enregistrer {{count}} images',
  },
  saved_one: 'Image enregistrée dans vos téléchargements',
  saved_other: '{{count}} images enregistrées dans vos téléchargements',
  afterwards_one: 'Encore {{count}} ensuite.',
  afterwards_other: 'Encore {{count}} ensuite.',
  gone_one: '{{count}} article n’est pas en ligne et reste de côté.',
  gone_other: '{{count}} articles ne sont pas en ligne et restent de côté.',
  captionCopied: 'Le lien sera copié\u00A0: collez-le en légende.',
  poster: {
    title: 'Affiche de la boutique',
    hint: 'Imprimez-la en A4 et placez-la sur votre étal. Son code ouvre votre boutique.',
    needsShop: 'Il faut une boutique ouverte pour avoir une affiche',
    send: { share: 'Partager ou imprimer', save: 'Enregistrer pour imprimer' },
  },
};
