import type { signIn as english } from '../../en/landing/signIn';
import type { Translation } from '../../types';

export const signIn: Translation<typeof english> = {
  title: 'Se connecter',
  needed: 'Connectez-vous pour continuer',
  neededHint: 'Votre numéro de téléphone suffit.',
  finishProfile: 'Terminer mon profil',
  moderatorsOnly: 'Cette page est réservée aux modérateurs',
  sessionEnded: 'Votre session a pris fin. Reconnectez-vous.',
};
