import { readPhone } from '@marketplace/contract/phone';
import { fold } from '@marketplace/contract/text';
import { or, sql, type SQL } from 'drizzle-orm';
import { shops } from '../db/tables/shops';
import { showsNumber } from './numberChecks';

const foldedName = sql`lower(regexp_replace(normalize(${shops.name}, nfkd), '[\\u0300-\\u036f]', '', 'g'))`;

/** Shops by part of their name, or by a number that they show, recently showed or sign in with. */
export function isShopMatching(typed: string): SQL | undefined {
  const phone = readPhone(typed);
  if (!phone) return sql`strpos(${foldedName}, ${fold(typed)}) > 0`;
  return or(
    showsNumber(phone),
    sql`${shops.ownerId} = (select holder.id from users as holder where holder.phone = ${phone})`,
    sql`${shops.id} in (select former.shop_id from former_shop_details as former where ${phone} in (former.call_phone, former.whatsapp_phone))`
  );
}

/** What a listing's reference would be, whether it was retyped or its link was pasted. */
export const referenceIn = (typed: string): string => (/\/item\/(\w+)/.exec(typed)?.[1] ?? typed.replace(/\W/g, '')).toUpperCase();
