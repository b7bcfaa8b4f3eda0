import type { FieldProblem } from '@marketplace/contract/errors';
import { t } from 'i18next';
import { useState } from 'react';
import { showToast } from '../../contexts/toasts';
import { problemText } from '../../utils/failure';
import { useWrite } from '../api/useWrite';

/** The rate is typed as the price of a dollar, in francs. */
export function useRateForm(cdfPerUsd: number | undefined) {
  const [typed, setTyped] = useState<{ minor: number | null; problem?: FieldProblem }>({
    minor: cdfPerUsd ? Math.round(cdfPerUsd * 100) : null,
  });
  const [wasTried, setTried] = useState(false);
  const write = useWrite('PUT /moderation/exchange-rate', {
    refreshes: ['/exchange-rate', '/search'],
    onSuccess: () => showToast({ text: t('common.saved'), tone: 'success' }),
  });
  const problem = typed.problem ?? (typed.minor === null ? 'required' : write.error?.fields.cdfPerUsd);
  return {
    minor: typed.minor,
    error: wasTried ? problemText(problem) : undefined,
    isSaving: write.isPending,
    change(minor: number | null, amountProblem?: FieldProblem) {
      write.reset();
      setTyped({ minor, problem: amountProblem });
    },
    save() {
      setTried(true);
      if (typed.minor !== null && !typed.problem) write.mutate({ body: { cdfPerUsd: typed.minor / 100 } });
    },
  };
}
