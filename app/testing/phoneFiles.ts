// Stands in for expo-file-system, on a temporary folder, so that what the app keeps can be uploaded for real.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = fs.mkdtempSync(path.join(tmpdir(), 'marketplace-phone-'));
afterAll(() => fs.rmSync(root, { recursive: true }));

class Entry {
  path: string;
  constructor(...parts) {
    this.path = path.join(...parts.map(part => part.path ?? part.replace('file://', '')));
  }
  get uri() {
    return `file://${this.path}`;
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  create() {
    fs.mkdirSync(this.path, { recursive: true });
  }
  list() {
    return fs.readdirSync(this.path).map(name => new Entry(this, name));
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
  /** A picture that exists only by its name (see phonePictures.ts) begins as a JPEG does. */
  open() {
    const bytes = this.exists ? fs.readFileSync(this.path) : Buffer.from('ffd8ff', 'hex');
    return { readBytes: length => bytes.subarray(0, length), close() {} };
  }
  move(to) {
    return fs.promises.rename(this.path, to.path);
  }
}

export { Entry as Directory, Entry as File };
export const FileMode = { ReadOnly: 'r' };
export const Paths = { document: new Entry(root, 'document'), cache: new Entry(root, 'cache') };
Paths.cache.create();
