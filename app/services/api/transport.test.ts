import { once } from 'node:events';
import { createServer } from 'node:http';
import { isCancel } from 'axios';
import { httpTransport } from './transport';

const silentServer = createServer(() => {});
beforeAll(async () => {
  await once(silentServer.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_SERVER_URL = `http://127.0.0.1:${silentServer.address().port}`;
});
afterAll(() => void silentServer.close().closeAllConnections());

test('a call that gets no answer ends as a timeout', async () => {
  await expect(httpTransport('GET /info', { timeoutMs: 20 })).rejects.toMatchObject({ code: 'timeout' });
});

test('a call that its caller drops is no failure of the network', async () => {
  const caller = new AbortController();
  const outcome = httpTransport('GET /info', { signal: caller.signal }).catch(isCancel);
  caller.abort();
  expect(await outcome).toBe(true);
});
