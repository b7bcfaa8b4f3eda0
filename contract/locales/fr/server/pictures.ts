import type { pictures as english } from '../../en/server/pictures';
import type { Translation } from '../../types';

export const pictures: Translation<typeof english> = {
  reference: 'Réf. {{ref}}',
  labelled: '{{label}}\u00A0: {{text}}',
  scan: 'Scannez pour voir tous nos articles et nos prix',
  orType: 'ou tapez cette adresse',
};
