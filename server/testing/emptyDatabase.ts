// Creating an embedded database takes several times as long as opening one, so tests copy one that was made beforehand.
import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';

export const EMPTY_DATA_DIR = path.resolve(__dirname, '../../.data/empty-database');
export const EMPTY_SNAPSHOT = path.join(EMPTY_DATA_DIR, 'snapshot.tar');

export const emptySnapshot = async () => new Blob([await readFile(EMPTY_SNAPSHOT)]);

export const copyEmptyDatabase = dataDir => cp(path.join(EMPTY_DATA_DIR, 'database'), path.join(dataDir, 'database'), { recursive: true });
