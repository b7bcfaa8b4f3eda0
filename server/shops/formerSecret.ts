import { and, eq } from 'drizzle-orm';
import { numberHashes } from '../accounts/numberHashes';
import { ACCOUNT_EXISTS } from '../core/accountHold';
import type { Db } from '../db/database';
import { SetupError } from '../db/setupError';
import { readSetting } from '../db/storedSettings';
import { users } from '../db/tables/accounts';
import { formerShopDetails, suspendedNumbers } from '../db/tables/reports';
import { shops } from '../db/tables/shops';
import { FORMER_SECRET_FILE, type FileStore } from '../gateways/fileStore';

/** The numbers of suspended shops that the database still holds in the clear, each beside every hash of its shop. */
async function knownNumbers(db: Db) {
  const { hash, shopId } = suspendedNumbers;
  const former = { formerCall: formerShopDetails.callPhone, formerWhatsapp: formerShopDetails.whatsappPhone };
  const rows = await db
    .select({ hash, shopId, owner: users.phone, call: shops.callPhone, whatsapp: shops.whatsappPhone, ...former })
    .from(suspendedNumbers)
    .innerJoin(shops, eq(shops.id, shopId))
    .leftJoin(users, and(eq(users.id, shops.ownerId), ACCOUNT_EXISTS))
    .leftJoin(formerShopDetails, eq(formerShopDetails.shopId, shopId));
  return rows.flatMap(({ hash, shopId, ...numbers }) => Object.values(numbers).flatMap(phone => (phone ? { hash, shopId, phone } : [])));
}

/** Call it before `openLastingKeys`, which takes the first SECRET that it sees for the one that made release 0.1.0's hashes. */
export async function checkFormerSecret(db: Db, store: FileStore, secret: string): Promise<void> {
  if ((await readSetting(db, 'formerSecret')) !== null) return;
  const file = await store.read(FORMER_SECRET_FILE);
  if (file) return void file.body.destroy();

  const lastingKeys = { current: (await readSetting(db, 'lastingKey')) ?? secret, former: secret };
  const known = await knownNumbers(db);
  const suspendedSince = new Set<string>();
  for (const { hash, shopId, phone } of known) {
    const [byLastingKey, bySecret] = numberHashes({ lastingKeys }, phone);
    if (hash === bySecret) return;
    if (hash === byLastingKey) suspendedSince.add(shopId);
  }
  if (known.every(({ shopId }) => suspendedSince.has(shopId))) return;
  throw new SetupError(
    'SECRET is not the one with which release 0.1.0 hashed suspended numbers, so they would be forgotten. Start once with the old SECRET, ' +
      `and then change it. If it is lost, make an empty file "${FORMER_SECRET_FILE}" in MEDIA_DIR to go on without them.`
  );
}
