import { useState } from 'react';
import { useNumberCodeMutation } from '../../queries/ownShop';
import { RESEND_AFTER_SECONDS } from '../accounts/usePhoneSignIn';
import { useCountdown } from '../useCountdown';
import { useWords } from '../useWords';

/** Sends the SMS codes that confirm a shop's numbers. `asking` is the number whose code the seller is typing. */
export function useNumberCodes() {
  const { language } = useWords();
  const [asking, setAsking] = useState<string>();
  const [sentTo, setSentTo] = useState<string[]>([]);
  const [resendIn, delayResend] = useCountdown();

  const request = useNumberCodeMutation({
    showsOwnError: true,
    onSuccess({ phone }) {
      setSentTo(phones => [...phones, phone]);
      setAsking(phone);
      delayResend(RESEND_AFTER_SECONDS);
    },
  });
  const send = (phone: string) => request.mutate({ body: { phone, language } });

  return {
    asking,
    resendIn,
    isSending: request.isPending,
    error: request.error,
    send,
    /** Reopening the sheet costs no second text. */
    ask: (phone: string) => (sentTo.includes(phone) ? setAsking(phone) : send(phone)),
    stopAsking: () => setAsking(undefined),
    clearError: request.reset,
  };
}
