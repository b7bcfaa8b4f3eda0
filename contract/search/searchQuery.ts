import type { Sent } from '../api/index';
import type { Filters } from './searchFilters';

export const narrowingOf = ({ sort, near, ...narrowing }: Filters) => narrowing as Sent<'GET /search/facets', 'query'>;

/** What to ask `GET /search` for these filters, on behalf of someone in that city and commune. */
export function searchOf(filters: Filters, near: string | undefined, commune?: string) {
  const { sort: asked, q, city } = filters;
  const isPossible = asked === 'nearest' ? Boolean(near) : asked !== 'relevance' || Boolean(q);
  const sort = (isPossible ? asked : undefined) ?? (q ? 'relevance' : 'newest');
  return {
    ...narrowingOf(filters),
    sort,
    near: sort === 'nearest' || sort === 'relevance' ? near : undefined,
    nearCommune: sort === 'nearest' ? commune : undefined,
    loose: q || city ? true : undefined,
  };
}
