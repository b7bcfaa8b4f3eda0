import type { CallRequest } from '@marketplace/contract/api/contact';
import { networkOf } from '@marketplace/contract/networks';
import { phoneText } from '@marketplace/contract/phone';
import { mdiPhone, mdiWhatsapp } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../../components/listing/SectionHeading';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ErrorState } from '../../../components/ui/ErrorState';
import { Column, Row } from '../../../components/ui/Layout';
import { Panel } from '../../../components/ui/Panel';
import { useCallBack } from '../../../hooks/contact/useCallBack';
import { useWords } from '../../../hooks/useWords';
import type { Pages } from '../../../queries/useApiInfiniteQuery';
import { ageText } from '../../../utils/time';
import { TappedListing } from './TappedListing';

/** The buyers who wait for the seller's call. Nothing when there are none. */
export function CallRequests({ requests }: { requests: Pages<CallRequest> }) {
  const { t } = useWords();
  if (requests.isError && !requests.data) return <ErrorState error={requests.error} onRetry={() => requests.refetch()} />;
  if (requests.items.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeading title={t('contact.request.waiting')} />
      {requests.items.map(request => (
        <RequestCard key={request.id} request={request} />
      ))}
      {requests.hasNextPage && (
        <Button
          variant="plain"
          label={t('contact.request.more')}
          busy={requests.isFetchingNextPage}
          onPress={() => requests.fetchNextPage()}
        />
      )}
    </Column>
  );
}

function RequestCard({ request }: { request: CallRequest }) {
  const { t } = useWords();
  const { name, phone, createdAt, listing } = request;
  const { call, whatsapp, clear, isClearing } = useCallBack(request);
  return (
    <Panel gap="sm">
      <View>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="small" colour="muted" selectable>
          {[phoneText(phone), networkOf(phone), ageText(createdAt)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Row>
        <TappedListing listing={listing} />
      </Row>
      <Row wrap>
        <Button compact icon={mdiPhone} label={t('contact.call')} onPress={call} style={styles.button} />
        <Button compact variant="tonal" icon={mdiWhatsapp} label={t('contact.whatsapp')} onPress={whatsapp} style={styles.button} />
        <Button compact variant="plain" label={t('contact.request.done')} busy={isClearing} onPress={clear} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
