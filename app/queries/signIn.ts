import type { Language } from '@marketplace/contract/language';
import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { deviceKey } from '../repositories/deviceKey';
import type { CallFailure } from '../utils/failure';

type CodeRequest = { phone: string; long: boolean };

export function useRequestCodeMutation(language: Language, options: UseMutationOptions<unknown, CallFailure, CodeRequest>) {
  const { api } = useServices();
  return useMutation({
    ...options,
    mutationFn: async asked => api.call('POST /auth/otp/request', { body: { ...asked, language, deviceKey: await deviceKey.get() } }),
  });
}
