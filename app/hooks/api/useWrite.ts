import type { Reply } from '@marketplace/contract/api/index';
import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../../contexts/services';
import { showFailure } from '../../contexts/toasts';
import type { CallInput, LooseInput, WriteCall } from '../../services/api/calls';
import { failedWith, type CallFailure } from '../../utils/failure';
import { randomKey } from '../../utils/randomKey';

interface Options<C extends WriteCall> extends Omit<UseMutationOptions<Reply<C>, CallFailure, CallInput<C>>, 'mutationFn'> {
  /** The API paths that the write makes out of date. */
  refreshes?: readonly string[] | ((reply: Reply<C>, input: CallInput<C>) => readonly string[]);
  /** A failure shows as a toast, unless the screen shows `error` itself. */
  showsOwnError?: boolean;
  /** For a form that makes one entry: it keeps its key when edited, so a correction sent after a lost reply is refused, not added. */
  isOneEntry?: boolean;
}

/** One write. Sending the same input again after a failure reuses its Idempotency-Key, so a lost reply creates nothing twice. */
export function useWrite<C extends WriteCall>(call: C, options: Options<C> = {}): UseMutationResult<Reply<C>, CallFailure, CallInput<C>> {
  const { api, refresh } = useServices();
  const { refreshes = [], showsOwnError, isOneEntry, onError, ...rest } = options;
  const unconfirmedKeys = useRef(new Map<string, string>());

  return useMutation({
    ...rest,
    async mutationFn(input) {
      const fingerprint = isOneEntry ? '' : JSON.stringify(input);
      const idempotencyKey = unconfirmedKeys.current.get(fingerprint) ?? randomKey();
      unconfirmedKeys.current.set(fingerprint, idempotencyKey);
      const reply = await api.send(call, { ...(input as LooseInput), idempotencyKey });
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
