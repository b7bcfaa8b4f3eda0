import type { PendingListing } from '@marketplace/contract/api/moderation';
import { photoPath } from '@marketplace/contract/references';
import { mdiAlertOutline, mdiCheckAll } from '@mdi/js';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { EmptyState } from '../../components/ui/EmptyState';
import { Panel } from '../../components/ui/Panel';
import { QueryView } from '../../components/ui/QueryView';
import { StatusPill } from '../../components/ui/StatusPill';
import { useUser } from '../../hooks/accounts/useUser';
import { useListingDecision } from '../../hooks/moderation/useDecisions';
import { useGo } from '../../hooks/useGo';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { usePendingListingQuery, usePendingListingsQuery } from '../../queries/moderation';
import { failedWith } from '../../utils/failure';
import { spanText } from '../../utils/time';
import { Comparison } from './Comparison';
import { DecisionBar } from './DecisionBar';
import { listingFacts } from './facts';
import { FlagList } from './flags/FlagList';
import { MasterDetail, DetailPane, type DetailProps } from './MasterDetail';
import { TargetHeading } from './reports/TargetHeading';

export function ListingQueue() {
  const { t } = useWords();
  const pages = usePendingListingsQuery();
  return (
    <MasterDetail
      pages={pages}
      empty={{ icon: mdiCheckAll, tone: 'success', title: t('moderation.noListings'), hint: t('moderation.liveHint') }}
      renderRow={listing => <PendingHeading listing={listing} />}
      renderDetail={props => <PendingDetail {...props} listed={pages.items.find(({ id }) => id === props.id)} />}
    />
  );
}

function PendingHeading({ listing }: { listing: PendingListing }) {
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
      {listing.flags.length > 0 && <StatusPill label={t('moderation.flagged')} tone="danger" icon={mdiAlertOutline} />}
      {!listing.screened && <StatusPill label={t('flags.checking')} />}
    </TargetHeading>
  );
}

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
  const go = useGo();
  const deciding = useListingDecision(listing, onDone);
  const isOwn = useUser()?.shopId === listing.shopId;
  return (
    <DetailPane footer={isOwn ? <Callout text={t('moderation.ownShop')} /> : <DecisionBar {...deciding} />}>
      <FlagList listing={listing} />
      <Panel>
        <PendingHeading listing={listing} />
        <Comparison
          before={listing.published ? listingFacts(listing.published, language) : undefined}
          after={listingFacts(listing, language)}
          captions={[t('moderation.published'), t('moderation.submitted')]}
        />
        <Button
          label={t('moderation.openShop')}
          variant="plain"
          compact
          onPress={() => go.to('Moderation', { section: 'shops', id: listing.shopId })}
        />
      </Panel>
    </DetailPane>
  );
}
