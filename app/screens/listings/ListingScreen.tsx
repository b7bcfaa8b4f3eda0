import { mdiEyeOffOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { AwayNotice } from '../../components/listing/AwayNotice';
import { reportTargetOf } from '../../components/listing/ListingCardView';
import { Callout } from '../../components/ui/Callout';
import { Column, Row } from '../../components/ui/Layout';
import { QueryView } from '../../components/ui/QueryView';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { Skeleton, SkeletonRows } from '../../components/ui/Skeleton';
import { useListingScreen } from '../../hooks/listings/useListingScreen';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { QuickQuestions } from '../contact/QuickQuestions';
import { ReadDecisionButton } from '../moderation/reports/ReadDecisionButton';
import { ReportButton } from '../moderation/reports/ReportButton';
import { AddToCartButton } from '../orders/AddToCartButton';
import { ListingReviews } from '../orders/ListingReviews';
import { StatusButton } from '../sharing/StatusButton';
import { CategoryTrail } from './CategoryTrail';
import { ColourChoice } from './ColourChoice';
import { GoneListing } from './GoneListing';
import { ListingBeingUpdated } from './ListingBeingUpdated';
import { ListingDetails } from './ListingDetails';
import { ListingFooter } from './ListingFooter';
import { ListingLayout } from './ListingLayout';
import { ListingSummary } from './ListingSummary';
import { PhotoStage } from './PhotoStage';
import { RelatedListings } from './RelatedListings';
import { EditListingButton } from './selling/EditListingButton';
import { ShareAndSave } from './ShareAndSave';
import { SizeChoice } from './SizeChoice';

export function ListingScreen() {
  const { t } = useWords();
  const { isCramped, isDesktop } = useWidth();
  const { id, query, card, listing, hasControls, isGone, updating, isOwn, isPublic, sizing, sizeLabel } = useListingScreen();
  const cardOrListing = listing ?? card;

  if (updating) return <ListingBeingUpdated {...updating} />;
  if (isGone) return <GoneListing id={id} />;

  const details = (
    <QueryView query={query} skeleton={<SkeletonRows count={2} />}>
      {loaded => <ListingDetails listing={loaded} />}
    </QueryView>
  );
  if (!cardOrListing && (query.error || query.isPaused)) return <ScreenFrame title={t('common.loadFailed')}>{details}</ScreenFrame>;

  const isShown = hasControls && cardOrListing && (isPublic || !listing);
  const shareAndSave = isShown && <ShareAndSave listing={cardOrListing} />;
  const isRemoved = listing?.state === 'removed';
  const ownAction = cardOrListing && (isRemoved ? <ReadDecisionButton /> : <EditListingButton id={cardOrListing.id} />);
  const isLive = listing ? listing.state === 'live' : !card?.sold;
  return (
    <ScreenFrame
      title={cardOrListing?.title ?? t('common.loading')}
      width="wide"
      flush
      bar={isDesktop && listing ? <CategoryTrail listing={listing} /> : <View />}
      actions={
        isShown && (
          <>
            <ReportButton target={reportTargetOf(cardOrListing)} style={styles.report} />
            {!isCramped && shareAndSave}
          </>
        )
      }
      footer={hasControls && cardOrListing && (isOwn ? ownAction : isLive && <ListingFooter listing={cardOrListing} size={sizeLabel} />)}
    >
      <ListingLayout
        key={id}
        photos={<PhotoStage photos={listing?.photos} cover={card?.photo} />}
        offer={
          <>
            {cardOrListing ? <ListingSummary listing={cardOrListing} /> : <SummarySkeleton />}
            {isCramped && <Row>{shareAndSave}</Row>}
            {listing && !isPublic && (
              <Callout tone="warning" icon={mdiEyeOffOutline} text={t(isRemoved ? 'selling.effect.removed' : 'listings.notPublic')} />
            )}
            {listing?.state === 'sold' && <Callout tone="neutral" text={t('listings.soldHint')} />}
            {listing?.state === 'live' && <AwayNotice until={listing.shop.awayUntil} />}
            {isOwn && listing?.state === 'live' && isPublic && <StatusButton id={listing.id} />}
            {listing && <ColourChoice listing={listing} />}
            {listing?.state === 'live' && <SizeChoice {...sizing} category={listing.category} />}
            {listing && <AddToCartButton listing={listing} size={sizing.size} />}
          </>
        }
        seller={listing && <QuickQuestions listing={listing} size={sizeLabel} />}
        details={
          <>
            {hasControls && details}
            {listing && isPublic && <ListingReviews listing={listing} />}
          </>
        }
        related={listing && isPublic && <RelatedListings listing={listing} />}
      />
    </ScreenFrame>
  );
}

function SummarySkeleton() {
  return (
    <Column gap="sm">
      <Skeleton width="45%" height={28} />
      <Skeleton width="85%" height={20} />
    </Column>
  );
}

const styles = StyleSheet.create({ report: { flexShrink: 1 } });
