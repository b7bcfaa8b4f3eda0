import type { Flag, PendingListing } from '@marketplace/contract/api/moderation';
import { photoPath } from '@marketplace/contract/references';
import { mdiAlertOutline, mdiCheckAll } from '@mdi/js';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { StatusPill } from '../../components/StatusPill';
import { usePages } from '../../hooks/api/usePages';
import { useReply } from '../../hooks/api/useReply';
import { useUser } from '../../hooks/session/useUser';
import { useListingDecision } from '../../hooks/staff/useDecisions';
import { useGo } from '../../hooks/useGo';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { failedWith } from '../../utils/failure';
import { spanText } from '../../utils/time';
import { TargetHeading } from '../reports/TargetHeading';
import { Comparison } from './Comparison';
import { DecisionBar } from './DecisionBar';
import { Desk, DeskPane, type DetailProps } from './Desk';
import { listingFacts } from './facts';
import { PhotoStrip } from './PhotoStrip';

export function ListingDesk() {
  const { t } = useWords();
  const pages = usePages('GET /moderation/listings');
  return (
    <Desk
      pages={pages}
      empty={{ icon: mdiCheckAll, tone: 'success', title: t('staff.noListings'), hint: t('staff.liveHint') }}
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
      <StatusPill label={t('staff.waited', { span })} />
      {listing.published && <StatusPill label={t('staff.edited')} tone="info" />}
      {listing.flags.length > 0 && <StatusPill label={t('staff.flagged')} tone="danger" icon={mdiAlertOutline} />}
    </TargetHeading>
  );
}

function PendingDetail({ id, onDone, listed }: DetailProps & { listed?: PendingListing }) {
  const { t } = useWords();
  const query = useReply('GET /moderation/listings/:id', { params: { id }, placeholderData: listed, gcTime: 0 });
  if (failedWith(query.error, 'not_found')) {
    return (
      <EmptyState
        icon={mdiCheckAll}
        title={t('staff.gone')}
        hint={t('staff.goneHint')}
        action={{ label: t('staff.next'), onPress: onDone }}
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
    <DeskPane footer={isOwn ? <Callout text={t('staff.ownShop')} /> : <DecisionBar {...deciding} />}>
      {listing.flags.map((flag, index) => (
        <FlagCallout key={index} flag={flag} />
      ))}
      <Panel>
        <PendingHeading listing={listing} />
        <Comparison
          before={listing.published ? listingFacts(listing.published, language) : undefined}
          after={listingFacts(listing, language)}
          captions={[t('staff.published'), t('staff.submitted')]}
        />
        <Button
          label={t('staff.openShop')}
          variant="plain"
          compact
          onPress={() => go.to('Staff', { section: 'shops', id: listing.shopId })}
        />
      </Panel>
    </DeskPane>
  );
}

function FlagCallout({ flag }: { flag: Flag }) {
  const { t } = useWords();
  const go = useGo();
  const namesShop = 'shopId' in flag;
  const photos = flag.kind === 'removed_photo' && ({ thisPhoto: flag.photoKey, removedPhoto: flag.removedKey } as const);
  return (
    <Callout tone="warning" title={t(`staff.flag.${flag.kind}`, { name: namesShop && flag.shopName })} text={t('staff.flagHint')}>
      <Row wrap align="flex-end">
        {photos &&
          (['thisPhoto', 'removedPhoto'] as const).map(side => (
            <Column key={side} gap="xxs">
              <AppText variant="caption">{t(`staff.${side}`)}</AppText>
              <PhotoStrip photos={[{ key: photos[side] }]} />
            </Column>
          ))}
        <Button
          label={t(namesShop ? 'staff.openShop' : 'staff.openCase')}
          variant="secondary"
          compact
          onPress={() => go.to('Staff', namesShop ? { section: 'shops', id: flag.shopId } : { section: 'cases', id: flag.caseId })}
        />
      </Row>
    </Callout>
  );
}
