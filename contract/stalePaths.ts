import type { Call } from './api/index';

type ReadPath = Call extends infer Each ? (Each extends `GET ${infer Path}` ? Path : never) : never;
type Starts<Path> = Path extends `/${infer Head}/${infer Rest}` ? `/${Head}` | `/${Head}${Starts<`/${Rest}`>}` : Path;
type WithIds<Path> = Path extends `${infer Before}:${string}/${infer After}`
  ? `${Before}${string}/${WithIds<After>}`
  : Path extends `${infer Before}:${string}`
    ? `${Before}${string}`
    : Path;

/** The path of one of the API's reads, or its first segments. It stands for all that lies under it, and `:id` for any id. */
export type StalePath = WithIds<Starts<ReadPath>>;

/** The reply to a signed-in write lists, with commas, the paths that the write made stale. */
export const STALE_HEADER = 'stale-paths';

/** '/listings' and '/listings/:id' both cover '/listings/K7QD2MXB/similar'. Neither covers '/listings-old'. */
export function covers(stalePaths: readonly string[], path: string): boolean {
  const segments = path.split('/');
  return stalePaths.some(stale =>
    stale.split('/').every((part, i) => part === segments[i] || (part.startsWith(':') && i < segments.length))
  );
}
