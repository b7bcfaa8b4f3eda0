import type { ledgerFile as english } from '../../en/server/ledgerFile';
import type { Translation } from '../../types';

export const ledgerFile: Translation<typeof english> = {
  column: {
    collectedAt: 'Encaissé le (UTC)',
    operator: 'Opérateur',
    id: 'Paiement',
    receipt: 'Reçu de l’opérateur',
    order: 'Commande',
    shop: 'Boutique',
    buyer: 'Acheteur',
    amount: 'Montant',
    currency: 'Devise',
    payee: 'Bénéficiaire',
    phone: 'Numéro',
    state: 'État',
    sentAt: 'Envoyé le (UTC)',
    reference: 'Référence du transfert',
    recordedBy: 'Enregistré par',
    voided: 'Références annulées',
  },
  payee: { seller: 'Vendeur', buyer: 'Acheteur' },
  state: { held: 'En attente', disputed: 'En litige', due: 'À envoyer', sent: 'Envoyé', missing: 'Non reçu', received: 'Reçu' },
};
