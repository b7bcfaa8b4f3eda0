import { phoneCodes } from '../db/tables/accounts';
import { newPhone } from '../testing/people';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
const request = phone => market.guest.send('POST', '/auth/otp/request', { phone });
const verify = (phone, code, rest = {}) => market.guest.send('POST', '/auth/otp/verify', { phone, code, ...rest });
const refresh = refreshToken => market.guest.send('POST', '/auth/refresh', { refreshToken });

test('a number is one account however it is typed, and its code works once', async () => {
  await request('081 234 5678');
  expect(JSON.stringify(await market.ctx.db.select().from(phoneCodes))).not.toContain('"123456"');
  expect((await verify('+243 (0) 81 234 5678', '123 456')).body.user).toMatchObject({ phone: '+243812345678', name: '', role: 'user' });
  expect(await verify('0812345678', '123456')).toMatchObject({ status: 422, body: { code: 'expired_code' } });
});

test('a code expires', async () => {
  const phone = newPhone();
  await request(phone);
  await market.ctx.db.update(phoneCodes).set({ expiresAt: new Date(0) });
  expect((await verify(phone, '123456')).body.code).toBe('expired_code');
});

test('five wrong codes lock the number, even against the right one and a new request', async () => {
  const phone = newPhone();
  await request(phone);
  for (let guess = 0; guess < 5; guess++)
    expect(await verify(phone, '000000')).toMatchObject({ status: 422, body: { code: 'wrong_code' } });
  await request(phone);
  const locked = await verify(phone, '123456');
  expect(locked.status).toBe(429);
  expect(locked.body.retryAfter).toBeGreaterThan(500);
});

test('a number gets five unanswered codes an hour', async () => {
  const phone = newPhone();
  const replies = await Promise.all(Array.from({ length: 7 }, () => request(phone)));
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 200, 200, 200, 200, 429, 429]);
});

test('a refresh token works until its successor is used', async () => {
  const { refreshToken: first } = await market.buyer();
  const second = (await refresh(first)).body.refreshToken;
  expect((await refresh(first)).body.refreshToken).toBe(second);
  expect((await refresh(second)).status).toBe(200);
  expect((await refresh(first)).status).toBe(401);
  expect((await refresh(`${second}x`)).status).toBe(401);
});

test('the website’s refresh token is in an HttpOnly cookie and never in a reply', async () => {
  const phone = newPhone();
  await request(phone);
  const signedIn = await verify(phone, '123456', { useCookie: true });
  const cookie = signedIn.headers.get('set-cookie');
  expect(cookie).toMatch(/HttpOnly; SameSite=Strict/);
  const refreshed = await market.guest.post('/auth/refresh', {}, { cookie: cookie.split(';')[0] });
  expect([signedIn.body.refreshToken, refreshed.refreshToken, refreshed.user.phone]).toEqual([undefined, undefined, phone]);
});

test('signing out ends the access token and the socket at once', async () => {
  const person = await market.buyer();
  const { socket } = await market.listen(person);
  const closed = new Promise(resolve => socket.on('close', resolve));
  await person.post('/auth/sign-out', { refreshToken: person.refreshToken });
  await closed;
  expect((await person.send('GET', '/me')).status).toBe(401);
});

test('a profile takes a name, a city and one’s own picture, and no role', async () => {
  const person = await market.buyer();
  const { key } = await person.upload();
  const user = await person.patch('/me', { name: ' Client  test ', city: 'Mbuji Mayi', avatarKey: key, role: 'moderator' });
  expect(user).toMatchObject({ name: 'Client test', city: 'mbuji-mayi', role: 'user' });
  expect((await market.guest.send('GET', user.avatarUrl)).headers.get('content-type')).toBe('image/webp');
  expect((await person.send('PATCH', '/me', { name: 'x', city: 'Paris' })).body.fields).toEqual({
    name: 'too_short',
    city: 'unknown_value',
  });
});

test('the OpenAPI document is generated from the schemas', async () => {
  const { paths } = await market.guest.get('/openapi.json');
  expect(paths['/auth/otp/verify'].post.requestBody.content['application/json'].schema.required).toEqual(['phone', 'code']);
});
