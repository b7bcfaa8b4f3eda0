import { t } from 'i18next';
import { useState } from 'react';
import { showToast } from '../../../contexts/toasts';
import { useAnswerMutation } from '../../../queries/decisions';

export function useAnswer(id: string) {
  const [isAsking, setAsking] = useState(false);
  const [photoKeys, setPhotoKeys] = useState<string[]>([]);
  const write = useAnswerMutation({
    showsOwnError: true,
    onSuccess() {
      setAsking(false);
      showToast({ text: t('reports.answerSent'), tone: 'success' });
    },
  });
  return {
    isAsking,
    setAsking,
    photoKeys,
    setPhotoKeys,
    write,
    send: (answer: string) => write.mutate({ params: { id }, body: { answer, photoKey: photoKeys[0] } }),
  };
}
