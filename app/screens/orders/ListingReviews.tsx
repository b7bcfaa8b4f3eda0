import type { Listing } from '@marketplace/contract/api/listings';
import { mdiFlagOutline } from '@mdi/js';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { Panel } from '../../components/ui/Panel';
import { QueryView } from '../../components/ui/QueryView';
import { startReport } from '../../hooks/moderation/reports/useReportTarget';
import { useWords } from '../../hooks/useWords';
import { useReviewsQuery } from '../../queries/listings';
import { dateText } from '../../utils/time';
import { StarRow } from './StarRow';

const REVIEWS_AT_A_TIME = 5;

/** Draws nothing, and asks the server for nothing, for a listing without reviews. */
export function ListingReviews({ listing: { id, ratingCount } }: { listing: Pick<Listing, 'id' | 'ratingCount'> }) {
  const { t } = useWords();
  const reviews = useReviewsQuery(id, REVIEWS_AT_A_TIME, ratingCount > 0);
  if (ratingCount === 0) return null;

  return (
    <Panel title={t('common.withCount', { label: t('orders.reviews.title'), count: ratingCount })}>
      <QueryView query={reviews}>
        {() =>
          reviews.items.map(({ id: reviewId, buyerName, stars, text, aboutTitle, createdAt }) => (
            <Row key={reviewId} align="flex-start">
              <Avatar name={buyerName} size={36} />
              <Column gap="xxs" grow>
                <AppText variant="label">{buyerName || t('orders.reviews.formerBuyer')}</AppText>
                <Row wrap>
                  <StarRow stars={stars} />
                  <AppText variant="caption" colour="muted">
                    {dateText(createdAt)}
                  </AppText>
                </Row>
                {aboutTitle && (
                  <AppText variant="label" colour="warning">
                    {t('reports.otherItem', { title: aboutTitle })}
                  </AppText>
                )}
                {text && <AppText>{text}</AppText>}
              </Column>
              <IconButton
                icon={mdiFlagOutline}
                size={18}
                colour="muted"
                label={t('reports.button.review')}
                onPress={() => startReport({ type: 'review', id: reviewId, title: text ?? buyerName })}
              />
            </Row>
          ))
        }
      </QueryView>
      {reviews.hasNextPage && (
        <Button variant="tonal" label={t('orders.reviews.more')} busy={reviews.isFetching} onPress={() => reviews.fetchNextPage()} />
      )}
    </Panel>
  );
}
