import { showToast } from '../../contexts/toasts';
import { useRequestCallMutation, useWithdrawCallRequestMutation } from '../../queries/callRequests';
import { failureText } from '../../utils/failure';
import { useWords } from '../useWords';

export function useCallRequest(listingId: string, onSent: () => void) {
  const { t } = useWords();
  const params = { id: listingId };
  const withdrawal = useWithdrawCallRequestMutation({ onSuccess: () => showToast({ text: t('contact.request.withdrawn') }) });
  const request = useRequestCallMutation({
    showsOwnError: true,
    onSuccess() {
      onSent();
      showToast({
        text: t('contact.request.sent'),
        tone: 'success',
        actions: [{ label: t('common.undo'), onPress: () => withdrawal.mutate({ params }) }],
      });
    },
  });
  return {
    send: () => request.mutate({ params }),
    isSending: request.isPending,
    error: request.error ? failureText(request.error) : undefined,
  };
}
