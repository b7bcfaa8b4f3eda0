import { useState } from 'react';
import { showToast } from '../../contexts/toasts';
import { useSetRateMutation } from '../../queries/moderation';
import { problemText } from '../../utils/failure';
import { minorOf, typedAmount, type TypedAmount } from '../../utils/typedAmount';
import { useWords } from '../useWords';

/** The rate is typed as the price of a dollar, in francs. */
export function useRateForm(cdfPerUsd: number | undefined) {
  const { t, language } = useWords();
  const [rate, setRate] = useState(typedAmount(cdfPerUsd && Math.round(cdfPerUsd * 100), 'CDF', language));
  const minor = minorOf(rate);
  const [wasTried, setTried] = useState(false);
  const write = useSetRateMutation({ onSuccess: () => showToast({ text: t('common.saved'), tone: 'success' }) });
  const problem = minor === null ? 'required' : write.error?.fields.cdfPerUsd;
  return {
    rate,
    error: wasTried ? problemText(problem) : undefined,
    isSaving: write.isPending,
    change(typed: TypedAmount) {
      write.reset();
      setRate(typed);
    },
    save() {
      setTried(true);
      if (minor !== null) write.mutate({ body: { cdfPerUsd: minor / 100 } });
    },
  };
}
