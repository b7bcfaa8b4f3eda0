// `npm test`: every test, after whatever set-up is missing.
import { install } from './steps/install.mjs';
import { runInLanes } from './steps/lanes.mjs';
import { testTasks } from './steps/suites.mjs';

await install();
await runInLanes(await testTasks());
