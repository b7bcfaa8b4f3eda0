import axios from 'axios';
import { CallFailure } from '../../utils/failure';
import { serverUrl } from '../../utils/serverUrl';

// Thirty pictures share one slow link.
const TIMEOUT_MS = 120_000;

/** Null if its listing or shop is no longer public. */
export async function downloadPicture(path: string, signal: AbortSignal): Promise<Uint8Array<ArrayBuffer> | null> {
  const { status, headers, data } = await axios
    .get<ArrayBuffer>(serverUrl(path), { responseType: 'arraybuffer', timeout: TIMEOUT_MS, signal, validateStatus: null })
    .catch(() => Promise.reject(new CallFailure('network')));
  if (status === 404) return null;
  if (headers['content-type'] !== 'image/jpeg') throw new CallFailure('unavailable');
  return new Uint8Array(data);
}
