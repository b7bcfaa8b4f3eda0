// `npm run check`: the tests, and every other check beside them.
import { install } from './steps/install.mjs';
import { runInLanes } from './steps/lanes.mjs';
import { commandTask, testTasks } from './steps/suites.mjs';

await install();
const [website, ...tests] = await testTasks();
await runInLanes([
  website,
  commandTask('phone builds', 'npm', ['run', 'check:phones']),
  ...tests,
  commandTask('lint', 'npm', ['run', 'lint']),
  commandTask('types', 'npm', ['run', 'typecheck']),
]);
