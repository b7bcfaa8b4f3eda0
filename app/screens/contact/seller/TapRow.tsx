import type { ReceivedTap } from '@marketplace/contract/api/contact';
import type { Channel } from '@marketplace/contract/contact/contactLinks';
import { mdiPhone, mdiWhatsapp } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Layout';
import { Panel } from '../../../components/ui/Panel';
import type { useSoldMarking } from '../../../hooks/listings/selling/useSoldMarking';
import { useWidth } from '../../../hooks/useWidth';
import { useWords } from '../../../hooks/useWords';
import { SPACE } from '../../../utils/theme';
import { timeText } from '../../../utils/time';
import { TappedListing } from './TappedListing';

const MARKS = { call: { path: mdiPhone, colour: 'primary' }, whatsapp: { path: mdiWhatsapp, colour: 'success' } } as const;

export function ChannelLine({ channel, text }: { channel: Channel; text: string }) {
  return (
    <Row gap="xs">
      <Icon {...MARKS[channel]} size={16} />
      <AppText variant="tag" colour={MARKS[channel].colour} grow>
        {text}
      </AppText>
    </Row>
  );
}

export function TapRow({ tap, selling }: { tap: ReceivedTap; selling: ReturnType<typeof useSoldMarking> }) {
  const { t } = useWords();
  const { isPhone, isCramped } = useWidth();
  const { channel, createdAt, listing } = tap;
  const { markSold } = selling;
  return (
    <Panel style={styles.panel}>
      <Row wrap>
        <TappedListing listing={listing}>
          <ChannelLine channel={channel} text={`${t(`contact.taps.channel.${channel}`)} · ${timeText(createdAt)}`} />
        </TappedListing>
        {listing?.state === 'live' && (
          <Button
            compact
            variant="tonal"
            label={t('selling.mine.action.markSold')}
            aria-label={t('contact.taps.markSold', { title: listing.title })}
            busy={markSold.isPending && markSold.variables.params.id === listing.id}
            onPress={() => markSold.mutate({ params: { id: listing.id } })}
            style={isPhone && !isCramped && styles.narrow}
          />
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { padding: SPACE.sm }, narrow: { maxWidth: 96 } });
