import { label, type Label } from '../language';

const colour = (fr: string, en: string, ...swatch: string[]): { label: Label; swatch: string[] } => ({ label: label(fr, en), swatch });

export const COLOURS = {
  black: colour('Noir', 'Black', '#1B1B1B'),
  white: colour('Blanc', 'White', '#FFFFFF'),
  grey: colour('Gris', 'Grey', '#8E9399'),
  beige: colour('Beige', 'Beige', '#E3CFAE'),
  brown: colour('Marron', 'Brown', '#7A4A2B'),
  red: colour('Rouge', 'Red', '#D32F2F'),
  pink: colour('Rose', 'Pink', '#F48FB1'),
  orange: colour('Orange', 'Orange', '#F57C00'),
  yellow: colour('Jaune', 'Yellow', '#FBC02D'),
  green: colour('Vert', 'Green', '#2E8B57'),
  blue: colour('Bleu', 'Blue', '#1E66C8'),
  purple: colour('Violet', 'Purple', '#7B3FA0'),
  gold: colour('Doré', 'Gold', '#C9A227'),
  silver: colour('Argenté', 'Silver', '#C4C8CC'),
  multicolour: colour('Multicolore', 'Multicolour', '#D32F2F', '#FBC02D', '#2E8B57', '#1E66C8'),
};

export type ColourId = keyof typeof COLOURS;
export const COLOUR_IDS = Object.keys(COLOURS) as [ColourId, ...ColourId[]];
