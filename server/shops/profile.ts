import { eq } from 'drizzle-orm';
import { phonesIn } from '../accounts/lookalikes';
import type { Context } from '../core/context';
import { refuseProblems } from '../core/errors';
import { shops } from '../db/tables/shops';
import type { ShopChange } from './numberCodes';

const TEXTS = ['description', 'stall'] as const;

// Run together, times ("08:00-12:00, 14:00") and lists of round figures ("30 000, 80 000, 90 000") have the digits of a mobile number.
const TIME_OR_LIST_COMMA = /\b[0-2]\d:[0-5]\d\b|(?<=[05]), /g;
const holdsNumber = (text: string): boolean => text.split(TIME_OR_LIST_COMMA).some(part => phonesIn(part).length > 0);

/** What a shop says of itself. A number in it would be published without the code that proves whose it is. */
export async function describeShop({ db }: Context, shopId: string, change: ShopChange): Promise<void> {
  refuseProblems(Object.fromEntries(TEXTS.filter(field => holdsNumber(change[field] ?? '')).map(field => [field, 'holds_number'])));
  const { description, stall, hours } = change;
  if ([description, stall, hours].every(value => value === undefined)) return;
  await db.update(shops).set({ description, stall, hours }).where(eq(shops.id, shopId));
}
