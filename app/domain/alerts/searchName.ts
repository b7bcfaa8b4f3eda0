import { paramsOf } from '@marketplace/contract/alerts/savedQuery';
import { activeFilters } from '@marketplace/contract/search/filterGroups';
import { readFilters, type Filters } from '@marketplace/contract/search/searchFilters';
import { t } from 'i18next';
import { currentLanguage } from '../../locales';

/** A saved search's words and filters, on one line. */
export function searchName(query: string): string {
  const filters = readFilters(paramsOf(query));
  const labels = activeFilters(filters, currentLanguage()).map(({ label }) => label);
  return [filters.q, ...labels].filter(Boolean).join(' · ') || t('alerts.everything');
}

/** Its results, with what an alert told of at the top. */
export const newestOf = (query: string): Filters => ({ ...readFilters(paramsOf(query)), sort: 'newest' });
