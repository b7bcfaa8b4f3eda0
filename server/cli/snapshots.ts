import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { FolderInUse, openEmbedded, type EmbeddedDatabase } from '../db/embedded';

const addressFile = (folder: string) => `${folder}.snapshot-url`;

/**
 * Lets `backup` copy the embedded database while the demo runs. Only this process can open it, so it serves snapshots at a secret loopback
 * URL, which it writes to a file beside the database's folder.
 */
export async function offerSnapshots(database: EmbeddedDatabase, folder: string): Promise<void> {
  const secretPath = `/${randomBytes(24).toString('hex')}`;
  const server = createServer((request, response) => {
    if (request.url !== secretPath) return void response.writeHead(404).end();
    database
      .snapshot()
      .then(async snapshot => response.end(Buffer.from(await snapshot.arrayBuffer())))
      .catch(() => response.writeHead(500).end());
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  await writeFile(addressFile(folder), `http://127.0.0.1:${(server.address() as AddressInfo).port}${secretPath}`, { mode: 0o600 });
}

export async function takeSnapshot(folder: string): Promise<Blob> {
  try {
    const database = await openEmbedded(folder);
    return await database.snapshot().finally(() => database.close());
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    const response = await fetch(await readFile(addressFile(folder), 'utf8')).catch(() => undefined);
    if (!response?.ok) throw error;
    return response.blob();
  }
}
