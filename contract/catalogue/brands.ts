import { nameKey } from '../text';
import { CATALOGUE } from './table';

const knownBrands = new Map(Object.values(CATALOGUE).flatMap(({ brands }) => brands.map(brand => [nameKey(brand), brand] as const)));

/** A listed brand in its own spelling; any other as it was typed. Brands are compared by `nameKey`. */
export const brandName = (typed: string): string => knownBrands.get(nameKey(typed)) ?? typed;

export const isListedBrand = (typed: string): boolean => knownBrands.has(nameKey(typed));
