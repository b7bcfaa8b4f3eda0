import { mdiPackageVariant } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { SPACE, type Tone } from '../../utils/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Column } from './Layout';

export interface EmptyStateProps {
  title: string;
  /** What to do next. */
  hint?: string;
  icon?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ title, hint, icon = mdiPackageVariant, tone, action }: EmptyStateProps) {
  return (
    <Column align="center" style={styles.state}>
      <IconDisc icon={icon} tone={tone} size={80} />
      <Column gap="xs">
        <AppText variant="heading" centred>
          {title}
        </AppText>
        {hint && (
          <AppText colour="muted" centred>
            {hint}
          </AppText>
        )}
      </Column>
      {action && <Button label={action.label} onPress={() => action.onPress()} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { width: '100%', maxWidth: 420, alignSelf: 'center', paddingHorizontal: SPACE.md, paddingVertical: SPACE.xxl },
  action: { minWidth: 180 },
});
