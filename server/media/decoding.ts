import { fork } from 'node:child_process';
import { once } from 'node:events';
import { appendFile, open } from 'node:fs/promises';
import path from 'node:path';
import type { ErrorCode } from '@marketplace/contract/errors';
import { LIMITS } from '@marketplace/contract/limits';
import { isHeic, isJpeg, JPEG_END_MARKER } from '@marketplace/contract/media/pictureFormats';
import sharp from 'sharp';
import { RequestError } from '../core/errors';
import { Outage } from '../db/outages';
import { plainWebpEdge } from './plainWebp';
import { uprightPixels, type Decoding, type Pixels } from './uprightPixels';

// The build puts it beside the bundle.
const DECODER = path.join(__dirname, 'decoderProcess.js');
// Enough to see past a WebP's colour profile.
const HEAD_BYTES = 4096;

export interface Upload {
  file: string;
  isJpeg: boolean;
  mostPixels: number;
  /** Sure to need little memory: a baseline JPEG, as cameras make, or a plain WebP no larger than those that the app makes. */
  isLight: boolean;
}

/** sharp's errors have no codes. */
function requestErrorFor(message: string): ErrorCode {
  if (message.includes('unsupported image format')) return 'not_a_picture';
  return message.includes('exceeds pixel limit') ? 'photo_too_many_pixels' : 'photo_damaged';
}

async function headOf(file: string): Promise<Buffer> {
  const handle = await open(file);
  return (await handle.read(Buffer.alloc(HEAD_BYTES)).finally(() => handle.close())).buffer;
}

/** Gives the decoder no header but a JPEG's: a PNG's alone can hold a gigabyte of compressed text. */
export async function inspect(file: string): Promise<Upload> {
  const head = await headOf(file);
  if (isHeic(head)) throw new RequestError('photo_heic');
  const edge = plainWebpEdge(head);
  if (edge && edge <= LIMITS.photoLongEdge) return { file, isJpeg: false, isLight: true, mostPixels: LIMITS.photoLongEdge ** 2 };
  if (!isJpeg(head)) {
    const isAvif = head.toString('latin1', 4, 8) === 'ftyp';
    return { file, isJpeg: false, isLight: false, mostPixels: isAvif ? LIMITS.avifPixels : LIMITS.photoPixels };
  }
  const facts = await sharp(file, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => Promise.reject(new RequestError('photo_damaged')));
  return { file, isJpeg: true, isLight: !facts.isProgressive, mostPixels: LIMITS.jpegPixels };
}

const decodeHere = (file: string, decoding: Decoding): Promise<Pixels> =>
  uprightPixels(file, decoding).catch((error: Error) => Promise.reject(new RequestError(requestErrorFor(error.message))));

/** The memory that other pictures need cannot be told from their size, so each is decoded in a child process that can be killed. */
async function decodeApart(file: string, decoding: Decoding): Promise<Pixels> {
  const task = { file, decoding, mostBytes: LIMITS.decoderBytes, mostSeconds: LIMITS.decoderSeconds };
  const decoder = fork(DECODER, [JSON.stringify(task)], { execArgv: [], serialization: 'advanced', stdio: 'ignore' });
  let outcome: { pixels?: Pixels; failure?: string } = {};
  decoder.once('message', (message: typeof outcome) => (outcome = message));
  const [code, signal] = await once(decoder, 'close').catch(cause => Promise.reject(new Outage('The decoder did not start', { cause })));

  if (outcome.pixels) return outcome.pixels;
  if (outcome.failure) throw new RequestError(requestErrorFor(outcome.failure));
  if (signal === 'SIGKILL') throw new RequestError('photo_too_many_pixels');
  if (signal === 'SIGSEGV' || signal === 'SIGABRT') throw new RequestError('photo_damaged');
  throw new Outage(`The decoder ended with ${signal ?? code}`);
}

export async function decode(upload: Upload): Promise<Pixels> {
  const { file, isLight, mostPixels } = upload;
  const attempt = (failOn: Decoding['failOn']) =>
    (isLight ? decodeHere : decodeApart)(file, { longEdge: LIMITS.photoLongEdge, limitInputPixels: mostPixels, failOn });
  try {
    // Warnings are tolerated here, because some phones' complete photos cause them.
    return await attempt('error');
  } catch (error) {
    if (!upload.isJpeg || !(error instanceof RequestError) || error.reply.code !== 'photo_damaged') throw error;
    // Adds the JPEG end marker and tries again. A picture that lacks more than the marker then causes a warning, and is refused.
    await appendFile(file, JPEG_END_MARKER);
    return attempt('warning');
  }
}
