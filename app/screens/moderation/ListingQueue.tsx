import type { PendingListing } from '@marketplace/contract/api/moderationFields';
import type { CategoryId } from '@marketplace/contract/catalogue/table';
import { photoPath } from '@marketplace/contract/references';
import { mdiAlertOutline, mdiCheckAll } from '@mdi/js';
import { memo, useState } from 'react';
import { Callout } from '../../components/ui/Callout';
import { EmptyState } from '../../components/ui/EmptyState';
import { Row } from '../../components/ui/Layout';
import { Panel } from '../../components/ui/Panel';
import { QueryView } from '../../components/ui/QueryView';
import { StatusPill } from '../../components/ui/StatusPill';
import { useUser } from '../../hooks/accounts/useUser';
import { useListingDecision } from '../../hooks/moderation/useDecisions';
import { useQueueFilter } from '../../hooks/moderation/useQueueFilter';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { usePendingListingQuery, usePendingListingsQuery } from '../../queries/moderation';
import { failedWith } from '../../utils/failure';
import { spanText } from '../../utils/time';
import { ColleagueNotice } from './ColleagueNotice';
import { Comparison } from './Comparison';
import { DecisionBar } from './DecisionBar';
import { listingFacts } from './facts';
import { FlagList } from './flags/FlagList';
import { MasterDetail, DetailPane, type DetailProps } from './MasterDetail';
import { BatchGrid } from './queue/BatchGrid';
import { ChoiceChip } from './queue/ChoiceChip';
import { EarlierNote } from './queue/EarlierNote';
import { categoryOptions, QueueFilters } from './queue/QueueFilters';
import { RecordLink } from './RecordLink';
import { TargetHeading } from './reports/TargetHeading';

export function ListingQueue() {
  const [isGrid, setGrid] = useState(false);
  return isGrid ? <BatchGrid onLeave={() => setGrid(false)} /> : <OneByOne onShowGrid={() => setGrid(true)} />;
}

function OneByOne({ onShowGrid }: { onShowGrid: () => void }) {
  const { t } = useWords();
  const filter = useQueueFilter();
  const pages = usePendingListingsQuery(filter);
  const title = t(Object.values(filter).some(Boolean) ? 'moderation.filter.noMatch' : 'moderation.noListings');
  return (
    <MasterDetail
      pages={pages}
      header={<QueueFilters onShowGrid={onShowGrid} />}
      empty={{ icon: mdiCheckAll, tone: 'success', title, hint: t('moderation.liveHint') }}
      renderRow={listing => <PendingHeading listing={listing} />}
      renderDetail={props => <PendingDetail {...props} listed={pages.items.find(({ id }) => id === props.id)} />}
    />
  );
}

const PendingHeading = memo(function PendingHeading({ listing }: { listing: PendingListing }) {
  const { t } = useWords();
  const span = spanText(useNow() - Date.parse(listing.submittedAt));
  const [cover] = listing.photos;
  return (
    <TargetHeading
      target={{ targetType: 'listing', title: listing.title, pictureUrl: cover ? photoPath(cover.key, 'thumb') : null }}
      caption={listing.shop.name}
    >
      <StatusPill label={t('moderation.waited', { span })} />
      {listing.published && <StatusPill label={t('moderation.edited')} tone="info" />}
      {listing.corrected && <StatusPill label={t('moderation.resubmitted')} tone="info" />}
      {listing.flags.length > 0 && <StatusPill label={t('moderation.flagged')} tone="danger" icon={mdiAlertOutline} />}
      {!listing.screened && <StatusPill label={t('flags.checking')} />}
    </TargetHeading>
  );
});

function PendingDetail({ id, onDone, listed }: DetailProps & { listed?: PendingListing }) {
  const { t } = useWords();
  const query = usePendingListingQuery(id, listed);
  if (failedWith(query.error, 'not_found')) {
    return (
      <EmptyState
        icon={mdiCheckAll}
        title={t('moderation.gone')}
        hint={t('moderation.goneHint')}
        action={{ label: t('moderation.next'), onPress: onDone }}
      />
    );
  }
  return <QueryView query={query}>{listing => <Review listing={listing} onDone={onDone} />}</QueryView>;
}

function Review({ listing, onDone }: { listing: PendingListing; onDone: () => void }) {
  const { t, language } = useWords();
  const [category, setCategory] = useState<CategoryId>();
  const deciding = useListingDecision(listing, onDone, category);
  const before = listing.corrected?.content ?? listing.published;
  const isOwn = useUser()?.shopId === listing.shopId;
  return (
    <DetailPane footer={isOwn ? <Callout text={t('moderation.ownShop')} /> : <DecisionBar {...deciding} />}>
      {!isOwn && <ColleagueNotice id={listing.id} onDone={onDone} />}
      <EarlierNote listing={listing} />
      <FlagList listing={listing} />
      <Panel>
        <PendingHeading listing={listing} />
        <Comparison
          before={before ? listingFacts(before, language) : undefined}
          after={listingFacts(listing, language)}
          captions={[t(listing.corrected?.content ? 'moderation.sentBack' : 'moderation.published'), t('moderation.submitted')]}
        />
        <Row wrap justify="space-between">
          {!isOwn && (
            <ChoiceChip title={t('moderation.approveIn')} options={categoryOptions(language)} value={category} onChoose={setCategory} />
          )}
          <RecordLink label={t('moderation.openShop')} section="shops" id={listing.shopId} />
        </Row>
      </Panel>
    </DetailPane>
  );
}
