import { label, type LabelId } from './labels';

const colour = (id: LabelId<'colours'>, ...swatch: string[]) => ({ label: label('colours', id), swatch });

export const COLOURS = {
  black: colour('black', '#1B1B1B'),
  white: colour('white', '#FFFFFF'),
  grey: colour('grey', '#8E9399'),
  beige: colour('beige', '#E3CFAE'),
  brown: colour('brown', '#7A4A2B'),
  red: colour('red', '#D32F2F'),
  pink: colour('pink', '#F48FB1'),
  orange: colour('orange', '#F57C00'),
  yellow: colour('yellow', '#FBC02D'),
  green: colour('green', '#2E8B57'),
  blue: colour('blue', '#1E66C8'),
  purple: colour('purple', '#7B3FA0'),
  gold: colour('gold', '#C9A227'),
  silver: colour('silver', '#C4C8CC'),
  multicolour: colour('multicolour', '#D32F2F', '#FBC02D', '#2E8B57', '#1E66C8'),
};

export type ColourId = keyof typeof COLOURS;
export const COLOUR_IDS = Object.keys(COLOURS) as [ColourId, ...ColourId[]];
