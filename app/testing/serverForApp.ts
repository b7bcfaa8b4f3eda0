import { once } from 'node:events';
import { createServer } from 'node:http';
import { peopleAt } from '../../server/testing/people';
import { startDemo } from '../../tests/support/demoProcess';

/** An empty demo server for this test file, which the app then talks to. Its members are there once the tests run. */
export function serverForApp() {
  const market = {} as ReturnType<typeof peopleAt>;
  let demo;
  beforeAll(async () => {
    demo = await startDemo();
    process.env.EXPO_PUBLIC_SERVER_URL = demo.url;
    Object.assign(market, peopleAt(demo.url));
  }, 120_000);
  afterAll(() => demo.stop());
  return market;
}

/** Until `restore`, every call gets the page that an operator shows once the data bundle has run out. */
export async function divertToPortal() {
  const realUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  const portal = createServer((_request, response) => response.end('<h1>Buy a bundle</h1>')).unref();
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_SERVER_URL = `http://127.0.0.1:${portal.address().port}`;
  return {
    restore() {
      process.env.EXPO_PUBLIC_SERVER_URL = realUrl;
      portal.close();
    },
  };
}
