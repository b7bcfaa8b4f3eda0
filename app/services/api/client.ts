import type { Call, Reply } from '@marketplace/contract/api/index';
import type { Photo } from '@marketplace/contract/api/media';
import { failedWith } from '../../utils/failure';
import type { Session } from '../accounts/session';
import type { CallInput, LastArgument, LooseInput } from './calls';
import { pictureForm } from './pictureForm';
import type { CallOptions, Transport } from './transport';

// A 1600 px photo on a weak 3G uplink.
const UPLOAD_TIMEOUT_MS = 120_000;
// A busy server says how long to wait. A longer wait, as for a daily limit, is for the person to see.
const UPLOAD_RETRIES = 4;
const LONGEST_WAIT_SECONDS = 10;

export interface ApiClient {
  call<C extends Call>(call: C, ...input: LastArgument<CallInput<C> & CallOptions>): Promise<Reply<C>>;
  /** For generic code whose own signature has already checked the input. */
  send<C extends Call>(call: C, input?: LooseInput & CallOptions): Promise<Reply<C>>;
  /** Takes the `file:`, `blob:` or `data:` address of a picture. It waits and sends again when told to. */
  upload(uri: string, options?: CallOptions): Promise<Photo>;
}

export function createApiClient(transport: Transport, session: Session): ApiClient {
  async function send<C extends Call>(call: C, input: LooseInput & CallOptions = {}): Promise<Reply<C>> {
    const token = await session.accessToken();
    try {
      return await transport(call, input, token);
    } catch (error) {
      if (!token || !failedWith(error, 'signed_out')) throw error;
      return transport(call, input, await session.accessToken(token));
    }
  }

  async function upload(uri: string, options?: CallOptions, retries = UPLOAD_RETRIES): Promise<Photo> {
    try {
      return await send('POST /media', { timeoutMs: UPLOAD_TIMEOUT_MS, refetchesNothing: true, ...options, body: await pictureForm(uri) });
    } catch (error) {
      const seconds = failedWith(error, 'too_many', 'unavailable') && error.reply?.retryAfter;
      if (!seconds || seconds > LONGEST_WAIT_SECONDS || retries === 0) throw error;
      // Not all at the same moment, or they would be turned away together again.
      await new Promise(resolve => setTimeout(resolve, seconds * (1000 + Math.random() * 500)));
      return upload(uri, options, retries - 1);
    }
  }

  return {
    call: (call, ...[input]) => send(call, input),
    send,
    upload,
  };
}
