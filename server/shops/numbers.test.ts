import { LIMITS } from '@marketplace/contract/limits';
import { newPhone } from '../testing/people';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
const CODE = '123456';
const numbersOf = shopId => market.guest.get(`/shops/${shopId}/contact`);
const change = (owner, fields) => owner.send('PATCH', `/shops/${owner.shop.id}`, fields);

test('a shop publishes no number unless its owner chooses one', async () => {
  const shop = await (await market.buyer()).post('/shops', { name: 'Sans numéro' });
  expect(shop).toMatchObject({ hasCallPhone: false, hasWhatsappPhone: false });
  expect(await numbersOf(shop.id)).toMatchObject({ callPhone: null, whatsappPhone: null });
});

test('another number needs the code sent to it, and one code serves both fields', async () => {
  const [owner, phone] = [await market.buyer(), newPhone()];
  const fields = { name: 'Chez Test', callPhone: `0${phone.slice(4)}`, whatsappPhone: phone };
  expect((await owner.send('POST', '/shops', fields)).body.fields).toEqual({ callPhoneCode: 'required' });
  expect((await owner.send('POST', '/shops', { ...fields, callPhoneCode: CODE })).body.code).toBe('expired_code');

  const sent = jest.spyOn(market.ctx.sms, 'send');
  await owner.post('/shops/number-code', { phone, language: 'en' });
  expect(sent).toHaveBeenLastCalledWith(phone, expect.stringMatching(/^123456 is the code to show this number/), 600);
  expect((await owner.send('POST', '/shops', { ...fields, whatsappPhoneCode: '000000' })).body).toMatchObject({
    code: 'wrong_code',
    fields: { whatsappPhoneCode: 'invalid' },
  });
  const shop = await owner.post('/shops', { ...fields, whatsappPhoneCode: '123 456' });
  expect(await numbersOf(shop.id)).toMatchObject({ callPhone: phone, whatsappPhone: phone });
});

test('a code works for the account that asked for it, and signs nobody in', async () => {
  const [asker, other, phone] = [await market.seller(), await market.seller(), newPhone()];
  await asker.post('/shops/number-code', { phone });
  expect((await change(other, { callPhone: phone, callPhoneCode: CODE })).status).toBe(422);
  expect((await market.guest.send('POST', '/auth/otp/verify', { phone, code: CODE })).status).toBe(422);
  expect((await other.send('PATCH', `/shops/${asker.shop.id}`, { callPhone: phone })).status).toBe(404);
  expect((await change(asker, { callPhone: phone, callPhoneCode: CODE })).status).toBe(200);
});

test('wrong guesses are counted although the shop is not opened', async () => {
  const [owner, callPhone] = [await market.buyer(), newPhone()];
  await owner.post('/shops/number-code', { phone: callPhone });
  const guess = callPhoneCode => owner.send('POST', '/shops', { name: 'Devine', callPhone, callPhoneCode });
  for (let i = 0; i < LIMITS.codeGuesses; i++) expect((await guess('000000')).status).toBe(422);
  expect((await guess(CODE)).status).toBe(429);
});

test('a wrong code for one number spends neither code', async () => {
  const [owner, callPhone, whatsappPhone] = [await market.seller(), newPhone(), newPhone()];
  for (const phone of [callPhone, whatsappPhone]) await owner.post('/shops/number-code', { phone });
  const fields = { callPhone, whatsappPhone, callPhoneCode: CODE };
  expect((await change(owner, { ...fields, whatsappPhoneCode: '000000' })).status).toBe(422);
  expect(await numbersOf(owner.shop.id)).toMatchObject({ callPhone: owner.phone });
  expect((await change(owner, { ...fields, whatsappPhoneCode: CODE })).status).toBe(200);
});

test('a number that the shop shows moves between fields without a code, until it is removed', async () => {
  const [owner, phone] = [await market.seller(), newPhone()];
  await owner.post('/shops/number-code', { phone });
  await change(owner, { callPhone: phone, callPhoneCode: CODE });
  expect((await change(owner, { callPhone: null, whatsappPhone: phone })).status).toBe(200);
  await change(owner, { whatsappPhone: null });
  expect((await change(owner, { whatsappPhone: phone })).status).toBe(422);
});

test('one account cannot have texts sent to number after number', async () => {
  const owner = await market.buyer();
  for (let i = 0; i < LIMITS.shopCodesPerUserPerDay; i++) await owner.post('/shops/number-code', { phone: newPhone() });
  expect((await owner.send('POST', '/shops/number-code', { phone: newPhone() })).status).toBe(429);
});
