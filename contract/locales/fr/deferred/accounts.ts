import type { accounts as english } from '../../en/deferred/accounts';
import type { Translation } from '../../types';

export const accounts: Translation<typeof english> = {
  name: 'Nom affiché',
  addPhoto: 'Ajouter une photo',
  changePhoto: 'Changer la photo',
  removePhoto: 'Retirer la photo',
  photoUnreadable: 'Cette image est illisible. Choisissez-en une autre.',
  nameLength: 'Saisissez entre {{min}} et {{max}} caractères.',
  language: 'Langue',
  deviceLanguage: 'Celle de l’appareil',
  signOut: 'Se déconnecter',
  signOutQuestion: 'Se déconnecter ?',
  signOutHint: 'Vos données seront effacées de cet appareil, y compris les brouillons pas encore synchronisés.',
  delete: 'Supprimer mon compte',
  deleteQuestion: 'Supprimer votre compte ?',
  deleteHint:
    'Votre profil, votre boutique, vos annonces, vos photos et vos données de gestion seront supprimés, sans retour possible. Les annonces et les numéros que les acheteurs pouvaient voir sont masqués tout de suite et gardés {{days}} jours, en cas de signalement.\n\nLes commandes que vous pouvez encore annuler seront annulées. Les autres gardent leurs commandes et leurs factures, avec les coordonnées qui y figurent. Vos avis restent, sans votre nom, ainsi que les preuves des signalements.',
  deleteForGood: 'Supprimer définitivement',
  formerUser: 'Compte supprimé',
  discardQuestion: 'Abandonner vos modifications ?',
  discard: 'Abandonner',
};
