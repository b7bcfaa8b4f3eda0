import type { alerts as english } from '../../en/deferred/alerts';
import type { Translation } from '../../types';

export const alerts: Translation<typeof english> = {
  tellMe: 'M’alerter pour',
  sort: {
    searches: 'Les nouveautés de mes recherches',
    prices: 'Les baisses de prix de mes favoris',
    shops: 'Les nouveautés des boutiques suivies',
  },
  searches: 'Recherches enregistrées',
  none: 'Aucune recherche enregistrée',
  noneHint: 'Faites une recherche, puis touchez «\u00A0M’alerter\u00A0», même si elle ne donne rien.',
};
