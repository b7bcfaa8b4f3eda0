import type { Account, AccountRecord } from '@marketplace/contract/api/moderation';
import { placeText } from '@marketplace/contract/cities';
import { LIMITS } from '@marketplace/contract/limits';
import { mdiAccountSearchOutline, mdiMagnify, mdiReplyOutline } from '@mdi/js';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { StatusPill } from '../../components/StatusPill';
import { TextField } from '../../components/TextField';
import { usePages } from '../../hooks/api/usePages';
import { useReply } from '../../hooks/api/useReply';
import { useAccountDecision } from '../../hooks/staff/useDecisions';
import { useGo, useScreenParams } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { monthText } from '../../utils/time';
import { TargetHeading } from '../reports/TargetHeading';
import { DecisionBar } from './DecisionBar';
import { LogEntry } from './DecisionLog';
import { Desk, DeskPane } from './Desk';
import { Tallies } from './Tallies';

const TALLIES = ['openOrders', 'completedOrders', 'cancelledOrders'] as const;

export function AccountDesk() {
  const { t } = useWords();
  const [, setParams] = useScreenParams('Staff');
  const [q, setQ] = useState('');

  function search(typed: string) {
    setQ(typed);
    // Or the last account found would stay beside the new results, with its Suspend button.
    setParams({ id: undefined });
  }

  return (
    <Desk
      pages={usePages('GET /moderation/accounts', { query: { q }, keepPrevious: true })}
      header={
        <TextField
          label={t('staff.findAccount')}
          hideLabel
          placeholder={t('staff.findAccount')}
          icon={mdiMagnify}
          value={q}
          onChangeText={search}
          maxLength={LIMITS.nameMax}
        />
      }
      empty={{ icon: mdiAccountSearchOutline, title: t(q ? 'staff.noAccounts' : 'staff.noAnswers'), hint: t('staff.accountsHint') }}
      renderRow={account => <AccountHeading account={account} />}
      renderDetail={({ id }) => <AccountDetail id={id} />}
    />
  );
}

function AccountHeading({ account }: { account: Account }) {
  const { t } = useWords();
  const caption = [
    t('staff.numberEnding', { digits: account.phoneEnding }),
    placeText(account.city),
    t('staff.since', { month: monthText(account.createdAt) }),
  ];
  return (
    <TargetHeading
      target={{ targetType: 'account', title: account.name || t('staff.detail.accounts'), pictureUrl: account.avatarUrl }}
      caption={caption.filter(Boolean).join(' · ')}
    >
      {account.role === 'moderator' && <StatusPill label={t('account.moderator')} tone="info" />}
      {account.suspended && <StatusPill label={t('reports.action.suspend_account')} tone="danger" />}
      {account.answered && <StatusPill label={t('staff.personAnswered')} tone="info" icon={mdiReplyOutline} />}
    </TargetHeading>
  );
}

function AccountDetail({ id }: { id: string }) {
  const query = useReply('GET /moderation/accounts/:id', { params: { id }, staleTime: 0 });
  return <QueryView query={query}>{record => <AccountRecordView record={record} />}</QueryView>;
}

function AccountRecordView({ record }: { record: AccountRecord }) {
  const { t } = useWords();
  const go = useGo();
  const deciding = useAccountDecision(record);
  const { shopId } = record;
  return (
    <DeskPane footer={deciding.choices.length > 0 && <DecisionBar {...deciding} />}>
      <Panel>
        <AccountHeading account={record} />
        <Tallies names={TALLIES} record={record} />
        {shopId && (
          <Button label={t('staff.openShop')} variant="plain" compact onPress={() => go.to('Staff', { section: 'shops', id: shopId })} />
        )}
      </Panel>
      {record.decisions.map(decision => (
        <LogEntry key={decision.id} decision={decision} />
      ))}
    </DeskPane>
  );
}
