import type { prices as english } from '../../en/deferred/prices';
import type { Translation } from '../../types';

export const prices: Translation<typeof english> = {
  basis: 'D’après {{count}} articles comparables.',
  explained:
    'Le prix du milieu est de {{typical}}. La fourchette écarte les prix les plus bas et les plus hauts, et chaque boutique compte autant. Ce sont des prix demandés.',
  yoursIs: {
    below: 'Votre prix est très en dessous\u00A0: les acheteurs verront une mise en garde. Vérifiez le montant et la devise.',
    above: 'Votre prix est très au-dessus. Vérifiez le montant et la devise.',
  },
};
