import { readPhone } from '@marketplace/contract/phone';
import { useState } from 'react';
import { useNumberCheckMutation } from '../../../queries/reports';
import { failureText, problemText } from '../../../utils/failure';

export function useNumberCheck() {
  const [typed, setTyped] = useState('');
  const [wasTried, setTried] = useState(false);
  const checking = useNumberCheckMutation();
  const phone = readPhone(typed);
  return {
    typed,
    type(text: string) {
      setTyped(text);
      setTried(false);
      // An answer must never stand under another number.
      checking.reset();
    },
    problem: wasTried && !phone ? problemText(typed.trim() ? 'phone_invalid' : 'required') : undefined,
    failure: checking.error && failureText(checking.error),
    isChecking: checking.isPending,
    result: phone && checking.data ? { ...checking.data, phone } : undefined,
    check() {
      setTried(true);
      if (phone) checking.mutate({ body: { phone } });
    },
  };
}
