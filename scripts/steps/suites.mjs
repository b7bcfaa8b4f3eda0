import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { browser } from './browser.mjs';
import { inRoot, run } from './shell.mjs';

/** Each suite gives `{ passed, failed }`, read from its runner's own report. A runner that fails with no failed test counts as one failure. */
function counted(name, start, read) {
  const report = inRoot('.data', 'reports', `${name}.json`);
  mkdirSync(inRoot('.data', 'reports'), { recursive: true });
  rmSync(report, { force: true });
  const succeeded = start(report);
  const { passed, failed } = existsSync(report) ? read(JSON.parse(readFileSync(report, 'utf8'))) : { passed: 0, failed: 1 };
  return { passed, failed: succeeded ? failed : Math.max(failed, 1) };
}

export const jestSuite = (name, args = [], env = {}) =>
  counted(
    name,
    report =>
      run('jest', [...args, '--json', `--outputFile=${report}`], {
        stdout: 'inherit',
        // PGlite imports its WebAssembly dynamically.
        env: { ...env, NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --experimental-vm-modules --disable-warning=ExperimentalWarning` },
      }),
    results => ({ passed: results.numPassedTests, failed: results.numFailedTests + results.numRuntimeErrorTestSuites })
  );

export async function journeySuite(env) {
  const CHROMIUM_PATH = await browser();
  return counted(
    'journeys',
    report =>
      run('playwright', ['test', '--reporter=list,json'], {
        stdout: 'inherit',
        env: { ...env, CHROMIUM_PATH, PLAYWRIGHT_JSON_OUTPUT_FILE: report },
      }),
    ({ stats }) => ({ passed: stats.expected + stats.flaky, failed: stats.unexpected })
  );
}

export function closeWithTotals(suites) {
  const total = count => suites.reduce((sum, suite) => sum + suite[count], 0);
  process.stdout.write(`\n${total('passed')} passed, ${total('failed')} failed\n`);
  process.exitCode = total('failed') ? 1 : 0;
}
