// Each reader gives `{ passed, failed, failures }` from a runner's JSON report. A failure is `{ name, message }`.

export const readJestReport = report => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
  failures: report.testResults.filter(file => file.status === 'failed'),
});

const specsOf = ({ specs = [], suites = [] }) => [...specs, ...suites.flatMap(specsOf)];

export const readPlaywrightReport = report => ({
  passed: report.stats.expected,
  failed: report.stats.unexpected + report.stats.flaky,
  failures: specsOf(report)
    .filter(spec => !spec.ok)
    .map(({ file, title, tests }) => {
      const [error] = tests.flatMap(test => test.results).flatMap(result => result.errors);
      return { name: `${file} › ${title}`, message: error?.message ?? '' };
    }),
});
