import type { common as english } from '../../en/deferred/common';
import type { Translation } from '../../types';

export const common: Translation<typeof english> = {
  city: 'Ville',
  cancel: 'Annuler',
  save: 'Enregistrer',
  saved: 'Enregistré',
  continue: 'Continuer',
  delete: 'Supprimer',
  remove: 'Retirer',
  choose: 'Choisir',
};
