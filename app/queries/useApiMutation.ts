import type { Reply } from '@marketplace/contract/api/index';
import type { StalePath } from '@marketplace/contract/stalePaths';
import { useMutation, type QueryClient, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../contexts/services';
import { showFailure } from '../contexts/toasts';
import type { CallInput, LooseInput, WriteCall } from '../services/api/calls';
import type { CallFailure } from '../utils/failure';
import { randomKey } from '../utils/randomKey';

interface Options<C extends WriteCall> extends Omit<UseMutationOptions<Reply<C>, CallFailure, CallInput<C>>, 'mutationFn'> {
  /** Puts the reply in the cache, to be shown until the refetch has come. */
  keepReply?: (queryClient: QueryClient, reply: Reply<C>) => void;
  /** What a failure suggests is out of date. What a success makes stale, the server names. */
  refetchOnError?: readonly StalePath[];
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
  const { api, queryClient, refresh } = useServices();
  const { keepReply, refetchOnError, showsOwnError, takesCorrections, onError, ...rest } = options;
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
      keepReply?.(queryClient, reply);
      return reply;
    },
    onError(error, ...details) {
      if (refetchOnError) void refresh(refetchOnError);
      if (!showsOwnError) showFailure(error);
      return onError?.(error, ...details);
    },
  });
}

/** The hook for one write: `export const useReviewMutation = mutationHook('POST /reviews')`. */
export const mutationHook = <C extends WriteCall>(call: C, defaults?: Options<C>) =>
  function useWrite(options?: Options<C>) {
    return useApiMutation(call, { ...defaults, ...options });
  };
