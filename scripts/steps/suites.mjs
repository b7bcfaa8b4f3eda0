import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { browser } from './browser.mjs';
import { LANES } from './lanes.mjs';
import { inRoot, runLabelled, say } from './shell.mjs';
import prepareTestData from './testData.mjs';
import { readJestReport, readPlaywrightReport } from './testReports.mjs';

/** A task with no tests to count. Its failure counts as one. */
export const commandTask = (name, program, args) => ({
  name,
  run: async () => ({ passed: 0, failed: (await runLabelled(name, program, args)) ? 0 : 1 }),
});

/** Takes the counts from the runner's own report. A runner that fails with no failed test counts as one failure. */
const countedTask = (name, start, read) => ({
  name,
  async run() {
    const report = inRoot('.data', 'reports', `${name.replace(/\W+/g, '-')}.json`);
    mkdirSync(path.dirname(report), { recursive: true });
    rmSync(report, { force: true });
    const succeeded = await start(report);
    const results = existsSync(report) ? read(JSON.parse(readFileSync(report, 'utf8'))) : { passed: 0, failed: 1 };
    return succeeded ? results : { ...results, failed: Math.max(results.failed, 1) };
  },
});

// Test files leave memory behind, so their one worker is replaced when it has grown.
const ONE_WORKER = ['--maxWorkers=1', '--workerIdleMemoryLimit=1GB'];
// PGlite imports its WebAssembly dynamically.
const NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --experimental-vm-modules --disable-warning=ExperimentalWarning`;

const jestTask = (name, args, TEST_DATABASE_URL) =>
  countedTask(
    name,
    report => runLabelled(name, 'jest', [...ONE_WORKER, '--json', `--outputFile=${report}`, ...args], { TEST_DATABASE_URL, NODE_OPTIONS }),
    readJestReport
  );

const journeyTask = (name, shard, env, website) =>
  countedTask(
    name,
    async report => {
      const args = ['test', '--workers=1', `--shard=${shard}`, '--reporter=list,json', `--output=test-results/${Number.parseInt(shard)}`];
      return !(await website()).failed && runLabelled(name, 'playwright', args, { ...env, PLAYWRIGHT_JSON_OUTPUT_FILE: report });
    },
    readPlaywrightReport
  );

const SHARDS = Array.from({ length: LANES }, (_, index) => `${index + 1}/${LANES}`);

/** Android runs all of the app's tests. iOS runs the app's start, and every file that asks which platform it is on. */
const iosTests = () =>
  readdirSync(inRoot('app'), { recursive: true })
    .filter(file => /\.test\.tsx?$/.test(file) && !file.includes('node_modules'))
    .map(file => path.join('app', file))
    .filter(file => path.basename(file) === 'App.test.tsx' || /\bPlatform\b/.test(readFileSync(inRoot(file), 'utf8')));

/** These open the embedded database whatever the settings, or would learn nothing more from PostgreSQL. */
const EMBEDDED_ONLY = '--testPathIgnorePatterns=/(embedded|releases|checks/changes)\\.test\\.ts$';

/** Every test, longest first so that the lanes end together. With TEST_DATABASE_URL, the server's tests run on PostgreSQL as well. */
export async function testTasks() {
  const { TEST_DATABASE_URL } = process.env;
  if (!TEST_DATABASE_URL) say('Tests that need PostgreSQL, Kannel or nginx will be skipped: CONTRIBUTING.md says how to run them.');
  await prepareTestData();
  const journeyEnv = { CHROMIUM_PATH: await browser() };

  const build = commandTask('website', 'node', ['scripts/build.mjs']);
  let building;
  const website = () => (building ??= build.run());
  const serverTasks = (name, args, url) =>
    SHARDS.map(shard => jestTask(`${name} ${shard}`, [`--shard=${shard}`, '--selectProjects=server', ...args], url));

  return [
    { ...build, run: website },
    jestTask('android', ['--selectProjects=android']),
    ...serverTasks('server', []),
    ...SHARDS.map(shard => journeyTask(`journeys ${shard}`, shard, journeyEnv, website)),
    ...(TEST_DATABASE_URL ? serverTasks('postgres', [EMBEDDED_ONLY], TEST_DATABASE_URL) : []),
    // Late, so as to find Android's work in Babel's cache.
    jestTask('ios', ['--selectProjects=ios', '--runTestsByPath', ...iosTests()]),
    jestTask('contract', ['--selectProjects=contract']),
  ];
}
