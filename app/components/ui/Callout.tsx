import { mdiAlertCircleOutline, mdiCheckCircleOutline, mdiInformationOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/useTheme';
import { RADIUS, TONES, type Tone } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

const ICONS: Partial<Record<Tone, string>> = {
  success: mdiCheckCircleOutline,
  warning: mdiAlertCircleOutline,
  danger: mdiAlertCircleOutline,
};

interface Props {
  text?: string;
  title?: string;
  tone?: Tone;
  icon?: string;
  children?: ReactNode;
}

/** A message that stays in the page: advice, a moderator's note, a failed save. */
export function Callout({ text, title, tone = 'info', icon, children }: Props) {
  const { ink, ground } = TONES[tone];
  const paint = { backgroundColor: usePalette()[ground] };
  return (
    <Row align="flex-start" role={tone === 'danger' ? 'alert' : undefined} style={[styles.callout, paint]}>
      <Icon path={icon ?? ICONS[tone] ?? mdiInformationOutline} size={20} colour={ink} />
      <Column gap="xs" grow>
        {title && (
          <AppText variant="label" colour={ink}>
            {title}
          </AppText>
        )}
        {text ? <AppText variant="small">{text}</AppText> : null}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ callout: { padding: 12, borderRadius: RADIUS.md } });
