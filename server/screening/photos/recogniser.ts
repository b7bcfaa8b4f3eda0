import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { Piscina } from 'piscina';
import sharp, { type Sharp } from 'sharp';
import type { Context } from '../../core/context';
import { photoFile } from '../../media/photoFiles';
import type { Coloured } from './overlay';
import type * as Worker from './photoWorker';

// The build puts it beside the bundle.
const WORKER = path.join(__dirname, 'photoWorker.js');
const IDLE_MS = 60_000;
const SHORT_EDGE = 192;
const LONGEST_EDGE = 3 * SHORT_EDGE;

let pool: Piscina | undefined;

type Tasks = typeof Worker;

/** Runs one of photoWorker.js's functions on another thread, since a search is a fifth of a second of arithmetic. */
export function inWorker<Name extends keyof Tasks>(name: Name, task: Parameters<Tasks[Name]>[0]): Promise<ReturnType<Tasks[Name]>> {
  pool ??= new Piscina({ filename: WORKER, minThreads: 0, maxThreads: 1, idleTimeout: IDLE_MS });
  return pool.run(task, { name });
}

/** Waits for the tasks under way. A later task starts the thread again. */
export async function closeWorker(): Promise<void> {
  const closing = pool;
  pool = undefined;
  await closing?.close();
}

async function planesOf(bytes: Buffer): Promise<Coloured> {
  const { width, height } = await sharp(bytes).metadata();
  const scale = Math.min(SHORT_EDGE / Math.min(width, height), LONGEST_EDGE / Math.max(width, height));
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  const small = await sharp(bytes)
    .resize({ ...size, fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
  const plane = (take: (picture: Sharp) => Sharp) =>
    take(sharp(small, { raw: { ...size, channels: 3 } }))
      .raw()
      .toBuffer();
  const [pixels, reds, blues] = await Promise.all([
    plane(picture => picture.greyscale()),
    plane(picture => picture.extractChannel('red')),
    plane(picture => picture.extractChannel('blue')),
  ]);
  return { pixels, reds, blues, ...size };
}

/** A stored photo, as the worker takes it. A lost or damaged file gives nothing, so that it holds up no other check. */
export async function pixelsOf({ photoStore }: Pick<Context, 'photoStore'>, key: string): Promise<Coloured | undefined> {
  const file = await photoStore.read(photoFile(key, 'thumb'));
  return file && planesOf(await buffer(file.body)).catch(() => undefined);
}
