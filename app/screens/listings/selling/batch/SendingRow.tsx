import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { Column, Row } from '../../../../components/ui/Layout';
import { Panel } from '../../../../components/ui/Panel';
import { StatusPill } from '../../../../components/ui/StatusPill';
import type { DraftFormState } from '../../../../hooks/listings/selling/useDraftForm';
import { useDraftStore } from '../../../../hooks/listings/selling/useDraftSync';
import { useWords } from '../../../../hooks/useWords';
import { RADIUS, SPACE } from '../../../../utils/theme';
import { DraftPicture } from '../photos/DraftPicture';

/** A row that waits its turn to be submitted. */
export function SendingRow({ editor: { draft, form }, onTakeBack }: { editor: DraftFormState; onTakeBack: () => void }) {
  const { t } = useWords();
  const isUploading = useDraftStore(({ uploads }) => form.photos.some(photo => uploads[photo.id] !== undefined));
  const hasLeft = draft?.queued === 'confirmation';
  const isMoving = isUploading || hasLeft;
  const [cover] = form.photos;

  return (
    <Panel style={styles.card}>
      <Row>
        {cover && <DraftPicture photo={cover} size="thumb" style={styles.cover} />}
        <Column gap="xs" grow>
          <AppText numberOfLines={2}>{form.title}</AppText>
          <StatusPill tone={isMoving ? 'info' : 'neutral'} label={t(isMoving ? 'selling.photos.sending' : 'selling.photos.waiting')} />
        </Column>
        {!hasLeft && <Button label={t('common.cancel')} variant="plain" compact onPress={onTakeBack} />}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.sm }, cover: { width: 56, height: 56, borderRadius: RADIUS.md } });
