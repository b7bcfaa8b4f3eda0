import type { Order, OrderLine } from '@marketplace/contract/api/orders';
import { mdiStar, mdiStarOutline } from '@mdi/js';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { TextField } from '../../components/forms/TextField';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { Sheet } from '../../components/ui/Sheet';
import { lineName } from '../../domain/orders/orderWords';
import { useReviewForm } from '../../hooks/orders/useReviewForm';
import { useWords } from '../../hooks/useWords';
import { problemText } from '../../utils/failure';
import { STAR_COUNTS, StarRow } from './StarRow';

/** An order line's review, or for its buyer the way to leave one. */
export function LineReview({ order, line }: { order: Order; line: OrderLine }) {
  const { t, language } = useWords();
  const form = useReviewForm(order.id, line);
  const name = lineName(line, language);

  if (line.review) {
    return (
      <Column gap="xs" align="flex-start">
        <StarRow stars={line.review.stars} />
        {line.review.text && <AppText variant="small">{line.review.text}</AppText>}
      </Column>
    );
  }
  if (order.side !== 'buyer' || order.status !== 'received') return null;

  return (
    <>
      <Button
        variant="tonal"
        icon={mdiStarOutline}
        label={t('orders.reviews.leave')}
        aria-label={t('orders.reviews.leaveFor', { name })}
        onPress={() => form.setOpen(true)}
      />
      <Sheet
        visible={form.isOpen}
        title={name}
        onClose={() => form.setOpen(false)}
        footer={<Button label={t('orders.reviews.send')} busy={form.isSending} onPress={form.send} />}
      >
        <FieldFrame label={t('orders.reviews.rating')} error={problemText(form.problems.stars)}>
          <Row gap="xs" role="radiogroup" aria-label={t('orders.reviews.rating')}>
            {STAR_COUNTS.map(count => (
              <IconButton
                key={count}
                role="radio"
                aria-checked={count === form.stars}
                icon={count <= (form.stars ?? 0) ? mdiStar : mdiStarOutline}
                size={36}
                colour="star"
                label={t('orders.reviews.stars', { count })}
                onPress={() => form.pickStars(count)}
              />
            ))}
          </Row>
        </FieldFrame>
        <TextField
          label={t('orders.reviews.text')}
          hint={t('orders.reviews.textHint')}
          optional
          multiline
          value={form.text}
          onChangeText={form.setText}
          error={problemText(form.problems.text)}
        />
        {form.failure && <Callout tone="danger" text={form.failure} />}
      </Sheet>
    </>
  );
}
