import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import type { Tint } from '../../utils/theme';

export function Spinner({ colour = 'primary', large }: { colour?: Tint; large?: boolean }) {
  const { t } = useWords();
  return <ActivityIndicator color={usePalette()[colour]} size={large ? 'large' : 'small'} aria-label={t('common.loading')} />;
}
