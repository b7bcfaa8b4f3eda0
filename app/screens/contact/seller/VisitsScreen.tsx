import type { VisitCounts, Visits } from '@marketplace/contract/api/contact';
import { numberText } from '@marketplace/contract/formats';
import { mdiEyeOutline, mdiPhone, mdiWhatsapp } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { ChipTabs } from '../../../components/ui/ChipTabs';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Layout';
import { Panel } from '../../../components/ui/Panel';
import { QueryView } from '../../../components/ui/QueryView';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useWords } from '../../../hooks/useWords';
import { useVisitsQuery } from '../../../queries/taps';
import { dateText } from '../../../utils/time';
import { forSellers } from '../../business/forSellers';
import { TappedListing } from './TappedListing';
import { middayOf, VisitsChart } from './VisitsChart';

const PERIODS = ['7', '30'];
const LISTINGS_SHOWN = 30;
const COUNTERS = [
  { name: 'views', icon: mdiEyeOutline },
  { name: 'callTaps', icon: mdiPhone },
  { name: 'whatsappTaps', icon: mdiWhatsapp },
] as const;

export const VisitsScreen = forSellers(function VisitFigures() {
  const { t } = useWords();
  const [period, setPeriod] = useState('7');
  const query = useVisitsQuery(Number(period), LISTINGS_SHOWN);
  const options = PERIODS.map(value => ({ value, label: t('contact.visits.lastDays', { days: value }) }));
  return (
    <ScreenFrame title={t('contact.visits.title')}>
      <ChipTabs label={t('contact.visits.period')} options={options} value={period} onChange={setPeriod} />
      <QueryView query={query}>{visits => <Figures {...visits} />}</QueryView>
    </ScreenFrame>
  );
});

function Figures({ days, listings }: Visits) {
  const { t } = useWords();
  return (
    <>
      <Panel>
        <VisitsChart days={days} />
        <AppText variant="caption" colour="muted">
          {t('contact.visits.counting')}
        </AppText>
      </Panel>
      <Panel title={t('contact.visits.byListing')}>
        {listings.length === 0 && <AppText colour="muted">{t('contact.visits.none')}</AppText>}
        {listings.map(({ listing, ...counts }) => (
          <Row key={listing?.id ?? 'shop'}>
            <TappedListing listing={listing}>
              <Counts {...counts} />
            </TappedListing>
          </Row>
        ))}
      </Panel>
      <Panel title={t('contact.visits.byDay')} gap="sm">
        {[...days].reverse().map(({ day, ...counts }) => (
          <Row key={day} wrap justify="space-between">
            <AppText variant="small">{dateText(middayOf(day))}</AppText>
            <Counts {...counts} />
          </Row>
        ))}
      </Panel>
    </>
  );
}

function Counts(counts: VisitCounts) {
  const { t, language } = useWords();
  return (
    <Row wrap accessible role="img" aria-label={t('contact.visits.counts', counts)}>
      {COUNTERS.map(({ name, icon }) => (
        <Row key={name} gap="xs" style={styles.count}>
          <Icon path={icon} size={16} colour="muted" />
          <AppText variant="label">{numberText(counts[name], language)}</AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ count: { minWidth: 48 } });
