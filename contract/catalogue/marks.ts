// Beside its words, a listing is indexed under what they were read as. No word holds these signs, so none can be typed.
import type { Figure } from './figures';

/** It is these goods: a "Housse de canapé" is a cover. */
export const isMark = (id: string): string => `@${id}`;
/** It names them, by any of their names, perhaps in passing. */
export const mentionMark = (id: string): string => `~${id}`;
/** A phone or a computer, and not a part or an accessory of one. */
export const DEVICE_MARK = '@@';
export const modelMark = (model: string): string => `%${model.replaceAll(' ', '')}`;
export const figureMark = ({ value, unit = '' }: Pick<Figure, 'value' | 'unit'>): string => `#${value}${unit}`;
export const sizeMark = (size: string): string => `#size-${size.toLowerCase()}`;

export const isMarked = (token: string): boolean => /^[@~%#]/.test(token);
