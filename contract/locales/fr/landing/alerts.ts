import type { alerts as english } from '../../en/landing/alerts';
import type { Translation } from '../../types';

export const alerts: Translation<typeof english> = {
  title: 'Alertes',
  save: 'M’alerter',
  isOn: 'Alerte activée',
  saved: 'Recherche enregistrée. Nous vous préviendrons des nouveautés.',
  removed: 'Recherche retirée',
  everything: 'Tous les articles',
  notice: {
    search_one: 'Nouvel article pour «\u00A0{{name}}\u00A0»',
    search_other: '{{count}} nouveaux articles pour «\u00A0{{name}}\u00A0»',
    shop_one: '{{name}} a un nouvel article',
    shop_other: '{{name}} a {{count}} nouveaux articles',
    price_one: 'Un de vos favoris a baissé de prix',
    price_other: '{{count}} de vos favoris ont baissé de prix',
  },
};
