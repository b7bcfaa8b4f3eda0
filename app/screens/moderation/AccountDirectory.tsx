import type { Account, AccountRecord } from '@marketplace/contract/api/moderationFields';
import { placeText } from '@marketplace/contract/cities';
import { LIMITS } from '@marketplace/contract/limits';
import { mdiAccountSearchOutline, mdiMagnify, mdiReplyOutline } from '@mdi/js';
import { useState } from 'react';
import { TextField } from '../../components/forms/TextField';
import { Button } from '../../components/ui/Button';
import { Panel } from '../../components/ui/Panel';
import { QueryView } from '../../components/ui/QueryView';
import { StatusPill } from '../../components/ui/StatusPill';
import { useAccountDecision } from '../../hooks/moderation/useDecisions';
import { useGo, useScreenParams } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { useAccountDirectoryQuery, useAccountRecordQuery } from '../../queries/moderation';
import { monthText } from '../../utils/time';
import { DecisionBar } from './DecisionBar';
import { LogEntry } from './DecisionLog';
import { MasterDetail, DetailPane } from './MasterDetail';
import { TargetHeading } from './reports/TargetHeading';
import { Tallies } from './Tallies';

const TALLIES = ['openOrders', 'completedOrders', 'cancelledOrders', 'openReports', 'upheldReports', 'dismissedReports'] as const;

export function AccountDirectory() {
  const { t } = useWords();
  const [, setParams] = useScreenParams('Moderation');
  const [q, setQ] = useState('');

  function search(typed: string) {
    setQ(typed);
    // Closes the open account, or it would stay beside the new results with its Suspend button.
    setParams({ id: undefined });
  }

  return (
    <MasterDetail
      pages={useAccountDirectoryQuery(q)}
      header={
        <TextField
          label={t('moderation.findAccount')}
          hideLabel
          placeholder={t('moderation.findAccount')}
          icon={mdiMagnify}
          value={q}
          onChangeText={search}
          maxLength={LIMITS.nameMax}
        />
      }
      empty={{
        icon: mdiAccountSearchOutline,
        title: t(q ? 'moderation.noAccounts' : 'moderation.noAnswers'),
        hint: t('moderation.accountsHint'),
      }}
      renderRow={account => <AccountHeading account={account} />}
      renderDetail={({ id }) => <AccountDetail id={id} />}
    />
  );
}

function AccountHeading({ account }: { account: Account }) {
  const { t } = useWords();
  const caption = [
    t('moderation.numberEnding', { digits: account.phoneEnding }),
    placeText(account.city),
    t('moderation.since', { month: monthText(account.createdAt) }),
  ];
  return (
    <TargetHeading
      target={{ targetType: 'account', title: account.name || t('moderation.detail.accounts'), pictureUrl: account.avatarUrl }}
      caption={caption.filter(Boolean).join(' · ')}
    >
      {account.role === 'moderator' && <StatusPill label={t('accounts.moderator')} tone="info" />}
      {account.suspended && <StatusPill label={t('reports.action.suspend_account')} tone="danger" />}
      {account.answered && <StatusPill label={t('moderation.personAnswered')} tone="info" icon={mdiReplyOutline} />}
    </TargetHeading>
  );
}

function AccountDetail({ id }: { id: string }) {
  const query = useAccountRecordQuery(id);
  return <QueryView query={query}>{record => <AccountRecordView record={record} />}</QueryView>;
}

function AccountRecordView({ record }: { record: AccountRecord }) {
  const { t } = useWords();
  const go = useGo();
  const deciding = useAccountDecision(record);
  const { shopId } = record;
  return (
    <DetailPane footer={deciding.choices.length > 0 && <DecisionBar key={record.decisions[0]?.id} {...deciding} />}>
      <Panel>
        <AccountHeading account={record} />
        <Tallies names={TALLIES} record={record} />
        {shopId && (
          <Button
            label={t('moderation.openShop')}
            variant="plain"
            compact
            onPress={() => go.to('Moderation', { section: 'shops', id: shopId })}
          />
        )}
      </Panel>
      {record.decisions.map(decision => (
        <LogEntry key={decision.id} decision={decision} />
      ))}
    </DetailPane>
  );
}
