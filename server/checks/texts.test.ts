import { LIMITS } from '@marketplace/contract/limits';
import { kannelSms } from '../gateways/kannel';
import { TextNotTaken } from '../gateways/sms';
import { workshop } from '../testing/commandLine';
import { canServe, startKannel } from '../testing/kannel';
import { caller, newPhone } from '../testing/people';

jest.setTimeout(240_000);
const shop = workshop();
afterAll(shop.clear);

const askCode = (url, phone, headers = {}) => caller(url).send('POST', '/auth/otp/request', { phone }, headers);
const refusal = (status, code) => ({ status, body: { code } });

(canServe ? describe : describe.skip)('serve with Kannel', () => {
  let kannel, server;
  const serve = async (env = {}) => shop.serve({ ...(await shop.serveSettings()), KANNEL_URL: kannel.KANNEL_URL, ...env });
  beforeAll(async () => {
    kannel = await startKannel(shop);
    server = await serve({ SMS_CALLING_CODES: '+243, 32' });
  });

  test('a person signs in with the code that the network delivered, and not with the stand-in', async () => {
    const phone = newPhone();
    const text = await kannel.textAfter(phone, () => askCode(server.url, phone));
    expect(text).toMatch(/^\d{6} est votre code .*Ne le donnez à personne\.$/);
    const verify = code => caller(server.url).send('POST', '/auth/otp/verify', { phone, code });
    const code = text.slice(0, 6);
    expect(await verify(code === '123456' ? '654321' : '123456')).toMatchObject(refusal(422, 'wrong_code'));
    expect(await verify(code)).toMatchObject({ status: 200, body: { user: { phone } } });
  });

  test("it starts with the operator's rate and cash on delivery, and with no sample or demo moderator", async () => {
    const guest = caller(server.url);
    expect(await guest.get('/info')).toMatchObject({ demo: false, payMethods: ['cod'], publicUrl: 'https://market.example' });
    expect(await guest.get('/exchange-rate')).toMatchObject({ cdfPerUsd: 2900 });
    expect((await guest.get('/feed')).items).toEqual([]);
    expect((await (await kannel.signIn(server.url, '+243810000001')).get('/me')).role).toBe('user');
  });

  test('a shop shows a second number only with the code that the network delivered to it', async () => {
    const [owner, second] = [await kannel.signIn(server.url), newPhone()];
    await owner.patch('/me', { name: 'Vendeur test', city: 'kinshasa' });
    const { id } = await owner.post('/shops', { name: 'Boutique test', callPhone: owner.phone });
    const text = await kannel.textAfter(second, () => owner.post('/shops/number-code', { phone: `0${second.slice(4)}` }));
    const [code] = text.match(/\d{6}/);
    const confirm = whatsappPhoneCode => owner.send('PATCH', `/shops/${id}`, { whatsappPhone: second, whatsappPhoneCode });
    const numbers = () => caller(server.url).get(`/shops/${id}/contact`);

    expect(await confirm(code === '123456' ? '654321' : '123456')).toMatchObject(refusal(422, 'wrong_code'));
    expect((await numbers()).whatsappPhone).toBeNull();
    expect((await confirm(code)).status).toBe(200);
    expect(await numbers()).toMatchObject({ callPhone: owner.phone, whatsappPhone: second });
    expect(kannel.textsTo(owner.phone)).toHaveLength(1);
  });

  test('texts go only to the allowed countries', async () => {
    expect(await askCode(server.url, '+33612345678')).toMatchObject(refusal(422, 'sms_country'));
    await kannel.signIn(server.url, '+32470123456');
    expect(kannel.textsTo('+33612345678')).toEqual([]);
  });

  test("signing in again and again does not reset a number's texts for the day", async () => {
    const phone = newPhone();
    for (let sent = 0; sent < LIMITS.textsPerNumberPerDay; sent++) await kannel.signIn(server.url, phone);
    expect(await askCode(server.url, phone)).toMatchObject(refusal(429, 'too_many'));
  });

  test("the day's total holds against simultaneous requests, and the log says why", async () => {
    const thrifty = await serve({ SMS_PER_DAY: '3', WORKERS: '2' });
    const replies = await Promise.all(Array.from({ length: 8 }, () => askCode(thrifty.url, newPhone())));
    expect(replies.map(reply => reply.body.code ?? 'sent').sort()).toEqual([...Array(3).fill('sent'), ...Array(5).fill('sms_unavailable')]);
    await thrifty.printed(/SMS_PER_DAY is used up/);
  });

  test("a gateway that is down gives a clear error and uses up nobody's tries", async () => {
    const broken = await shop.serve(await shop.serveSettings());
    const phone = newPhone();
    for (let tries = 0; tries <= LIMITS.codesPerNumberPerHour; tries++) {
      expect(await askCode(broken.url, phone)).toMatchObject(refusal(503, 'sms_unavailable'));
    }
    await broken.printed(/Kannel refused the connection/);
    expect((await broken.stop()).output).not.toContain('kannel-password');
  });

  test('a wrong password or path for the gateway is named at start', async () => {
    const settings = { ...(await shop.serveSettings()), KANNEL_URL: kannel.KANNEL_URL };
    for (const wrong of [{ KANNEL_PASSWORD: 'not-the-password' }, { KANNEL_URL: new URL(kannel.KANNEL_URL).origin }]) {
      const { code, output } = await shop.run(['serve'], { ...settings, ...wrong });
      expect([code, output]).toEqual([1, expect.stringContaining(`\n  ${Object.keys(wrong)[0]} `)]);
      expect(output).not.toMatch(/kannel-password|not-the-password/);
    }
  });

  test('a text that the gateway refuses later counts as not taken', async () => {
    const sms = kannelSms({ url: kannel.KANNEL_URL, username: 'marketplace', password: 'since-changed' }, undefined);
    await expect(sms.send(newPhone(), 'code', 60)).rejects.toBeInstanceOf(TextNotTaken);
  });

  test('a gateway with no link to a network gives the same error', async () => {
    await kannel.loseNetwork();
    expect(await askCode(server.url, newPhone())).toMatchObject(refusal(503, 'sms_unavailable'));
  });
});
