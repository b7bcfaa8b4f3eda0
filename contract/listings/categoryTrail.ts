import type { ListingContent } from '../api/listingFields';
import type { Language } from '../language';
import { FILTERS } from '../search/filters';
import { listPath } from '../search/listTitle';

/** A listing's category, kind and brand, each with the filters and the address of the list that it names. */
export function categoryTrail({ category, kind, brand }: Pick<ListingContent, 'category' | 'kind' | 'brand'>, language: Language) {
  if (!category) return [];
  const steps = Object.entries({ category, kind, brand }).filter((step): step is [string, string] => Boolean(step[1]));
  return steps.map(([name, value], index) => {
    const filters = { ...Object.fromEntries(steps.slice(0, index + 1)), category };
    return {
      label: FILTERS.find(filter => filter.name === name)?.word(value, language, { category }) ?? value,
      filters,
      path: listPath(filters),
    };
  });
}
