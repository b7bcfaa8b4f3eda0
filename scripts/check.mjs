// `npm run check`: the tests, and every other check beside them.
import { install } from './steps/install.mjs';
import { runInLanes } from './steps/lanes.mjs';
import { commandTask, testTasks } from './steps/suites.mjs';

await install();
const [website, ...tests] = await testTasks();
await runInLanes([
  website,
  // The bundles are made to catch an import that only the web accepts. Minifying them would double the time.
  commandTask('phone bundles', 'npm', ['run', 'build:phones', '--workspace=app', '--', '--no-minify', '--max-workers=1']),
  ...tests,
  commandTask('lint', 'npm', ['run', 'lint']),
  commandTask('types', 'npm', ['run', 'typecheck']),
]);
