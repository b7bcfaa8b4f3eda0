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
