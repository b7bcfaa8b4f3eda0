import type { transfers as english } from '../../en/deferred/transfers';
import type { Translation } from '../../types';

export const transfers: Translation<typeof english> = {
  to: { buyer: 'Remboursement', seller: 'Votre versement' },
  state: { held: 'En attente', disputed: 'En litige', due: 'À envoyer', sent: 'Envoyé', missing: 'Non reçu', received: 'Reçu' },
  move: { sent: 'Noter le remboursement', due: 'Annuler l’envoi', received: 'Je l’ai reçu', missing: 'Rien reçu' },
  bySite: {
    held: 'Le site garde cette somme jusqu’à ce que l’acheteur confirme la réception, ou {{days}} jours après la livraison, sauf vérification.',
    due: 'Le site enverra cette somme au {{number}}.',
    sent: 'Le site a envoyé cette somme au {{number}}. Vérifiez votre solde.',
    missing: 'L’équipe du site va vérifier ce transfert.',
  },
  siteRefunds: 'Le site rembourse l’acheteur. Vous n’avez rien à envoyer.',
  bySeller: {
    buyer: {
      due: '{{name}} vous doit {{amount}}. Contactez la boutique pour être remboursé, et signalez-la si elle ne paie pas.',
      sent: '{{name}} dit vous avoir remboursé.',
      missing: 'Nous avons prévenu {{name}}. Signalez la boutique si elle ne paie pas.',
    },
    seller: {
      due: 'Vous devez {{amount}} à {{name}}. Appelez pour rendre cette somme.',
      sent: 'Nous avons demandé à {{name}} de confirmer.',
      missing: '{{name}} dit n’avoir rien reçu. Appelez, puis notez de nouveau le remboursement.',
    },
  },
  recordsOnly: 'Envoyez d’abord l’argent\u00A0: ceci ne fait que le noter.',
  reference: 'Référence du transfert',
  referenceHint: 'Comme dans la confirmation de l’opérateur.',
  collected: 'Encaissé',

  payouts: 'Versements',
  payoutsHint:
    'Les paiements mobile money arrivent d’abord au site. Il les envoie au {{number}} quand l’acheteur confirme la réception, ou {{days}} jours après la livraison.',
  noPayouts: 'Aucun versement',
  dueToYou: 'À vous envoyer',

  dueToSellers: 'Dû aux vendeurs',
  dueToBuyers: 'Dû aux acheteurs',
  export: 'Exporter en CSV',
  fileName: 'registre',
  noEntries: 'Rien ici',
  noEntriesHint: 'Chaque paiement mobile money est dans une de ces listes.',
  payee: { seller: 'Au vendeur\u00A0: {{name}}', buyer: 'À l’acheteur\u00A0: {{name}}' },
  shopSuspended: 'Cette boutique est suspendue.',
  viewShop: 'Voir la boutique',
  record: 'Noter le transfert',
  recordedBy: 'Noté par {{name}}',
  voided: 'Annulé\u00A0: {{references}}',
  undo: 'Annuler le transfert',
  undoQuestion: 'Annuler ce transfert\u00A0?',
  undoHint: 'La somme ne sera plus notée comme envoyée. Ne le faites que si le bénéficiaire ne l’a pas reçue.',
  refund: 'Rembourser l’acheteur',
  refundHint: 'La commande {{number}} sera annulée définitivement, et son paiement sera dû à l’acheteur.',
};
