import type { reports as english } from '../../en/deferred/reports';
import type { Translation } from '../../types';

export const reports: Translation<typeof english> = {
  none: 'Aucun signalement',
  noneHint: 'Si une annonce vous paraît suspecte, touchez Signaler, ou appuyez longuement sur sa photo.',
  waiting: 'En attente de la modération',
  reversed: 'Décision annulée',
  blockedSellers: 'Vendeurs bloqués',
  blockedOn: 'Bloqué le {{date}}',
  noBlocks: 'Aucun vendeur bloqué',
  noBlocksHint: 'Bloquez un vendeur depuis sa boutique pour masquer toutes ses annonces. Il n’en est pas informé.',

  scamAdvice:
    'N’envoyez pas d’argent et ne donnez jamais votre code PIN. Si vous avez payé, appelez tout de suite votre opérateur mobile money.',
  hidden: 'Masquées',
  hiddenBySuspension: 'Masquée : boutique suspendue',
  noDecisions: 'Aucune décision',
  noDecisionsHint: 'Si la modération agit sur votre boutique ou une annonce, vous pourrez lire pourquoi et répondre ici.',
  answer: 'Répondre',
  yourAnswer: 'Votre réponse',
  answerHint: 'Vous pouvez répondre une seule fois. La modération réexaminera le dossier.',
  sendAnswer: 'Envoyer la réponse',
  answerSent: 'Réponse envoyée',
  addPhoto: 'Ajouter une photo',

  proof: {
    add: 'Paiement et captures d’écran',
    amount: 'Montant payé',
    number: 'Numéro payé',
    addScreenshots: 'Ajouter des captures',
    paid: 'Montant payé : {{amount}}',
    paidTo: 'Numéro payé : {{number}}',
    denied: 'Autorisez l’accès aux photos dans les réglages du téléphone.',
  },
  check: {
    intro: 'On vous demande d’envoyer de l’argent ? Vérifiez d’abord le numéro.',
    number: 'Numéro de téléphone',
    button: 'Vérifier',
    status: {
      scam: 'La modération a confirmé une arnaque avec ce numéro',
      shop: 'Une boutique affiche ce numéro',
      unknown: 'Nous ne savons rien de ce numéro',
    },
    advice: {
      scam: 'N’envoyez pas d’argent et ne donnez jamais votre code PIN.',
      shop: 'Assurez-vous que c’est bien votre vendeur, et ne payez qu’une fois l’article en main.',
      unknown: 'Ce n’est pas une garantie : les escrocs changent de numéro. Ne payez qu’une fois l’article en main.',
    },
  },
};
