import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET, type Tint } from '../../utils/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';

interface Props {
  title: string;
  hint?: string;
  icon?: { path: string; colour: Tint };
  /** At the end of the line. */
  children?: ReactNode;
}

export function SectionHeading({ title, hint, icon, children }: Props) {
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Row gap="xs">
          {icon && <Icon {...icon} size={22} />}
          <AppText variant="heading" level={2} style={styles.words}>
            {title}
          </AppText>
        </Row>
        {hint && (
          <AppText variant="small" colour="muted">
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  words: { flexShrink: 1 },
});
