import { ANYONE, MODERATORS, type Staleness } from '@marketplace/contract/changes';
import { covers } from '@marketplace/contract/stalePaths';
import type { Reach } from '../db/signals';
import type { UserRow } from '../db/tables/accounts';
import { onceCommitted, signal, type Context } from './context';

/** Announces an entry of `CHANGES` once the transaction has committed. */
export async function announce(ctx: Context, stale: Staleness, reach?: Reach): Promise<void> {
  await signal(ctx, 'change', { stale, ...reach });
  onceCommitted(ctx, () => ctx.onChange?.(stale));
}

/** The audiences of `CHANGES` whose news this person is sent. */
export const audiencesOf = ({ id, role }: Pick<UserRow, 'id' | 'role'>): string[] => (role === 'moderator' ? [id, MODERATORS] : [id]);

// nginx refuses a reply whose headers pass 4 KB.
const MOST_PATHS = 40;

/** Takes a write's changes one by one, and gives all the paths that have so far gone stale for its writer. */
export function staleForWriter(writer: Pick<UserRow, 'id' | 'role'>): (stale: Staleness) => string[] {
  const audiences = [...audiencesOf(writer), ANYONE];
  let paths: string[] = [];
  return stale => {
    for (const path of audiences.flatMap(audience => stale[audience] ?? [])) {
      if (!covers(paths, path)) paths = [...paths.filter(narrower => !covers([path], narrower)), path];
    }
    if (paths.length > MOST_PATHS) paths = [...new Set(paths.map(path => path.split('/', 2).join('/')))];
    return paths;
  };
}
