// `npm test`: every test, after whatever set-up is missing. With TEST_DATABASE_URL, the server's tests run on PostgreSQL as well.
import { build } from './steps/build.mjs';
import { install } from './steps/install.mjs';
import { say } from './steps/shell.mjs';
import { closeWithTotals, jestSuite, journeySuite } from './steps/suites.mjs';

const { TEST_DATABASE_URL } = process.env;
delete process.env.TEST_DATABASE_URL;

await install();
await build();

say('Testing the contract, the app, and the server on the embedded database…');
const suites = [jestSuite('jest')];
if (TEST_DATABASE_URL) {
  say('Testing the server on PostgreSQL…');
  suites.push(jestSuite('postgres', ['--selectProjects=server'], { TEST_DATABASE_URL }));
}
say('Testing journeys in the browser…');
suites.push(await journeySuite({ TEST_DATABASE_URL }));

if (!TEST_DATABASE_URL) say('Tests that need PostgreSQL, Kannel or nginx were skipped: CONTRIBUTING.md says how to run them.');
closeWithTotals(suites);
