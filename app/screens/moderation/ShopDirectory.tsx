import type { ShopRecord } from '@marketplace/contract/api/moderationFields';
import type { Shop } from '@marketplace/contract/api/shops';
import { placeText } from '@marketplace/contract/cities';
import { LIMITS } from '@marketplace/contract/limits';
import { mdiCheckDecagram, mdiMagnify, mdiStoreSearchOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { TextField } from '../../components/forms/TextField';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Panel } from '../../components/ui/Panel';
import { QueryView } from '../../components/ui/QueryView';
import { StatusPill } from '../../components/ui/StatusPill';
import { useUser } from '../../hooks/accounts/useUser';
import { useShopDecision, useShopReset } from '../../hooks/moderation/useDecisions';
import { useWords } from '../../hooks/useWords';
import { useDecisionLogQuery, useShopDirectoryQuery, useShopRecordQuery } from '../../queries/moderation';
import { monthText } from '../../utils/time';
import { DecisionBar } from './DecisionBar';
import { LogEntry } from './DecisionLog';
import { MasterDetail, DetailPane } from './MasterDetail';
import { RecordLink } from './RecordLink';
import { TargetHeading } from './reports/TargetHeading';
import { Tallies } from './Tallies';

const TALLIES = ['liveListings', 'openCases', 'dismissedCases', 'corrections', 'removedListings', 'suspensions'] as const;

export function ShopDirectory() {
  const { t } = useWords();
  const [q, setQ] = useState('');
  return (
    <MasterDetail
      pages={useShopDirectoryQuery(q)}
      header={
        <TextField
          label={t('moderation.findShop')}
          hideLabel
          placeholder={t('moderation.findShop')}
          icon={mdiMagnify}
          value={q}
          onChangeText={setQ}
          maxLength={LIMITS.queryMax}
        />
      }
      empty={{ icon: mdiStoreSearchOutline, title: t('moderation.noShops') }}
      renderRow={shop => <ShopHeading shop={shop} />}
      renderDetail={({ id }) => <ShopDetail id={id} />}
    />
  );
}

function ShopHeading({ shop }: { shop: Shop }) {
  const { t } = useWords();
  const caption = [placeText(shop.city), t('moderation.since', { month: monthText(shop.createdAt) })].filter(Boolean).join(' · ');
  return (
    <TargetHeading target={{ targetType: 'shop', title: shop.name, pictureUrl: shop.avatarUrl }} caption={caption}>
      {shop.verified && <StatusPill label={t('moderation.verified')} tone="info" icon={mdiCheckDecagram} />}
      {shop.suspended && <StatusPill label={t('moderation.suspended')} tone="danger" />}
    </TargetHeading>
  );
}

export function ShopRecordPanel({ record, children }: { record: ShopRecord; children?: ReactNode }) {
  const { t } = useWords();
  return (
    <Panel title={t('moderation.record')}>
      <ShopHeading shop={record} />
      <Tallies names={TALLIES} record={record} />
      {children}
      <RecordLink label={t('moderation.openAccount')} section="accounts" id={record.ownerId} />
    </Panel>
  );
}

function ShopDetail({ id }: { id: string }) {
  const { t } = useWords();
  const query = useShopRecordQuery(id);
  const log = useDecisionLogQuery({ shopId: id });
  return (
    <QueryView query={query}>
      {record => (
        <DetailPane
          footer={(record.verified || !record.suspended) && <ShopBar key={[record.verified, record.suspended].join()} record={record} />}
        >
          <ShopRecordPanel record={record}>
            <ResetBar key={[record.name, record.avatarUrl].join()} record={record} />
          </ShopRecordPanel>
          <QueryView query={log}>
            {() => log.items.map(decision => <LogEntry key={decision.id} decision={decision} linksToCase />)}
          </QueryView>
          {log.hasNextPage && (
            <Button label={t('moderation.older')} variant="plain" busy={log.isFetchingNextPage} onPress={() => log.fetchNextPage()} />
          )}
        </DetailPane>
      )}
    </QueryView>
  );
}

function ResetBar({ record }: { record: ShopRecord }) {
  const deciding = useShopReset(record);
  return useUser()?.shopId !== record.id && <DecisionBar {...deciding} />;
}

function ShopBar({ record }: { record: ShopRecord }) {
  const { t } = useWords();
  const deciding = useShopDecision(record);
  return useUser()?.shopId === record.id ? <Callout text={t('moderation.ownShop')} /> : <DecisionBar {...deciding} />;
}
