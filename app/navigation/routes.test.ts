import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

test('every screen file has a route', () => {
  const table = readFileSync(path.join(__dirname, 'routes.ts'), 'utf8');
  const files = readdirSync(path.join(__dirname, '../screens'), { recursive: true }).filter(file => file.endsWith('Screen.tsx'));

  expect(files).not.toEqual([]);
  expect(files.filter(file => !new RegExp(`['/]${path.basename(file, '.tsx')}'`).test(table))).toEqual([]);
});
