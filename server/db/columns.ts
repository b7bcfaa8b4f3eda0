import { randomInt } from 'node:crypto';
import { bigint, text, timestamp } from 'drizzle-orm/pg-core';

export const randomText = (alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** Unguessable, and a third of a UUID's bytes on the wire. */
export const newId = (): string => randomText('0123456789abcdefghijklmnopqrstuvwxyz', 12);

export const idColumn = () => text().primaryKey().$defaultFn(newId);

/** In milliseconds, so that a time survives the trip through a cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
export const stamp = () => instant().notNull().defaultNow();

export const minorUnits = () => bigint({ mode: 'number' });
