import { mdiPauseCircleOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Row } from '../../components/ui/Layout';
import { useUser } from '../../hooks/accounts/useUser';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { useShopQuery } from '../../queries/shops';
import { useComeBackMutation, useUnconfirmedTotal } from '../../queries/upkeep';
import { dateText } from '../../utils/time';
import { AbsenceSheet } from './AbsenceSheet';

interface Props {
  /** Another action on the stall, which shares the first row. */
  beside: ReactNode;
}

function Absence({ beside }: Props) {
  const { t } = useWords();
  const awayUntil = useShopQuery(useUser()?.shopId ?? '', { persist: true }).data?.awayUntil;
  const comeBack = useComeBackMutation();
  const [isChoosing, setChoosing] = useState(false);
  const choose = () => setChoosing(true);
  return (
    <>
      <Row wrap justify="space-between">
        {beside}
        {!awayUntil && <Button label={t('upkeep.absence.start')} icon={mdiPauseCircleOutline} variant="plain" compact onPress={choose} />}
      </Row>
      {awayUntil && (
        <Callout tone="warning" title={t('upkeep.absence.until', { date: dateText(awayUntil) })} text={t('upkeep.absence.effect')}>
          <Row wrap>
            <Button label={t('upkeep.absence.end')} compact busy={comeBack.isPending} onPress={() => comeBack.mutate({})} />
            <Button label={t('upkeep.absence.change')} variant="secondary" compact onPress={choose} />
          </Row>
        </Callout>
      )}
      {isChoosing && <AbsenceSheet onClose={() => setChoosing(false)} />}
    </>
  );
}

/** What concerns all of a seller's listings: their absence, and those to confirm. */
export function StallStatus({ beside }: Props) {
  const { t } = useWords();
  const go = useGo();
  const count = useUnconfirmedTotal();
  return (
    <>
      <Absence beside={beside} />
      {count > 0 && (
        <Callout text={t('notices.unconfirmed', { count })}>
          <Button label={t('upkeep.availability.answer')} variant="secondary" compact onPress={() => go.to('StillAvailable')} />
        </Callout>
      )}
    </>
  );
}
