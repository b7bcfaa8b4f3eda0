import type { selling as english } from '../../en/landing/selling';
import type { Translation } from '../../types';

export const selling: Translation<typeof english> = {
  title: 'Vendre un article',
  intro: {
    headline: 'Vendez en moins d’une minute',
    hint: 'Une photo, un titre, un prix. Les acheteurs près de chez vous appellent ou écrivent sur WhatsApp. C’est gratuit.',
    start: 'Commencer à vendre',
  },
  editTitle: 'Modifier l’annonce',
  effect: {
    removed: 'Un modérateur a retiré cette annonce. Elle ne peut plus être publiée.',
  },
  amount: {
    setAside: { CDF: 'C’était {{amount}}. Saisissez-le en francs.', USD: 'C’était {{amount}}. Saisissez-le en dollars.' },
    otherSign: { CDF: 'Saisissez ce montant en francs : {{amount}}.', USD: 'Saisissez ce montant en dollars : {{amount}}.' },
  },
  mine: {
    title: 'Mes annonces',
  },

  copyOf: 'Copie de',
};
