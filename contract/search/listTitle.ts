import { t } from 'i18next';
import { isListedBrand } from '../catalogue/brands';
import type { Language } from '../language';
import { categoryPath } from '../references';
import { FILTERS } from './filters';
import type { Filters } from './searchFilters';

const NAMING = ['category', 'kind', 'brand', 'city'];

/** "Tecno à Kinshasa", for a list that only a category, kind, brand and city narrow. Any other list is a search, and has no title. */
export function listTitle(filters: Filters, language: Language): string | undefined {
  // Anyone can write a brand into a link, and it must not become the title of one of the site's pages.
  if (Object.keys(filters).some(name => !NAMING.includes(name)) || (filters.brand && !isListedBrand(filters.brand))) return undefined;
  const [category, kind, brand, city] = NAMING.map(name => {
    const value = filters[name];
    return value && FILTERS.find(filter => filter.name === name)?.word(value, language, filters);
  });
  // Several categories have kinds of one name, such as "Accessories".
  const what = [brand, kind].filter(Boolean).join(' · ');
  const goods = what || category;
  if (!goods) return undefined;
  const placed = city ? t('search.inCity', { goods, city, lng: language }) : goods;
  return what && category ? `${placed} · ${category}` : placed;
}

/** The address of a list on the website. */
export function listPath({ category, ...rest }: Record<string, string | undefined>, isOnCategoryPage = Boolean(category)): string {
  const params = Object.entries({ category: isOnCategoryPage ? undefined : category, ...rest });
  const query = String(new URLSearchParams(params.filter((param): param is [string, string] => Boolean(param[1]))));
  return (isOnCategoryPage && category ? categoryPath(category) : '/browse') + (query && `?${query}`);
}
