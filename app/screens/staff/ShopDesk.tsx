import type { ShopRecord } from '@marketplace/contract/api/moderation';
import type { Shop } from '@marketplace/contract/api/shops';
import { placeText } from '@marketplace/contract/cities';
import { LIMITS } from '@marketplace/contract/limits';
import { mdiCheckDecagram, mdiMagnify, mdiStoreSearchOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Panel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { StatusPill } from '../../components/StatusPill';
import { TextField } from '../../components/TextField';
import { usePages } from '../../hooks/api/usePages';
import { useReply } from '../../hooks/api/useReply';
import { useUser } from '../../hooks/session/useUser';
import { useBadgeDecision } from '../../hooks/staff/useDecisions';
import { useWords } from '../../hooks/useWords';
import { monthText } from '../../utils/time';
import { TargetHeading } from '../reports/TargetHeading';
import { DecisionBar } from './DecisionBar';
import { LogEntry } from './DecisionLog';
import { Desk, DeskPane } from './Desk';
import { Tallies } from './Tallies';

const TALLIES = ['liveListings', 'openCases', 'dismissedCases', 'corrections', 'removedListings', 'suspensions'] as const;

export function ShopDesk() {
  const { t } = useWords();
  const [q, setQ] = useState('');
  return (
    <Desk
      pages={usePages('GET /moderation/shops', { query: { q }, keepPrevious: true })}
      header={
        <TextField
          label={t('staff.findShop')}
          hideLabel
          placeholder={t('staff.findShop')}
          icon={mdiMagnify}
          value={q}
          onChangeText={setQ}
          maxLength={LIMITS.nameMax}
        />
      }
      empty={{ icon: mdiStoreSearchOutline, title: t('staff.noShops') }}
      renderRow={shop => <ShopHeading shop={shop} />}
      renderDetail={({ id }) => <ShopDetail id={id} />}
    />
  );
}

function ShopHeading({ shop }: { shop: Shop }) {
  const { t } = useWords();
  const caption = [placeText(shop.city), t('staff.since', { month: monthText(shop.createdAt) })].filter(Boolean).join(' · ');
  return (
    <TargetHeading target={{ targetType: 'shop', title: shop.name, pictureUrl: shop.avatarUrl }} caption={caption}>
      {shop.verified && <StatusPill label={t('staff.verified')} tone="info" icon={mdiCheckDecagram} />}
      {shop.suspended && <StatusPill label={t('staff.suspended')} tone="danger" />}
    </TargetHeading>
  );
}

export function ShopRecordPanel({ record, children }: { record: ShopRecord; children?: ReactNode }) {
  const { t } = useWords();
  return (
    <Panel title={t('staff.record')}>
      <ShopHeading shop={record} />
      <Tallies names={TALLIES} record={record} />
      {children}
    </Panel>
  );
}

function ShopDetail({ id }: { id: string }) {
  const { t } = useWords();
  const query = useReply('GET /moderation/shops/:id', { params: { id } });
  const log = usePages('GET /moderation/decisions', { query: { shopId: id } });
  return (
    <QueryView query={query}>
      {record => (
        <DeskPane footer={(record.verified || !record.suspended) && <BadgeBar key={String(record.verified)} record={record} />}>
          <ShopRecordPanel record={record} />
          <QueryView query={log}>
            {() => log.items.map(decision => <LogEntry key={decision.id} decision={decision} linksToCase />)}
          </QueryView>
          {log.hasNextPage && (
            <Button label={t('staff.older')} variant="plain" busy={log.isFetchingNextPage} onPress={() => log.fetchNextPage()} />
          )}
        </DeskPane>
      )}
    </QueryView>
  );
}

function BadgeBar({ record }: { record: ShopRecord }) {
  const { t } = useWords();
  const deciding = useBadgeDecision(record);
  return useUser()?.shopId === record.id ? <Callout text={t('staff.ownShop')} /> : <DecisionBar {...deciding} />;
}
