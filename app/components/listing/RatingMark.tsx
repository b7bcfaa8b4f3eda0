import { decimalText } from '@marketplace/contract/formats';
import { mdiStar } from '@mdi/js';
import { useWords } from '../../hooks/useWords';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';

/** "★ 4.5 (12 reviews)", or nothing before the first review. */
export function RatingMark({ of: { ratingAvg, ratingCount } }: { of: { ratingAvg: number; ratingCount: number } }) {
  const { t, language } = useWords();
  if (ratingCount === 0) return null;
  const average = decimalText(ratingAvg.toFixed(1), language);
  const reviews = t('shops.page.reviews', { count: ratingCount });
  return (
    <Row gap="xs" wrap accessible role="img" aria-label={t('shops.page.rating', { average, reviews })}>
      <Icon path={mdiStar} size={16} colour="star" />
      <AppText variant="label">{average}</AppText>
      <AppText variant="small" colour="muted">{`(${reviews})`}</AppText>
    </Row>
  );
}
