import type { catalogue } from './en/catalogue';
import type * as deferred from './en/deferred';
import type * as landing from './en/landing';
import type { permissions } from './en/permissions';
import type * as server from './en/server';

/** The same keys as the English, so that a missing translation is a type error. */
export type Translation<English> = { [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]> };

export interface Formats {
  /** The language's own name for itself, as the settings show it. */
  name: string;
  /** Language and region, as `Intl` knows them. Dates are written by it. */
  tag: string;
  groupMark: string;
  decimalMark: string;
  /** Where the sign of each currency stands. */
  price: Record<'CDF' | 'USD', (figure: string, sign: string) => string>;
  /** Whether a measure takes the singular: "1,5 yard", but "1.5 yards". */
  isSingular: (measure: number) => boolean;
}

/** All that one language's folder gives. */
export interface Locale {
  formats: Formats;
  catalogue: Translation<typeof catalogue>;
  /** What the website's first download can show. The server's pages use these too. */
  landing: Translation<typeof landing>;
  /** What only the deferred screens say. An area may have keys both here and in `landing`. */
  deferred: () => Promise<Translation<typeof deferred>>;
  /** Left out of the app by its bundlers, as `permissions` is. */
  server: Translation<typeof server>;
  /** Why the phone app asks for each permission. */
  permissions: Translation<typeof permissions>;
}
