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
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create() {
    fs.mkdirSync(this.path, { recursive: true });
  }
  list() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map(entry => new (entry.isFile() ? File : Directory)(this, entry.name));
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  get lastModified() {
    return fs.statSync(this.path).mtimeMs;
  }
  create() {
    this.write('');
  }
  write(content, options = undefined) {
    fs.writeFileSync(this.path, content, options);
  }
  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }
  copy(to) {
    return fs.promises.copyFile(this.path, to.path);
  }
  move(to) {
    return fs.promises.rename(this.path, to.path);
  }
}

export const Paths = { document: new Directory(root, 'document'), cache: new Directory(root, 'cache') };
Paths.cache.create();
