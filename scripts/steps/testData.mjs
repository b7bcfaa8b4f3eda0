import { buildServer } from './build.mjs';
import { mustRun } from './shell.mjs';
import { whenStale } from './staleness.mjs';

const EMPTY_DATABASE = {
  label: 'Making an empty database for the tests',
  inputs: ['server/db/migrations', 'package-lock.json'],
  output: '.data/empty-database',
};

/** Jest's global set-up: what many test files would otherwise each make for themselves. */
export default async function prepareTestData() {
  await buildServer();
  await whenStale(EMPTY_DATABASE, () => mustRun('tsx', ['server/testing/makeEmptyDatabase.ts']));
}
