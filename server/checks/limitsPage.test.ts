import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LIMITS } from '@marketplace/contract/limits';

const UNITS = { KB: 1024, MB: 1024 * 1024 };

test('docs/limits.md gives every limit in contract/limits.ts, with its value', () => {
  const page = readFileSync(path.join(__dirname, '../../docs/limits.md'), 'utf8');
  const rows = [...page.matchAll(/\| +([\d,]+) ?(KB|MB)?[^|]*\| `(\w+)` +\|$/gm)];
  const stated = rows.map(([, figure, unit, name]) => [name, Number(figure.replaceAll(',', '')) * (UNITS[unit] ?? 1)]);
  expect(Object.fromEntries(stated)).toEqual(LIMITS);
});
