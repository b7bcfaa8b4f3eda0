import { sql } from 'drizzle-orm';
import { newPhone } from '../testing/people';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
const [deviceKey, otherKey] = ['a'.repeat(32), 'b'.repeat(32)];

const verify = (phone, fields) => market.guest.send('POST', '/auth/otp/verify', { phone, code: '123456', ...fields });
const cookieOf = reply => reply.headers.get('set-cookie').split(';')[0];
const refresh = (cookie, body = {}) => market.guest.send('POST', '/auth/refresh', body, { cookie });
const passMinutes = minutes => market.ctx.db.execute(sql`update sessions set expires_at = expires_at - make_interval(mins => ${minutes})`);

async function signIn(fields) {
  const { phone } = await market.guest.post('/auth/otp/request', { phone: newPhone(), deviceKey: fields.deviceKey });
  return { phone, reply: await verify(phone, fields) };
}

test('a sign-in whose reply was lost can be repeated for a while, by that device alone', async () => {
  const { phone, reply } = await signIn({ deviceKey });
  expect(await verify(phone, { deviceKey })).toMatchObject({ status: 200, body: { refreshToken: reply.body.refreshToken } });
  for (const fields of [{}, { deviceKey: otherKey }, { deviceKey, code: '654321' }]) {
    expect((await verify(phone, fields)).body.code).toBe('expired_code');
  }
  await passMinutes(11);
  expect((await verify(phone, { deviceKey })).body.code).toBe('expired_code');
});

test('a cookie is of no use without the device key, however it is sent, but can still end its session', async () => {
  const cookie = cookieOf((await signIn({ deviceKey, useCookie: true })).reply);
  for (const body of [{}, { deviceKey: otherKey }, { refreshToken: cookie.split('=')[1] }]) {
    expect((await refresh(cookie, body)).status).toBe(401);
  }
  expect((await refresh(cookie, { deviceKey })).status).toBe(200);
  await market.guest.post('/auth/sign-out', {}, { cookie });
  expect((await refresh(cookie, { deviceKey })).status).toBe(401);
});

test('a cookie from a sign-in with no device key takes the first that comes with it', async () => {
  const cookie = cookieOf((await signIn({ useCookie: true })).reply);
  const statusWith = async body => (await refresh(cookie, body)).status;
  expect([await statusWith({}), await statusWith({ deviceKey }), await statusWith({})]).toEqual([200, 200, 401]);
});

test('a late reply to one tab leaves a cookie that works, while an old cookie is still left behind', async () => {
  const first = cookieOf((await signIn({ useCookie: true })).reply);
  const late = cookieOf(await refresh(first));
  await passMinutes(61);
  let cookie = first;
  for (let tab = 0; tab < 4; tab++) cookie = cookieOf(await refresh(cookie));
  await passMinutes(600);
  expect(cookieOf(await refresh(late))).toBe(cookie);

  await passMinutes(61);
  await refresh(cookie);
  expect((await refresh(first)).status).toBe(401);
});

test('a device that names its user learns whether the account was deleted', async () => {
  const [deleted, signedOut] = [await market.buyer(), await market.buyer()];
  await deleted.delete('/me');
  await signedOut.post('/auth/sign-out', { refreshToken: signedOut.refreshToken });
  const refusal = async body => (await market.guest.send('POST', '/auth/refresh', body)).body.code;
  expect(await refusal({ refreshToken: deleted.refreshToken, userId: deleted.id })).toBe('account_deleted');
  expect(await refusal({ refreshToken: deleted.refreshToken })).toBe('signed_out');
  expect(await refusal({ refreshToken: signedOut.refreshToken, userId: signedOut.id })).toBe('signed_out');
});
