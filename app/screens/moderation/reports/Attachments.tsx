import { mdiClose, mdiImagePlusOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, Row } from '../../../components/ui/Layout';
import { Picture } from '../../../components/ui/Picture';
import { useAttachments } from '../../../hooks/moderation/reports/useAttachments';
import { useWords } from '../../../hooks/useWords';
import { RADIUS } from '../../../utils/theme';

interface Props {
  keys: string[];
  most: number;
  addLabel: string;
  onChange: (change: (keys: string[]) => string[]) => void;
}

/** The pictures that go with a report or an answer. */
export function Attachments({ keys, most, addLabel, onChange }: Props) {
  const { t } = useWords();
  const { pick, isUploading, error } = useAttachments(most - keys.length, key => onChange(held => [...held, key]));
  return (
    <Column gap="sm">
      <Row wrap>
        {keys.map((key, index) => {
          const name = t('moderation.photoNumber', { number: index + 1 });
          return (
            <Row key={key} gap="none">
              <Picture photo={{ key }} size="thumb" label={name} style={styles.picture} />
              <IconButton
                icon={mdiClose}
                label={t('common.removeNamed', { name })}
                onPress={() => onChange(held => held.filter(other => other !== key))}
              />
            </Row>
          );
        })}
      </Row>
      {error ? <Callout tone="danger" text={error} /> : null}
      {keys.length < most && <Button label={addLabel} icon={mdiImagePlusOutline} variant="tonal" busy={isUploading} onPress={pick} />}
    </Column>
  );
}

const styles = StyleSheet.create({ picture: { width: 64, height: 64, borderRadius: RADIUS.md } });
