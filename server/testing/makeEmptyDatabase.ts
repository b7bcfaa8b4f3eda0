// Run by scripts/steps/testData.mjs whenever the migrations change.
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { openEmbedded } from '../db/embedded';
import { EMPTY_DATA_DIR, EMPTY_SNAPSHOT } from './emptyDatabase';

async function makeEmptyDatabase() {
  await rm(EMPTY_DATA_DIR, { recursive: true, force: true });
  const database = await openEmbedded(path.join(EMPTY_DATA_DIR, 'database'));
  await database.upkeep();
  await writeFile(EMPTY_SNAPSHOT, gunzipSync(await (await database.snapshot()).arrayBuffer()));
  await database.close();
}

void makeEmptyDatabase();
