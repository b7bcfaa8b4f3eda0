import { mdiStar, mdiStarOutline } from '@mdi/js';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { useWords } from '../../hooks/useWords';

export const STAR_COUNTS = [1, 2, 3, 4, 5];

export function StarRow({ stars }: { stars: number }) {
  const { t } = useWords();
  return (
    <Row gap="none" accessible role="img" aria-label={t('orders.reviews.stars', { count: stars })}>
      {STAR_COUNTS.map(count => (
        <Icon key={count} path={count <= stars ? mdiStar : mdiStarOutline} size={18} colour="star" />
      ))}
    </Row>
  );
}
