import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SERVE_SETTINGS } from '../cli/serveSettings';
import { OWNER_SETTINGS } from '../core/owner';
import { ROOT } from '../testing/builtCommand';

const read = (...files) => files.map(file => readFileSync(path.join(ROOT, file), 'utf8')).join('\n');

test('the manual and .env.example name every setting of serve', () => {
  const [example, manual] = [read('.env.example'), read('docs/operating.md', 'docs/launching.md', 'docs/several-machines.md')];
  const names = [...Object.keys(SERVE_SETTINGS), ...OWNER_SETTINGS];
  expect(names.filter(name => !example.includes(`#${name}=`) || !manual.includes(`\`${name}`))).toEqual([]);
});
