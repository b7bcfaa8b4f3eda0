import type { notices as english } from '../../en/landing/notices';
import type { Translation } from '../../types';

export const notices: Translation<typeof english> = {
  title: 'Notifications',
  listing: {
    draft: '« {{title}} » est de nouveau un brouillon.',
    pending: '« {{title}} » est en cours de vérification.',
    needs_fix: '« {{title}} » est à corriger.',
    live: '« {{title}} » est en ligne.',
    sold: '« {{title}} » est vendu.',
    removed: '« {{title}} » a été retiré.',
  },
  unconfirmed_one: 'Votre ancienne annonce est-elle toujours disponible\u00A0?',
  unconfirmed_other: 'Vos {{count}} anciennes annonces sont-elles toujours disponibles\u00A0?',
  pricesApproved_one: 'Votre nouveau prix est en ligne',
  pricesApproved_other: 'Vos {{count}} nouveaux prix sont en ligne',
};
