import { LIMITS } from '@marketplace/contract/limits';
import { useState } from 'react';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { TextField } from '../../components/forms/TextField';
import { AppText } from '../../components/ui/AppText';
import { ListRow } from '../../components/ui/ListRow';
import { Panel } from '../../components/ui/Panel';
import { useStandingApprovalForm } from '../../hooks/upkeep/useStandingApprovalForm';
import { useWords } from '../../hooks/useWords';
import { useStandingApprovalQuery } from '../../queries/priceEdits';
import { EntrySheet } from '../business/FormParts';

function RuleSheet({ percent, onClose }: { percent: number | null; onClose: () => void }) {
  const { t } = useWords();
  const form = useStandingApprovalForm(percent, onClose);
  return (
    <EntrySheet form={form} title={t('upkeep.standing.title')} onClose={onClose}>
      <AppText colour="muted">{t('upkeep.standing.effect')}</AppText>
      <ChoiceRow
        kind="switch"
        flush
        label={t('upkeep.standing.enable')}
        checked={form.values.isOn}
        onChange={isOn => form.edit({ isOn })}
      />
      {form.values.isOn && (
        <TextField
          label={t('upkeep.standing.bound')}
          hint={t('upkeep.standing.boundHint')}
          inputMode="numeric"
          suffix="%"
          value={form.values.bound}
          error={form.problems.percent && t('selling.problem.stock', { max: LIMITS.standingApprovalPercentMax })}
          onChangeText={bound => form.edit({ bound })}
        />
      )}
    </EntrySheet>
  );
}

export function StandingApproval() {
  const { t } = useWords();
  const rule = useStandingApprovalQuery().data;
  const [isOpen, setOpen] = useState(false);
  if (!rule) return null;
  const { percent } = rule;
  return (
    <>
      <Panel rows>
        <ListRow
          title={t('upkeep.standing.title')}
          subtitle={percent ? t('upkeep.standing.on', { percent }) : t('upkeep.standing.off')}
          onPress={() => setOpen(true)}
        />
      </Panel>
      {isOpen && <RuleSheet percent={percent} onClose={() => setOpen(false)} />}
    </>
  );
}
