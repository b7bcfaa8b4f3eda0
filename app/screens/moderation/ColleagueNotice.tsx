import { mdiAccountClockOutline } from '@mdi/js';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { useClaim } from '../../hooks/moderation/useClaim';
import { useWords } from '../../hooks/useWords';
import type { DetailProps } from './MasterDetail';

/** Claims the open listing or case, and says so if a colleague has it. */
export function ColleagueNotice({ id, onDone }: DetailProps) {
  const { t } = useWords();
  if (!useClaim(id)) return null;
  return (
    <Callout icon={mdiAccountClockOutline} text={t('moderation.colleague')}>
      <Button label={t('moderation.next')} variant="secondary" compact onPress={onDone} />
    </Callout>
  );
}
