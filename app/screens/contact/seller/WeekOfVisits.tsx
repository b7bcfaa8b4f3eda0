import { mdiChartBar, mdiPhoneIncomingOutline } from '@mdi/js';
import { Column } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/ListRow';
import { Panel } from '../../../components/ui/Panel';
import { QueryView } from '../../../components/ui/QueryView';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { useVisitsQuery } from '../../../queries/taps';
import { VisitsChart } from './VisitsChart';

const DAYS = 7;
const CHART_HEIGHT = 204;

/** For My business. */
export function WeekOfVisits() {
  const { t } = useWords();
  const go = useGo();
  const query = useVisitsQuery(DAYS, 1);
  return (
    <Panel rows title={t('contact.visits.lastDays', { days: DAYS })}>
      <Column padding="md">
        <QueryView query={query} skeleton={<Skeleton height={CHART_HEIGHT} />}>
          {({ days }) => <VisitsChart days={days} />}
        </QueryView>
      </Column>
      <ListRow icon={mdiChartBar} title={t('contact.visits.details')} onPress={() => go.to('Visits')} />
      <ListRow icon={mdiPhoneIncomingOutline} title={t('contact.received')} onPress={() => go.to('Taps')} />
    </Panel>
  );
}
