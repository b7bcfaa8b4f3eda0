import { LIMITS } from '@marketplace/contract/limits';
import { sql } from 'drizzle-orm';
import { randomText } from '../db/columns';
import { TextNotTaken } from '../gateways/sms';
import { newPhone } from '../testing/people';
import { serverForTests } from '../testing/testServer';
import { userWithPhone } from './users';

const market = serverForTests();
const [OWNER, STRANGER, CARRIER] = ['198.51.100.1', '198.51.100.2', '198.51.100.3'];
const anyAddress = index => `203.0.113.${index + 1}`;
const newKey = () => randomText('0123456789abcdef', 32);

/** In place of the demo's stand-in: random codes, a budget, and what each number received. */
let gateway, texts;
beforeEach(async () => {
  texts = [];
  gateway = Object.assign(market.ctx.sms, {
    newCode: digits => randomText('123456789', digits),
    send: async (phone, words) => void texts.push({ phone, words }),
    budget: { callingCodes: ['243'], textsPerDay: 2000 },
  });
  jest.spyOn(market.ctx.log, 'error').mockImplementation(() => {});
  await market.ctx.db.execute(sql`delete from rate_counts`);
});
afterEach(() => jest.restoreAllMocks());

const textsTo = phone => texts.filter(text => text.phone === phone).map(text => text.words);
const codeIn = words => /^[\d ]+/.exec(words)[0].trim();
const lastCode = phone => codeIn(textsTo(phone).at(-1));

/** As a proxy on this machine passes it on. */
const sendFrom = (address, path, body) => market.guest.send('POST', path, body, { 'x-forwarded-for': address });
const outcome = ({ status, body }) => (status === 200 ? 'ok' : body.code);
const ask = async (address, phone, fields = {}) => outcome(await sendFrom(address, '/auth/otp/request', { phone, ...fields }));
const guess = async (address, phone, code, fields = {}) => outcome(await sendFrom(address, '/auth/otp/verify', { phone, code, ...fields }));
const WRONG = '000000';

async function signIn(address, phone, fields = {}) {
  const asked = await ask(address, phone, fields);
  return asked === 'ok' ? guess(address, phone, lastCode(phone), fields) : asked;
}

async function repeat(times, step) {
  const tally = {};
  for (let index = 0; index < times; index++) {
    const result = await step(index);
    tally[result] = (tally[result] ?? 0) + 1;
  }
  return tally;
}

async function passMinutes(minutes) {
  const time = sql`make_interval(mins => ${minutes})`;
  await market.ctx.db.execute(sql`update rate_counts set resets_at = resets_at - ${time}`);
  await market.ctx.db.execute(sql`update phone_codes set expires_at = expires_at - ${time}`);
}

const accountNumber = async (role = 'user') => (await userWithPhone(market.ctx, newPhone(), { role })).phone;

