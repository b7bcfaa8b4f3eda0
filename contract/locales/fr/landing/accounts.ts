import type { accounts as english } from '../../en/landing/accounts';
import type { Translation } from '../../types';

export const accounts: Translation<typeof english> = {
  guestHeadline: 'Bienvenue',
  guestHint: 'Connectez-vous pour vendre, commander et retrouver vos favoris sur tous vos appareils.',
  sections: { buying: 'Acheter', selling: 'Vendre', moderation: 'Modération', general: 'Mon compte' },
  moderator: 'Modérateur',
  editProfile: 'Modifier le profil',
  settings: 'Paramètres',
};
