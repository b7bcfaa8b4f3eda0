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

  warning: {
    shop_scam: 'Cette boutique a été suspendue pour arnaque',
    shop_suspended: 'Cette boutique est suspendue',
    listing_scam: 'Cet article a été retiré pour arnaque',
  },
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
};
