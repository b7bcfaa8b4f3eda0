import { intentOf } from '@marketplace/contract/catalogue/queryIntent';
import { clausesOf, inCity } from './filters';
import { inTitle, type Clause } from './indexing/tokens';
import type { Selection } from './planner/selection';
import type { Stage } from './stages';

/** The goods or the model that a query's words name. */
export const anyMark = (marks: (string | undefined)[]): Clause[] =>
  marks[0] ? [{ anyOf: marks.map(mark => [mark ?? '']), isImplied: true }] : [];

/**
 * What sets the better matches apart, best first: the exact model, the goods named with every word in the title, the goods named at all,
 * then a mention in the title.
 */
export function tiersOf(text: string, terms: Clause[]): Clause[][] {
  const intent = intentOf(text);
  const [goods, title] = [anyMark(intent.goods), inTitle(terms)];
  const exact = [...anyMark([intent.model]), ...clausesOf(intent.ram ? { 'attr.ram': [intent.ram] } : {})];
  return [...(exact.length > 0 ? [[...goods, ...exact]] : []), ...(goods.length > 0 ? [[...goods, ...title], goods] : []), title];
}

/** Commune by commune if one is given, then city by city. */
export function nearestStages(selection: Selection, city: string, commune?: string): Stage[] {
  if (!commune) return [{ ...selection, sorting: { by: 'nearest', city } }];
  const beyond: Stage[] = selection.indexed?.city ? [] : [{ ...selection, sorting: { by: 'nearest', city, beyond: true } }];
  return [{ ...inCity(selection, city), sorting: { by: 'nearestCommune', city, commune } }, ...beyond];
}