describe('a stranger who knows the number', () => {
  test('counts against nobody by guessing when no code was sent', async () => {
    const phone = newPhone();
    expect(await repeat(8, () => guess(CARRIER, phone, WRONG))).toEqual({ expired_code: 8 });
    expect(await signIn(CARRIER, phone)).toBe('ok');
  });

  test('neither replaces the owner’s code nor uses up its guesses from another address', async () => {
    const phone = newPhone();
    await ask(OWNER, phone);
    const code = lastCode(phone);
    expect(await repeat(9, index => guess(anyAddress(index), phone, WRONG))).toEqual({ wrong_code: 3, too_many: 6 });
    await ask(STRANGER, phone);
    expect(await repeat(6, () => guess(STRANGER, phone, WRONG))).toEqual({ wrong_code: 5, too_many: 1 });
    expect([await guess(OWNER, phone, WRONG), await guess(OWNER, phone, code)]).toEqual(['wrong_code', 'ok']);
  });

  test('cannot reach a code asked with a device key, even from the same address', async () => {
    const [phone, deviceKey] = [newPhone(), newKey()];
    await ask(CARRIER, phone, { deviceKey });
    const code = lastCode(phone);
    for (const fields of [{}, { deviceKey: newKey() }]) expect(await guess(CARRIER, phone, code, fields)).toBe('expired_code');
    await ask(CARRIER, phone);
    await repeat(6, () => guess(CARRIER, phone, WRONG));
    expect(await guess(OWNER, phone, code, { deviceKey })).toBe('ok');
  });

  test('leaves the owner a code in every hour, asking from one address', async () => {
    const phone = newPhone();
    for (let hour = 0; hour < 4; hour++) {
      await repeat(7, () => ask(STRANGER, phone));
      expect(await signIn(OWNER, phone)).toBe('ok');
      await passMinutes(60);
    }
    expect(textsTo(phone)).toHaveLength(LIMITS.codesPerNumberPerDay + 4);
  });

  test('gets 30 guesses an hour and 75 a day from any number of addresses and keys, and the owner still signs in', async () => {
    const phone = await accountNumber();
    const tried = [];
    for (let hour = 0; hour < 4; hour++) {
      let guesses = 0;
      for (let index = 0; index < 8; index++) {
        const [address, deviceKey] = [anyAddress(index), index % 2 ? newKey() : undefined];
        await ask(address, phone, { deviceKey });
        guesses += (await repeat(6, () => guess(address, phone, WRONG, { deviceKey }))).wrong_code ?? 0;
      }
      tried.push(guesses);
      await passMinutes(60);
    }
    expect(tried).toEqual([30, 30, 15, 0]);
    expect([await signIn(OWNER, phone), await signIn(OWNER, phone, { long: true })]).toEqual(['too_many', 'ok']);
  });

  test('gets no more guesses by sending them all at once', async () => {
    const phone = newPhone();
    await ask(STRANGER, phone);
    const replies = await Promise.all(Array.from({ length: 20 }, () => guess(STRANGER, phone, WRONG)));
    expect(await repeat(20, index => replies[index])).toEqual({ wrong_code: 5, too_many: 15 });
  });

  test('by using up the long codes too, only sends the owner codes that work all day', async () => {
    const phone = await accountNumber();
    expect(await repeat(5, index => ask(anyAddress(index), phone, { long: true }))).toEqual({ ok: 3, too_many: 2 });
    expect(await repeat(20, () => guess(STRANGER, phone, '0'.repeat(16)))).toEqual({ wrong_code: 20 });
    await passMinutes(24 * 60 - 5);

    const [first] = textsTo(phone);
    expect(first).toMatch(/^(\d{4} ){4}est votre code long .* 24 h\./);
    expect(await ask(OWNER, phone, { long: true })).toBe('too_many');
    expect([await guess(OWNER, phone, codeIn(first)), await guess(OWNER, phone, codeIn(first))]).toEqual(['ok', 'wrong_code']);
  });

  test('takes no sign-in code by asking to show the number in a shop', async () => {
    const [phone, own] = [newPhone(), newPhone()];
    await ask(STRANGER, own);
    const { accessToken } = (await sendFrom(STRANGER, '/auth/otp/verify', { phone: own, code: lastCode(own) })).body;
    const askForShop = () => market.guest.send('POST', '/shops/number-code', { phone }, { authorization: `Bearer ${accessToken}` });
    expect(await repeat(7, async () => outcome(await askForShop()))).toEqual({ ok: 5, too_many: 2 });
    expect(await repeat(5, () => ask(OWNER, phone))).toEqual({ ok: 5 });
  });
});

test('a code still works when the address changes between the two calls', async () => {
  const phone = newPhone();
  await ask(OWNER, phone);
  expect(await guess(CARRIER, phone, lastCode(phone))).toBe('ok');
});

test('a late text works after asking again, and the next sign-in has a new code', async () => {
  const [phone, fields] = [newPhone(), { deviceKey: newKey() }];
  const drawing = jest.spyOn(gateway, 'newCode');
  await repeat(3, () => ask(OWNER, phone, fields));
  expect(await guess(OWNER, phone, codeIn(textsTo(phone)[0]), fields)).toBe('ok');
  await ask(OWNER, phone, fields);
  await passMinutes(11);
  await ask(OWNER, phone, fields);
  expect(drawing).toHaveBeenCalledTimes(3);
});

test.each([
  ['hangs', new Error('The operation was aborted due to timeout')],
  ['is down', new TextNotTaken('Kannel refused the connection')],
])('tries while the gateway %s lock nobody out, and leave no code to guess at', async (_, failure) => {
  const phone = newPhone();
  const sending = jest.spyOn(gateway, 'send').mockRejectedValue(failure);
  expect(await repeat(20, () => ask(OWNER, phone))).toEqual({ sms_unavailable: 20 });
  expect(await guess(OWNER, phone, codeIn(sending.mock.lastCall[1]))).toBe('expired_code');
  sending.mockRestore();
  expect(await signIn(OWNER, phone)).toBe('ok');
});

