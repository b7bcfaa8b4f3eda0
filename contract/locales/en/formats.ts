import type { Formats } from '../types';

export const formats: Formats = {
  name: 'English',
  tag: 'en-GB',
  groupMark: ',',
  decimalMark: '.',
  price: { CDF: (figure, sign) => `${figure}\u00A0${sign}`, USD: (figure, sign) => sign + figure },
  isSingular: measure => measure === 1,
};
