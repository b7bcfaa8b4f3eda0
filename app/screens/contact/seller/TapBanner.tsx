import type { ReceivedTap } from '@marketplace/contract/api/contact';
import { mdiClose } from '@mdi/js';
import { View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Layout';
import { themedStyles } from '../../../hooks/useTheme';
import { useWords } from '../../../hooks/useWords';
import { CONTENT_WIDTH, SPACE } from '../../../utils/theme';
import { TappedListing } from './TappedListing';
import { ChannelLine } from './TapRow';

/** Above whatever screen the seller has open, so that they know what the call is about as they answer it. */
export function TapBanner({ tap, onClose }: { tap: ReceivedTap; onClose: () => void }) {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <View role="alert" style={styles.band}>
      <Row gap="none" style={styles.content}>
        <TappedListing listing={tap.listing}>
          <ChannelLine channel={tap.channel} text={t(`contact.taps.fresh.${tap.channel}`)} />
        </TappedListing>
        <IconButton icon={mdiClose} label={t('common.close')} colour="muted" onPress={onClose} />
      </Row>
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  band: { alignItems: 'center', backgroundColor: colours.primarySoft },
  content: { width: '100%', maxWidth: CONTENT_WIDTH.medium, paddingLeft: SPACE.md, paddingVertical: SPACE.sm },
}));
