import { PAGE_WORDS } from '@marketplace/contract/pageWords';
import type { reports as english } from '../en/reports';
import type { Wording } from '../wording';

const shared = PAGE_WORDS.fr;

export const reports: Wording<typeof english> = {
  button: shared.report,
  reported: 'Signalé',
  sheetTitle: { listing: 'Signaler cette annonce', shop: 'Signaler ce vendeur' },
  prompt: 'Touchez un motif pour envoyer. Le vendeur ne saura jamais qui l’a signalé.',
  reason: { scam: 'Arnaque', prohibited: 'Article interdit', wrong_info: 'Informations fausses', other: 'Autre' },
  reasonHint: {
    scam: 'Exige une avance, ou ne livre jamais',
    prohibited: 'Volé, contrefait, dangereux ou illégal',
    wrong_info: 'Prix, photos ou description trompeurs',
    other: 'Tout autre problème à examiner',
  },
  sending: 'Envoi…',
  notSent: 'Signalement non envoyé',
  retry: 'Réessayer : {{reason}}',
  dailyCap: 'Vous avez atteint la limite de signalements du jour. Réessayez demain.',
  sent: 'Signalement envoyé',
  sentHint: 'La modération va l’examiner, et nous vous donnerons sa décision.',
  // Not « Annuler », which also reads as a way to close the sheet.
  undo: 'Retirer le signalement',
  undone: 'Signalement retiré',
  addDetails: 'Ajouter des détails',
  editDetails: 'Modifier les détails',
  details: 'Que s’est-il passé ?',
  detailsHint: 'Seule la modération lit ce message.',
  sendDetails: 'Envoyer les détails',
  money: {
    title: 'Vous avez déjà envoyé de l’argent ?',
    operator: 'Appelez tout de suite votre opérateur mobile money pour faire bloquer le transfert.',
    proof: 'Gardez le SMS de reçu et les messages, et portez plainte à la police.',
    stop: 'N’envoyez plus rien, et ne donnez jamais votre code PIN.',
  },

  mine: 'Mes signalements',
  none: 'Aucun signalement',
  noneHint: 'Si une annonce vous paraît suspecte, touchez Signaler, ou appuyez longuement sur sa photo.',
  waiting: 'En attente de la modération',
  outcome: { dismiss: 'Aucune infraction', needs_fix: 'Correction demandée', remove: 'Annonce retirée', suspend: 'Boutique suspendue' },
  reversed: 'Décision annulée',
  decided: 'Votre signalement de « {{title}} » : {{outcome}}.',

  block: 'Bloquer le vendeur',
  unblock: 'Débloquer',
  unblockNamed: 'Débloquer {{name}}',
  blocked: 'Vendeur bloqué. Vous ne verrez plus ses annonces.',
  unblocked: 'Vendeur débloqué',
  blockedSellers: 'Vendeurs bloqués',
  blockedOn: 'Bloqué le {{date}}',
  noBlocks: 'Aucun vendeur bloqué',
  noBlocksHint: 'Bloquez un vendeur depuis sa boutique pour masquer toutes ses annonces. Il n’en est pas informé.',

  decisions: 'Décisions de la modération',
  noDecisions: 'Aucune décision',
  noDecisionsHint: 'Si la modération agit sur votre boutique ou une annonce, vous pourrez lire pourquoi et répondre ici.',
  action: {
    approve: 'Approuvée',
    dismiss: 'Classé sans suite',
    needs_fix: 'À corriger',
    remove: 'Annonce retirée',
    suspend: 'Boutique suspendue',
    uphold: 'Décision maintenue',
    reverse: 'Décision annulée',
    verify: 'Badge accordé',
    unverify: 'Badge retiré',
  },
  decisionNotice: '{{action}} : « {{title}} ».',
  because: 'Motif : {{reason}}',
  answer: 'Répondre',
  yourAnswer: 'Votre réponse',
  answerHint: 'Vous pouvez répondre une seule fois. La modération réexaminera le dossier.',
  sendAnswer: 'Envoyer la réponse',
  answerSent: 'Réponse envoyée',
};
