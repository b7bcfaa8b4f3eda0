import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Row } from '../../../components/ui/Layout';
import type { useWaitingReports } from '../../../hooks/moderation/reports/useWaitingReports';
import { useWords } from '../../../hooks/useWords';

export function WaitingReports({ reports, drop }: ReturnType<typeof useWaitingReports>) {
  const { t } = useWords();
  return reports.map(({ target, reason }) => (
    <Callout
      key={target.id}
      title={t('signIn.reportWaits')}
      text={[t(`reports.reason.${reason}`), target.title].filter(Boolean).join(' · ')}
    >
      <Row>
        <Button variant="plain" compact label={t('signIn.dropReport')} onPress={() => drop(target.id)} />
      </Row>
    </Callout>
  ));
}
