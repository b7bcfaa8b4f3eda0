import { openSession } from '../accounts/sessions';
import { userWithPhone } from '../accounts/users';
import { openPostgres } from '../db/postgres';
import { caller, newPhone } from './people';

/** Opens a session in the database of `serve`, for tests that have no SMS gateway. */
export async function signInDirectly(url, { DATABASE_URL, SECRET }, phone = newPhone()) {
  const database = await openPostgres(DATABASE_URL);
  const ctx = { db: database.db, settings: { secret: SECRET }, lastingKeys: { current: SECRET, former: SECRET } };
  const { accessToken } = await openSession(ctx, (await userWithPhone(ctx, phone)).id).finally(() => database.close());
  return { ...caller(url, accessToken), accessToken };
}
