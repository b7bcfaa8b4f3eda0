import { holdsWords } from '@marketplace/contract/text';
import { sql, type SQL } from 'drizzle-orm';
import { listings } from '../db/tables/listings';

/** For a seller's own lists. Search's index holds live listings only, so the shop's titles are read and folded. */
export function titleHolds(among: { id: string; title: string | null }[], typed: string): SQL {
  const ids = among.flatMap(({ id, title }) => (holdsWords(title ?? '', typed) || typed.toUpperCase() === id ? id : []));
  return sql`${listings.id} = any(${sql.param(ids)}::text[])`;
}
