import type { upkeep as english } from '../../en/deferred/upkeep';
import type { Translation } from '../../types';

export const upkeep: Translation<typeof english> = {
  noMatch: 'Aucune annonce trouvée',
  noMatchHint: 'Essayez un autre mot du titre, ou la référence.',
  percent: '{{percent}} %',
  selection: {
    start: 'Sélectionner',
    all: 'Tout sélectionner',
    count_one: '{{count}} sélectionnée',
    count_other: '{{count}} sélectionnées',
    full: 'Vous pouvez changer {{max}} annonces à la fois. Cherchez pour réduire la liste.',
  },
  reprice: {
    title: 'Changer les prix',
    raise: 'Augmenter',
    lower: 'Baisser',
    percent: 'Pourcentage',
    badPercent: 'Tapez un nombre supérieur à 0, jusqu’à {{max}}.',
    apply_one: 'Changer {{count}} prix',
    apply_other: 'Changer {{count}} prix',
    checkedFirst: 'Les prix sont arrondis, et vérifiés avant d’être affichés.',
    leftOut_one: '{{count}} annonce garde son prix : elle n’est pas en vente, ou a des changements non envoyés.',
    leftOut_other: '{{count}} annonces gardent leur prix : elles ne sont pas en vente, ou ont des changements non envoyés.',
  },
  question: {
    sold_one: 'Marquer {{count}} annonce comme vendue ?',
    sold_other: 'Marquer {{count}} annonces comme vendues ?',
    deleted_one: 'Supprimer {{count}} annonce ?',
    deleted_other: 'Supprimer {{count}} annonces ?',
  },
  consequence: {
    sold: 'Seules les annonces en ligne sont marquées. Vous pourrez les remettre en vente.',
    deleted: 'Leurs liens ne marcheront plus. C’est définitif.',
  },
  outcome: {
    repriced_one: '{{count}} prix changé.',
    repriced_other: '{{count}} prix changés.',
    submitted_one: '{{count}} nouveau prix envoyé.',
    submitted_other: '{{count}} nouveaux prix envoyés.',
    sold_one: '{{count}} annonce marquée comme vendue.',
    sold_other: '{{count}} annonces marquées comme vendues.',
    deleted_one: '{{count}} annonce supprimée.',
    deleted_other: '{{count}} annonces supprimées.',
    skipped_one: '{{count}} reste inchangée : elle n’est pas en vente, ou vient d’être modifiée.',
    skipped_other: '{{count}} restent inchangées : elles ne sont pas en vente, ou viennent d’être modifiées.',
  },
  absence: {
    start: 'Faire une pause',
    backOn: 'De retour le',
    effect:
      'Vos articles quittent l’accueil et la recherche, et ne peuvent plus être commandés. Leurs liens donnent la date, et ils reviennent tout seuls.',
    tooLong: 'Choisissez un jour dans les {{days}} prochains jours.',
    until: 'En pause jusqu’au {{date}}',
    end: 'Je suis de retour',
    change: 'Changer la date',
  },
  availability: {
    title: 'Toujours disponible\u00A0?',
    why: 'Les acheteurs voient votre dernière confirmation. Après {{days}} jours sans confirmation, une annonce descend dans la recherche.',
    answer: 'Répondre',
    confirm: 'Disponible',
    done: 'Tout est à jour',
  },
  prices: {
    none: 'Aucun changement de prix en attente',
    crossedOut: 'prix barré\u00A0: {{price}}',
    open: 'Examiner {{title}}',
    tickUnflagged: 'Cocher sauf alertes',
    approve: 'Approuver ({{count}})',
  },
  standing: {
    title: 'Approbation d’office',
    off: 'Désactivée\u00A0: chaque changement de prix attend un modérateur.',
    on: 'Les changements jusqu’à {{percent}}\u00A0% sont approuvés d’office.',
    effect:
      'Pour tout le site\u00A0: une modification du seul prix, sans alerte ni dossier ouvert, est approuvée dès son envoi. Le journal l’inscrit à votre nom.',
    enable: 'Approuver d’office les petits changements',
    bound: 'Écart maximal, à la hausse ou à la baisse',
    boundHint: 'Compté depuis le dernier prix approuvé par un modérateur.',
  },
  sizes: {
    bySize: 'Stock par taille',
    byShoeSize: 'Stock par pointure',
    badCount: 'Tapez un nombre entier pour chacune, ou 0 s’il n’en reste plus.',
    noneLeft: 'Il en faut au moins une en stock.',
  },
};
