import { createFramework } from './framework';

test.each([
  ['a proxy on this machine, with no setting', [], '127.0.0.1', '203.0.113.7', '203.0.113.7'],
  ['a proxy on this machine, over IPv6', [], '::1', '203.0.113.7', '203.0.113.7'],
  ['a proxy on this machine that the setting leaves out', ['10.0.0.0/8'], '::ffff:127.0.0.1', '203.0.113.7', '203.0.113.7'],
  ['a proxy that appends to what the visitor claimed', [], '127.0.0.1', '127.0.0.1, 203.0.113.7', '203.0.113.7'],
  ['a declared proxy', ['10.0.0.0/8'], '10.0.0.5', '203.0.113.7', '203.0.113.7'],
  ['an undeclared machine', [], '10.0.0.5', '127.0.0.1', '10.0.0.5'],
])('whose request it is, through %s', async (_, trustedProxies, remoteAddress, forwarded, expected) => {
  const app = await createFramework('silent', trustedProxies);
  app.get('/address', request => request.ip);
  const { body } = await app.inject({ url: '/address', remoteAddress, headers: { 'x-forwarded-for': forwarded } });
  await app.close();
  expect(body).toBe(expected);
});
