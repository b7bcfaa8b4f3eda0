import { CATALOGUE, type CategoryId } from './table';
import type { Attribute, Attributes } from './types';

type KindId = string | null | undefined;

/** The kinds under which a listing of this kind is found. */
export function kindAndParent(category: CategoryId, kind: KindId): string[] {
  const parent = CATALOGUE[category].kinds.find(({ id }) => id === kind)?.parent;
  return [kind, parent].filter(id => typeof id === 'string');
}

export const isAccessory = (category: CategoryId, kind: KindId): boolean => kindAndParent(category, kind).includes('accessory');

/** The attributes worth asking of this kind, and any other that already has a value in `held`. */
export function attributesOf(category: CategoryId, kind: KindId, held: Attributes = {}): Attribute[] {
  const kinds = kindAndParent(category, kind);
  const isAmong = (ids: string[] = []) => ids.some(id => kinds.includes(id));
  return CATALOGUE[category].attributes.filter(({ name, only, except }) => name in held || (only ? isAmong(only) : !isAmong(except)));
}
