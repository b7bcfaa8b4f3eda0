import type { notices as english } from '../../en/deferred/notices';
import type { Translation } from '../../types';

export const notices: Translation<typeof english> = {
  empty: 'Aucune notification',
  emptyHint: 'Les nouvelles de vos annonces, commandes et signalements apparaîtront ici.',
  unread: 'Nouveau',
};
