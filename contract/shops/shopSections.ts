import type { Reply } from '../api/index';
import { CATALOGUE, type CategoryId } from '../catalogue/table';
import type { Language } from '../language';

type Counts = Reply<'GET /shops/:id/categories'>['items'];

export interface ShopSection {
  label: string;
  count: number;
  filter: { category: CategoryId; kind?: string };
}

/** One row of cards needs no search box. */
const SEARCHABLE_FROM = 3;

const totalOf = (counts: Counts): number => counts.reduce((total, { count }) => total + count, 0);

export const isSearchable = (counts: Counts): boolean => totalOf(counts) >= SEARCHABLE_FROM;

/** What a shop's goods are divided by: its categories, or the kinds of its only one. None where there is nothing to choose between. */
export function shopSections(counts: Counts, language: Language): ShopSection[] {
  const categories = [...new Set(counts.map(({ category }) => category))].map(category => ({
    label: CATALOGUE[category].label[language],
    count: totalOf(counts.filter(row => row.category === category)),
    filter: { category },
  }));
  const kinds = counts.flatMap(({ category, kind, count }) =>
    CATALOGUE[category].kinds
      .filter(({ id }) => id === kind)
      .map(({ id, label }) => ({ label: label[language], count, filter: { category, kind: id } }))
  );
  return [categories, kinds].find(sections => sections.length > 1)?.sort((a, b) => b.count - a.count) ?? [];
}
