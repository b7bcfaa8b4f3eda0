import type { notices as english } from '../en/notices';
import type { Translation } from '../translation';

export const notices: Translation<typeof english> = {
  title: 'Notifications',
  empty: 'Aucune notification',
  emptyHint: 'Les nouvelles de vos annonces, commandes et signalements apparaîtront ici.',
  unread: 'Nouveau',
  listing: {
    draft: '« {{title}} » est de nouveau un brouillon.',
    pending: '« {{title}} » est en cours de vérification.',
    needs_fix: '« {{title}} » est à corriger.',
    live: '« {{title}} » est en ligne.',
    sold: '« {{title}} » est vendu.',
    removed: '« {{title}} » a été retiré.',
  },
};
