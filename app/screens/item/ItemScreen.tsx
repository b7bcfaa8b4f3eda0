import { mdiEyeOffOutline, mdiTagOffOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../components/Callout';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { reportTargetOf } from '../../components/listing/ListingTile';
import { ShopLink } from '../../components/listing/ShopLink';
import { Panel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { useItemScreen } from '../../hooks/browse/useItemScreen';
import { useGo } from '../../hooks/useGo';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { QuickQuestions } from '../contact/QuickQuestions';
import { AddToCartButton } from '../orders/AddToCartButton';
import { ListingReviews } from '../orders/ListingReviews';
import { ReadDecisionButton } from '../reports/ReadDecisionButton';
import { ReportButton } from '../reports/ReportButton';
import { ItemDetails } from './ItemDetails';
import { EditListingButton } from '../selling/EditListingButton';
import { ItemFooter } from './ItemFooter';
import { ItemLayout } from './ItemLayout';
import { ItemSummary } from './ItemSummary';
import { PhotoStage } from './PhotoStage';
import { RelatedItems } from './RelatedItems';
import { ShareAndSave } from './ShareAndSave';
import { SizeChoice } from './SizeChoice';

export function ItemScreen() {
  const { t } = useWords();
  const go = useGo();
  const { isCramped } = useWidth();
  const { query, card, listing, hasControls, isGone, isOwn, isPublic, sizing, sizeLabel } = useItemScreen();
  const item = listing ?? card;

  if (isGone) {
    const action = { label: t('browse.explore'), onPress: () => go.to('Home') };
    return (
      <ScreenFrame title={t('common.notFound')}>
        <EmptyState icon={mdiTagOffOutline} tone="neutral" title={t('browse.item.gone')} hint={t('browse.item.goneHint')} action={action} />
      </ScreenFrame>
    );
  }

  const details = (
    <QueryView query={query} skeleton={<SkeletonRows count={2} />}>
      {loaded => <ItemDetails listing={loaded} />}
    </QueryView>
  );
  if (!item && (query.error || query.isPaused)) return <ScreenFrame title={t('common.loadFailed')}>{details}</ScreenFrame>;

  const isShown = hasControls && item && (isPublic || !listing);
  const shareAndSave = isShown && <ShareAndSave item={item} />;
  const isRemoved = listing?.state === 'removed';
  const ownAction = item && (isRemoved ? <ReadDecisionButton /> : <EditListingButton id={item.id} />);
  const isOnSale = listing ? listing.state === 'live' : !card?.sold;
  return (
    <ScreenFrame
      title={item?.title ?? t('common.loading')}
      width="wide"
      flush
      bar={<View />}
      actions={
        isShown && (
          <>
            <ReportButton target={reportTargetOf(item)} style={styles.report} />
            {!isCramped && shareAndSave}
          </>
        )
      }
      footer={hasControls && item && (isOwn ? ownAction : isOnSale && <ItemFooter item={item} size={sizeLabel} />)}
    >
      <ItemLayout
        photos={<PhotoStage photos={listing?.photos} cover={card?.photo} />}
        offer={
          <>
            {item ? <ItemSummary item={item} /> : <SummarySkeleton />}
            {isCramped && <Row>{shareAndSave}</Row>}
            {listing && !isPublic && (
              <Callout tone="warning" icon={mdiEyeOffOutline} text={t(isRemoved ? 'selling.effect.removed' : 'browse.item.notPublic')} />
            )}
            {listing?.state === 'sold' && <Callout tone="neutral" text={t('browse.item.soldHint')} />}
            {listing?.state === 'live' && <SizeChoice {...sizing} />}
            {listing && <AddToCartButton listing={listing} size={sizing.size} />}
          </>
        }
        seller={
          listing && (
            <>
              <Panel>
                <ShopLink shop={listing.shop} />
              </Panel>
              <QuickQuestions item={listing} size={sizeLabel} />
            </>
          )
        }
        details={
          <>
            {hasControls && details}
            {listing && isPublic && <ListingReviews listing={listing} />}
          </>
        }
        related={listing && isPublic && <RelatedItems listing={listing} />}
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
