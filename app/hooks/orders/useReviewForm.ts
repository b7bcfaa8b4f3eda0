import { reviewFields, type OrderLine } from '@marketplace/contract/api/orders';
import type { FieldProblems } from '@marketplace/contract/errors';
import { check } from '@marketplace/contract/validation';
import { useState } from 'react';
import { showToast } from '../../contexts/toasts';
import { useReviewMutation } from '../../queries/orders';
import { failureText } from '../../utils/failure';
import { useWords } from '../useWords';

/** The form's state lives outside its sheet, so that closing the sheet by mistake loses nothing. */
export function useReviewForm(orderId: string, { listingId, size }: OrderLine) {
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);
  const [stars, setStars] = useState<number>();
  const [text, setText] = useState('');
  const [problems, setProblems] = useState<FieldProblems>({});
  const sending = useReviewMutation({
    showsOwnError: true,
    onSuccess() {
      setOpen(false);
      showToast({ text: t('orders.reviews.sent') });
    },
  });

  function send() {
    const { value: body, problems: found } = check(reviewFields, { orderId, listingId, size, stars, text });
    setProblems(found ?? {});
    if (body) sending.mutate({ body });
  }

  return {
    ...{ isOpen, setOpen, stars, text, setText, problems, send },
    pickStars(count: number) {
      setStars(count);
      setProblems(({ stars: _fixed, ...others }) => others);
    },
    isSending: sending.isPending,
    failure: sending.error ? failureText(sending.error) : undefined,
  };
}