describe('a mobile network’s address', () => {
  test('is not locked by 200 requests for one number', async () => {
    const phone = newPhone();
    expect(await repeat(205, () => ask(CARRIER, phone))).toEqual({ ok: 5, too_many: 200 });
    expect(await signIn(CARRIER, newPhone())).toBe('ok');
  });

  test('is not slowed by the tries made while the gateway hung', async () => {
    gateway.budget.textsPerDay = 200;
    const sending = jest.spyOn(gateway, 'send').mockRejectedValue(new Error('The operation was aborted due to timeout'));
    expect(await repeat(30, () => ask(CARRIER, newPhone()))).toEqual({ sms_unavailable: 30 });
    sending.mockRestore();
    expect(await repeat(8, () => ask(CARRIER, newPhone()))).toEqual({ ok: 8 });
  });

  test('is never slowed while half of its codes are used', async () => {
    gateway.budget.textsPerDay = 100;
    expect(await repeat(70, index => (index % 2 ? signIn : ask)(CARRIER, newPhone()))).toEqual({ ok: 70 });
  });

  test('has a limit by the hour, whatever the budget', async () => {
    gateway.budget.textsPerDay = 1_000_000;
    expect(await repeat(201, () => ask(CARRIER, newPhone()))).toEqual({ ok: LIMITS.codesPerAddressPerHour, too_many: 1 });
  });

  test('still serves accounts when a stranger behind it floods made-up numbers, and then real ones', async () => {
    gateway.budget.textsPerDay = 200;
    await repeat(25, () => ask(CARRIER, newPhone()));
    expect([await signIn(CARRIER, newPhone()), await signIn(CARRIER, await accountNumber())]).toEqual(['too_many', 'ok']);

    await repeat(25, async () => ask(CARRIER, await accountNumber()));
    const phone = await accountNumber();
    expect([await signIn(CARRIER, phone), await signIn(CARRIER, phone, { long: true })]).toEqual(['too_many', 'ok']);
  });
});

describe('the day’s texts', () => {
  beforeEach(() => void (gateway.budget.textsPerDay = 100));

  test('one IPv6 network counts as one address, which is slowed while others are served', async () => {
    expect(await repeat(40, index => ask(`2001:db8:1:2::${(index % 11) + 1}`, newPhone()))).toEqual({ ok: 11, too_many: 29 });
    await passMinutes(60);
    expect(await repeat(8, () => ask('2001:db8:1:2::ff', newPhone()))).toEqual({ ok: 5, too_many: 3 });
    expect(await signIn('2001:db8:1:3::1', newPhone())).toBe('ok');
  });

  test('made-up numbers from any number of addresses leave a quarter for accounts', async () => {
    const replies = await Promise.all(Array.from({ length: 90 }, (_, index) => ask(anyAddress(index), newPhone())));
    expect(await repeat(90, index => replies[index])).toEqual({ ok: 75, sms_unavailable: 15 });
    expect(market.ctx.log.error).toHaveBeenCalledWith(expect.stringContaining('SMS_PER_DAY is used up for new numbers'));
    expect(await repeat(15, async () => signIn(CARRIER, await accountNumber()))).toEqual({ ok: 15 });
  });

  test('a known number or a single address takes little of the reserve, and the last texts are the moderators’', async () => {
    await repeat(75, index => ask(anyAddress(index), newPhone()));
    const phone = await accountNumber();
    expect(await repeat(5, index => ask(anyAddress(index), phone))).toEqual({ ok: 2, too_many: 3 });
    expect(await signIn(OWNER, phone, { long: true })).toBe('ok');
    expect(await repeat(12, async () => ask(STRANGER, await accountNumber()))).toEqual({ ok: 10, too_many: 2 });

    expect(await repeat(12, async index => ask(anyAddress(index), await accountNumber()))).toEqual({ ok: 10, sms_unavailable: 2 });
    expect(await signIn(STRANGER, await accountNumber('moderator'))).toBe('ok');
    expect(texts).toHaveLength(99);
  });
});
