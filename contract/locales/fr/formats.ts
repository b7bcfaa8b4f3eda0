import type { Formats } from '../types';

export const formats: Formats = {
  name: 'Français',
  tag: 'fr-FR',
  groupMark: '\u00A0',
  decimalMark: ',',
  price: { CDF: (figure, sign) => `${figure}\u00A0${sign}`, USD: (figure, sign) => `${figure}\u00A0${sign}` },
  isSingular: measure => measure < 2,
};
