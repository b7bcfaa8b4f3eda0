/** They arrange a search's matches, and change nothing about which listings match. */
const ARRANGING = ['sort', 'near', 'nearCommune', 'loose', 'cursor', 'limit'];

export const paramsOf = (query: string): Record<string, string> => Object.fromEntries(new URLSearchParams(query));

const narrowing = (params: Record<string, string | undefined>) =>
  Object.entries(params).flatMap(([name, value]): [string, string][] => (value && !ARRANGING.includes(name) ? [[name, value]] : []));

/** The query string under which a search is saved. */
export const savedQueryOf = (params: Record<string, string | undefined>): string => String(new URLSearchParams(narrowing(params)));

const comparable = (query: string) => narrowing(paramsOf(query)).sort().join().toLowerCase();

export const isSameSearch = (a: string, b: string): boolean => comparable(a) === comparable(b);
