import type { Reply } from '@marketplace/contract/api/index';
import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../contexts/services';
import { showFailure } from '../contexts/toasts';
import type { CallInput, LooseInput, WriteCall } from '../services/api/calls';
import { failedWith, type CallFailure } from '../utils/failure';
import { randomKey } from '../utils/randomKey';

interface Options<C extends WriteCall> extends Omit<UseMutationOptions<Reply<C>, CallFailure, CallInput<C>>, 'mutationFn'> {
  /** The API paths that the write makes out of date. */
  refreshes?: readonly string[] | ((reply: Reply<C>, input: CallInput<C>) => readonly string[]);
  /** A failure shows as a toast, unless the screen shows `error` itself. */
  showsOwnError?: boolean;
  /** Set for a call that cannot create a duplicate. A changed body is then sent as a new request, with its own Idempotency-Key. */
  takesCorrections?: boolean;
}

/**
 * One write. It keeps its Idempotency-Key until a reply confirms it, so after a lost reply the same input gives the first
 * result, and an edited one is refused rather than added.
 */
export function useApiMutation<C extends WriteCall>(
  call: C,
  options: Options<C> = {}
): UseMutationResult<Reply<C>, CallFailure, CallInput<C>> {
  const { api, refresh } = useServices();
  const { refreshes = [], showsOwnError, takesCorrections, onError, ...rest } = options;
  const unconfirmedKeys = useRef(new Map<string, string>());

  return useMutation({
    ...rest,
    async mutationFn(input) {
      const request = input as LooseInput | undefined;
      const fingerprint = JSON.stringify([request?.params, takesCorrections && request?.body]);
      const idempotencyKey = unconfirmedKeys.current.get(fingerprint) ?? randomKey();
      unconfirmedKeys.current.set(fingerprint, idempotencyKey);
      const reply = await api.send(call, { ...request, idempotencyKey });
      unconfirmedKeys.current.delete(fingerprint);
      void refresh(typeof refreshes === 'function' ? refreshes(reply, input) : refreshes);
      return reply;
    },
    onError(error, ...details) {
      if (failedWith(error, 'key_reused') && typeof refreshes !== 'function') void refresh(refreshes);
      if (!showsOwnError) showFailure(error);
      return onError?.(error, ...details);
    },
  });
}
