import { serverNow } from '@marketplace/contract/clock';
import { LIMITS } from '@marketplace/contract/limits';
import { useState } from 'react';
import { DayField } from '../../components/forms/DayField';
import { AppText } from '../../components/ui/AppText';
import { useAbsenceForm } from '../../hooks/upkeep/useAbsenceForm';
import { useWords } from '../../hooks/useWords';
import { dayOf } from '../../utils/days';
import { EntrySheet } from '../business/FormParts';

export function AbsenceSheet({ onClose }: { onClose: () => void }) {
  const { t } = useWords();
  const form = useAbsenceForm(onClose);
  const [today] = useState(() => dayOf(serverNow()));
  return (
    <EntrySheet form={form} title={t('upkeep.absence.start')} onClose={onClose}>
      <AppText colour="muted">{t('upkeep.absence.effect')}</AppText>
      <DayField
        label={t('upkeep.absence.backOn')}
        among="future"
        today={today}
        value={form.values.day}
        error={form.problems.until === 'too_big' ? t('upkeep.absence.tooLong', { days: LIMITS.awayDaysMax }) : form.errorAt('until')}
        onChange={day => form.edit({ day })}
      />
    </EntrySheet>
  );
}
