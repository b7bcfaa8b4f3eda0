import { DEFAULT_CALLING_CODE, readPhone } from '@marketplace/contract/phone';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../contexts/services';
import { showToast } from '../../contexts/toasts';
import { failedWith, failureText, problemText, type CallFailure } from '../../utils/failure';
import { clockText } from '../../utils/time';
import { useCountdown } from '../useCountdown';
import { useWords } from '../useWords';

export const CODE_DIGITS = 6;
export const RESEND_AFTER_SECONDS = 30;

/** The number, then its code. */
export function usePhoneSignIn() {
  const { api, session } = useServices();
  const { t, language } = useWords();
  const [callingCode, setCallingCode] = useState(`+${DEFAULT_CALLING_CODE}`);
  const [number, setNumber] = useState('');
  const [sentTo, setSentTo] = useState<string>();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [blockedFor, block] = useCountdown();
  const [resendIn, delayResend] = useCountdown();

  function refuse(failure: CallFailure) {
    const wait = failure.reply?.retryAfter;
    if (wait) block(wait);
    else setError(problemText(failure.fields.phone) ?? failureText(failure));
  }

  const request = useMutation({
    mutationFn: (phone: string) => api.call('POST /auth/otp/request', { body: { phone, language } }),
    onMutate: () => setError(undefined),
    onError: refuse,
    onSuccess({ phone }) {
      if (sentTo) showToast({ text: t('signIn.resent'), tone: 'success' });
      setSentTo(phone);
      delayResend(RESEND_AFTER_SECONDS);
    },
  });

  const verification = useMutation({
    mutationFn: (typed: string) => session.signIn(sentTo ?? '', typed),
    onMutate: () => setError(undefined),
    onError: refuse,
  });

  function sendCode() {
    if (request.isPending || blockedFor > 0) return;
    const phone = readPhone(number, callingCode.replace(/\D/g, '').replace(/^00/, '') || DEFAULT_CALLING_CODE);
    if (phone) request.mutate(phone);
    else setError(problemText(number.trim() ? 'phone_invalid' : 'required'));
  }

  // The limits are for one number, so another may be tried at once.
  const editing = (set: (text: string) => void) => (text: string) => {
    set(text);
    setError(undefined);
    block(0);
  };

  return {
    callingCode,
    number,
    sentTo,
    code,
    resendIn,
    error: blockedFor > 0 ? undefined : error,
    waitText: blockedFor > 0 ? t('signIn.waitFor', { time: clockText(blockedFor) }) : undefined,
    isSending: request.isPending,
    isVerifying: verification.isPending,
    editCallingCode: editing(setCallingCode),
    editNumber: editing(setNumber),
    editCode: setCode,
    sendCode,
    /** `onRefused` is for a code that is no use; after a network failure the same one can be sent again. */
    verify(typed: string, onRefused: () => void) {
      if (verification.isPending) return;
      verification.mutate(typed, { onError: failure => failedWith(failure, 'wrong_code', 'expired_code') && onRefused() });
    },
    changeNumber() {
      setSentTo(undefined);
      setCode('');
      setError(undefined);
    },
  };
}

export type PhoneSignIn = ReturnType<typeof usePhoneSignIn>;
