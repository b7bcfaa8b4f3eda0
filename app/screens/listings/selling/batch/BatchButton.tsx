import { mdiImageMultipleOutline } from '@mdi/js';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../../../components/ui/Button';
import { useGo } from '../../../../hooks/useGo';
import { useWords } from '../../../../hooks/useWords';

export function BatchButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useWords();
  const go = useGo();
  return (
    <Button
      label={t('selling.batch.title')}
      icon={mdiImageMultipleOutline}
      variant="secondary"
      compact
      style={style}
      onPress={() => go.to('Batch')}
    />
  );
}
