import { CODE_DIGITS, codeDigitsIn, LONG_CODE_DIGITS } from '@marketplace/contract/accounts/phoneCodes';
import { DEFAULT_CALLING_CODE, readPhone } from '@marketplace/contract/phone';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/services';
import { showToast } from '../../contexts/toasts';
import { useRequestCodeMutation } from '../../queries/signIn';
import { awaitCode, signInProgress } from '../../repositories/signInProgress';
import { failedWith, failureText, problemText, type CallFailure } from '../../utils/failure';
import { clockText } from '../../utils/time';
import { useCountdown } from '../useCountdown';
import { useWords } from '../useWords';

export const RESEND_AFTER_SECONDS = 30;

/** The number, then its code. */
export function usePhoneSignIn() {
  const { session } = useServices();
  const { t, language } = useWords();
  const [callingCode, setCallingCode] = useState(`+${DEFAULT_CALLING_CODE}`);
  const [number, setNumber] = useState('');
  const awaited = useStore(signInProgress, progress => progress.code);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [blockedFor, block] = useCountdown();
  const [resendIn, delayResend] = useCountdown();
  const digits = awaited?.long ? LONG_CODE_DIGITS : CODE_DIGITS;

  useEffect(() => {
    if (awaited) delayResend(Math.max(0, Math.ceil(RESEND_AFTER_SECONDS - (Date.now() - awaited.askedAt) / 1000)));
  }, [awaited, delayResend]);

  function refuse(failure: CallFailure) {
    const wait = failedWith(failure, 'too_many') && failure.reply?.retryAfter;
    block(wait || 0);
    if (!wait) setError(problemText(failure.fields.phone) ?? failureText(failure));
  }

  function goToCode(asked: { phone: string; long: boolean }, isSent: boolean) {
    if (asked.long !== awaited?.long) setCode('');
    block(0);
    awaitCode({ ...asked, isSent, askedAt: Date.now() });
  }

  const request = useRequestCodeMutation(language, {
    onMutate: () => setError(undefined),
    onError(failure: CallFailure, asked) {
      // No new long code can be sent, but one that the number received earlier can still be typed.
      if (asked.long && failedWith(failure, 'too_many', 'sms_unavailable')) goToCode(asked, false);
      else refuse(failure);
    },
    onSuccess(_reply, asked) {
      if (awaited?.long === asked.long) showToast({ text: t('signIn.resent'), tone: 'success' });
      goToCode(asked, true);
    },
  });

  const verification = useMutation({
    mutationFn: (typed: string) => session.signIn(awaited?.phone ?? '', typed),
    onMutate: () => setError(undefined),
    onError: refuse,
    onSuccess: () => awaitCode(undefined),
  });

  function ask(long: boolean) {
    if (request.isPending) return;
    const phone = awaited?.phone ?? readPhone(number, callingCode.replace(/\D/g, '').replace(/^00/, '') || DEFAULT_CALLING_CODE);
    if (phone) request.mutate({ phone, long });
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
    awaited,
    code,
    isCodeWhole: code.length === digits,
    resendIn,
    error: blockedFor > 0 ? undefined : error,
    waitText: blockedFor > 0 ? t('signIn.waitFor', { time: clockText(blockedFor) }) : undefined,
    isSending: request.isPending,
    isVerifying: verification.isPending,
    editCallingCode: editing(setCallingCode),
    editNumber: editing(setNumber),
    editCode: (typed: string) => setCode(codeDigitsIn(typed, digits)),
    sendCode: () => void (blockedFor === 0 && ask(awaited?.long ?? false)),
    sendLongCode: () => ask(true),
    /** `onRefused` is for a code that is no use; after a network failure the same one can be sent again. */
    verify(typed: string, onRefused: () => void) {
      if (verification.isPending) return;
      verification.mutate(typed, { onError: failure => failedWith(failure, 'wrong_code', 'expired_code') && onRefused() });
    },
    changeNumber() {
      awaitCode(undefined);
      setCode('');
      setError(undefined);
    },
  };
}

export type PhoneSignIn = ReturnType<typeof usePhoneSignIn>;
