import { workshop } from '../testing/commandLine';
import { gatewayFor, SIMULATORS } from '../testing/operators';
import { readMobileMoneySettings } from './mobileMoneySettings';
import { tryCharge } from './paymentTest';

const shop = workshop();
afterAll(shop.clear);

async function simulate(name, options = {}) {
  const operator = await SIMULATORS[name](options);
  shop.atEnd(operator.stop);
  return operator;
}

async function tryWith(name, operator, answer) {
  const lines = [];
  const charge = { reference: 'abcdefgh1234', phone: '+243812345678', amountMinor: 100, currency: 'USD', startedAt: new Date() };
  const passed = tryCharge(gatewayFor(name, operator.settings, { queryEveryMs: 20 }), charge, false, line => lines.push(line));
  await answer(await operator.nextPrompt());
  return { passed: await passed, output: lines.join('\n') };
}

test.each(Object.keys(SIMULATORS))('%s: each step is explained, and no secret is printed', async name => {
  const operator = await simulate(name);
  const { passed, output } = await tryWith(name, operator, prompt => prompt.approve());
  expect(passed).toBe(true);
  expect(output).toMatch(
    /^sign-in \(HTTP 200.*accepted.*\ncharge \(HTTP 20.*\nstatus \(HTTP 200.*has paid.*\nPaid\. .*\$1, as [\dA-F]{12}\.$/s
  );
  for (const secret of operator.secrets) expect(output).not.toContain(secret);
});

test('a decline, another amount, and a payment that no query finds each fail the test', async () => {
  const unfindable = await simulate('mpesa');
  unfindable.spoil('status', [400, { output_ResponseCode: 'INS-997' }]);
  expect([
    await tryWith('airtel', await simulate('airtel'), prompt => prompt.decline()),
    await tryWith('orange', await simulate('orange'), prompt => prompt.approve({ amount: 100 })),
    await tryWith('mpesa', unfindable, prompt => prompt.approve()),
  ]).toEqual(
    [/Not paid\.$/, /took \$100/, /not enabled.*would be missed/s].map(text => ({ passed: false, output: expect.stringMatching(text) }))
  );
});

test('the command charges a sandbox’s number once, and can ask again after it was stopped', async () => {
  const operator = await simulate('orange', { country: 'sx' });
  const args = ['payment-test', 'orange', '7704100021', '--amount', '2 $'];
  const first = shop.start(args, operator.settings);
  const [, reference] = await first.printed(/\$2 in play money, as (\w+)\..*first status query/s);
  await first.stop();
  await (await operator.nextPrompt()).approve();
  expect(await shop.run([...args, '--resume', reference], operator.settings)).toEqual({
    code: 0,
    output: expect.stringContaining('Paid.'),
  });
  expect(operator.payments).toMatchObject([{ payer: '7704100021', amount: 2, currency: 'OUV' }]);
});

test('the command refuses, before any call, what it cannot charge', async () => {
  const operator = await simulate('airtel');
  const settings = { ...operator.settings, AIRTEL_CURRENCIES: 'CDF' };
  const refusals = [
    [['airtel', '099', '123', '4567', '--amount', '500 000 FC'], 'at most 15,000'],
    [['airtel', '0991234567', '--amount', '1$'], 'list only CDF'],
    [['airtel', '123456789'], 'not a mobile number'],
    [['mpesa', '0811234567'], 'No MPESA_ setting'],
  ];
  const ends = await Promise.all(refusals.map(([args]) => shop.run(['payment-test', ...args], settings)));
  expect(ends).toEqual(refusals.map(([, text]) => ({ code: 1, output: expect.stringContaining(text) })));
  expect(operator.calls).toEqual([]);
});

test('settings name all that is missing or wrong, and never a value', () => {
  expect(readMobileMoneySettings({ MPESA_URL: ' ' })).toEqual({ accounts: {}, problems: [] });
  const { accounts, problems } = readMobileMoneySettings({
    ...{ MPESA_URL: 'http://market.example/vodacomDRC', MPESA_PUBLIC_KEY: 'hunter2', MPESA_CURRENCIES: 'EUR' },
    ...{
      ORANGE_URL: 'https://user:hunter2@market.example/cd',
      ORANGE_CLIENT_ID: 'a',
      ORANGE_CLIENT_SECRET: 'b',
      ORANGE_CURRENCIES: 'cdf usd',
    },
  });
  expect(accounts).toEqual({});
  expect(problems.map(problem => problem.split(' ')[0])).toEqual([
    ...['MPESA_URL', 'MPESA_API_KEY', 'MPESA_PUBLIC_KEY', 'MPESA_SHORT_CODE', 'MPESA_ORIGIN', 'MPESA_CURRENCIES'],
    ...['ORANGE_URL', 'ORANGE_CALLBACK_PASSWORD'],
  ]);
  expect(problems.join()).not.toContain('hunter2');
});
