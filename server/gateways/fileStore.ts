import type { Readable } from 'node:stream';

/** The health check writes this file and removes it again. */
export const WRITE_TEST_FILE = 'write-test';
/** See core/lastingKeys.ts. A backup leaves it out. */
export const FORMER_SECRET_FILE = 'former-secret';

export interface StoredFile {
  body: Readable;
  length: number;
}

/** Where the photos' files are kept. A name is a relative path, with `/` between its parts. */
export interface FileStore {
  /** Resolves once the file would outlast a power cut. A failure leaves no part of it. */
  write(name: string, bytes: Buffer): Promise<void>;
  /** The caller reads `body` to its end, or destroys it. */
  read(name: string): Promise<StoredFile | undefined>;
  /** A file that is not there is no error. */
  remove(name: string): Promise<void>;
  /** Every file whose name has two parts, as a photo's has, some at a time. */
  list(): AsyncIterable<{ name: string; length: number; writtenAt: Date }[]>;
}
