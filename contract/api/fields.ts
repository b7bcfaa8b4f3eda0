import { z } from 'zod';
import { findCity } from '../cities';
import { serverNow } from '../clock';
import type { FieldProblem } from '../errors';
import { LIMITS } from '../limits';
import { amountProblem, CURRENCY_IDS, MAX_MINOR, type Currency } from '../money';
import { characterCount, emptyIfBlank, tidyLine, tidyParagraphs } from '../text';

/** Marks a zod check with the problem that it reports. */
export const problem = (code: FieldProblem) => ({ error: code });

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const storable = z.string().refine(text => !/[\0\p{Cs}]/u.test(text), { ...problem('bad_characters'), abort: true });

const boundedText = (tidy: (text: string) => string, max: number, min: number) =>
  storable
    .overwrite(tidy)
    .refine(text => min === 0 || text !== '', problem('required'))
    .refine(text => characterCount(text) >= min, problem('too_short'))
    .refine(text => characterCount(text) <= max, problem('too_long'))
    .meta({ minLength: min, maxLength: max });

export const line = (max: number, min = 0) => boundedText(text => emptyIfBlank(tidyLine(text)), max, min);
export const paragraphs = (max: number, min = 0) => boundedText(text => emptyIfBlank(tidyParagraphs(text)), max, min);

/** A string that `read` brings to its stored form, or refuses. */
export const readAs = <T>(read: (typed: string) => T | null | undefined, otherwise: FieldProblem) =>
  z
    .string()
    .max(LIMITS.queryMax)
    .transform((typed, context) => {
      const value = read(typed);
      if (value !== null && value !== undefined) return value;
      context.addIssue({ code: 'custom', message: typed.trim() ? otherwise : 'required' });
      return z.NEVER;
    });

export const id = z.string().regex(/^[\w-]{1,64}$/);
/** A listing's id is its reference, which people retype in any case. */
export const listingId = id.toUpperCase();
export const byId = z.object({ id });
export const byListingId = z.object({ id: listingId });

export const version = z.int32().min(1);
export const instant = z.iso.datetime({ offset: true }).refine(text => /^2\d{3}/.test(text), problem('invalid'));
export const futureInstant = instant.refine(text => Date.parse(text) > serverNow(), problem('in_the_past'));
export const currency = z.enum(CURRENCY_IDS);
export const minor = z.int().min(0).max(MAX_MINOR.CDF, problem('amount_too_large'));
export const city = readAs(typed => findCity(typed)?.id, 'unknown_value');
/** The server refuses a blank name only when it is new, since people and shops keep the one that they have. */
export const displayName = boundedText(tidyLine, LIMITS.nameMax, LIMITS.nameMin);
export const note = paragraphs(LIMITS.noteMax);

/** For a refinement: an amount is valid or not only beside its currency. */
export function checkAmount(context: z.RefinementCtx, path: PropertyKey[], amount: number | null | undefined, unit: Currency): void {
  const message = typeof amount === 'number' ? amountProblem(amount, unit) : 'required';
  if (message) context.addIssue({ code: 'custom', message, path });
}

export const pageQuery = z.object({
  cursor: z.string().max(400).optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageMax).default(LIMITS.pageDefault),
});
export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
