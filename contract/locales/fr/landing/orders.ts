import type { orders as english } from '../../en/landing/orders';
import type { Translation } from '../../types';

export const orders: Translation<typeof english> = {
  cart: {
    add: 'Ajouter au panier',
    added: 'Ajouté au panier',
    view: 'Voir le panier',
    pickSize: 'Choisissez une taille',
  },
  title: 'Commandes',
  sides: { seller: 'Ventes' },
  refundDue: 'Remboursement dû',
  reviews: {
    title: 'Avis',
    more: 'Plus d’avis',
    stars_one: '{{count}} étoile',
    stars_other: '{{count}} étoiles',
    formerBuyer: 'Un acheteur',
  },
  notice: {
    placed: 'Nouvelle commande {{number}}.',
    confirmed: 'La commande {{number}} est confirmée.',
    shipped: 'La commande {{number}} a été expédiée.',
    shipped_collection: 'La commande {{number}} est prête à retirer.',
    delivered: 'La commande {{number}} a été livrée. Confirmez sa réception.',
    delivered_collection: 'La commande {{number}} a été retirée. Confirmez sa réception.',
    received: 'L’acheteur a reçu la commande {{number}}.',
    cancelled: 'La commande {{number}} a été annulée.',
    unconfirmed: 'La commande {{number}} a été annulée, faute de confirmation à temps.',
    unpaid: 'La commande {{number}} a été annulée, faute de paiement à temps.',
    paid: 'La commande {{number}} est payée.',
    unanswered: 'Le paiement de la commande {{number}} n’est pas encore confirmé.',
    failed: 'Le paiement de la commande {{number}} a échoué.',
    shopClosed: 'Le vendeur de la commande {{number}} a supprimé son compte. Confirmez la réception, ou annulez-la.',
    notDelivered: 'La commande {{number}}, non livrée, a été annulée.',
    notDelivered_collection: 'La commande {{number}}, non retirée, a été annulée.',
    receiptAssumed: 'La commande {{number}} est considérée comme reçue.',
    cash: 'La commande {{number}} sera payée en espèces.',
    sent: 'De l’argent vous a été envoyé pour la commande {{number}}.',
    missing: 'Le remboursement de la commande {{number}} n’est pas arrivé.',
    refund: 'Un remboursement est dû pour la commande {{number}}.',
  },
};
