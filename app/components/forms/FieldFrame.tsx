import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../utils/theme';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  /** Worded already: see `problemText`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above any control, and its hint or error below. */
export function FieldFrame({ label, hideLabel, optional, hint, error, style, children }: FieldProps & { children: ReactNode }) {
  const { t } = useWords();
  return (
    <Column gap="xs" style={style}>
      {!hideLabel && (
        <AppText variant="label">
          {label}
          {optional && <AppText variant="small" colour="muted">{` (${t('common.optional')})`}</AppText>}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText variant="small" colour="danger" role="alert">
          {error}
        </AppText>
      ) : hint ? (
        <AppText variant="small" colour="muted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

/** The outlined box that text and select fields share. */
export const useFieldBox = themedStyles(colours => ({
  box: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: RADIUS.md,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.primary, boxShadow: `0 0 0 1px ${colours.primary}` },
  invalid: { borderColor: colours.danger, boxShadow: `0 0 0 1px ${colours.danger}` },
}));
