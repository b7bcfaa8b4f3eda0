import { mdiPhoneIncomingOutline } from '@mdi/js';
import { SectionHeading } from '../../../components/listing/SectionHeading';
import { AppText } from '../../../components/ui/AppText';
import { Column } from '../../../components/ui/Layout';
import { PagedList } from '../../../components/ui/PagedList';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useSoldMarking } from '../../../hooks/listings/selling/useSoldMarking';
import { useWords } from '../../../hooks/useWords';
import { useCallRequestsQuery } from '../../../queries/callRequests';
import { useTapsQuery } from '../../../queries/taps';
import { dateText } from '../../../utils/time';
import { forSellers } from '../../business/forSellers';
import { NoNumberReminder } from '../../shops/NoNumberReminder';
import { CallRequests } from './CallRequests';
import { TapRow } from './TapRow';

export const TapsScreen = forSellers(function Taps() {
  const { t } = useWords();
  const taps = useTapsQuery();
  const requests = useCallRequestsQuery();
  const selling = useSoldMarking();
  const dates = taps.items.map(({ createdAt }) => dateText(createdAt));
  return (
    <ScreenFrame title={t('contact.received')} scrolls={false}>
      <PagedList
        pages={{ ...taps, refetch: () => Promise.all([taps.refetch(), requests.refetch()]) }}
        header={
          <Column>
            <NoNumberReminder />
            <CallRequests requests={requests} />
            {taps.items.length > 0 && <SectionHeading title={t('contact.taps.latest')} hint={t('contact.taps.explained')} />}
          </Column>
        }
        renderItem={(tap, index) => (
          <Column gap="sm">
            {dates[index] !== dates[index - 1] && (
              <AppText variant="label" colour="muted" level={3}>
                {dates[index]}
              </AppText>
            )}
            <TapRow tap={tap} selling={selling} />
          </Column>
        )}
        empty={{ icon: mdiPhoneIncomingOutline, title: t('contact.taps.none'), hint: t('contact.taps.noneHint') }}
      />
    </ScreenFrame>
  );
});
