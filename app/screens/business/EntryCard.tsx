import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Column, Row } from '../../components/ui/Layout';
import { Panel } from '../../components/ui/Panel';
import { Touchable } from '../../components/ui/Touchable';

interface Props {
  title: string;
  caption: string;
  amount?: string;
  /** Under the amount, such as a status. */
  mark?: ReactNode;
  /** A control of its own, for a card that is not pressed. */
  action?: ReactNode;
  onPress?: () => void;
}

/** One line of the shop's books. */
export function EntryCard({ title, caption, amount, mark, action, onPress }: Props) {
  const card = (
    <Panel>
      <Row>
        <Column gap="xs" grow>
          <Row justify="space-between" align="flex-start" wrap>
            <AppText variant="strong" numberOfLines={2} style={styles.words}>
              {title}
            </AppText>
            {amount && <AppText variant="strong">{amount}</AppText>}
          </Row>
          <Row justify="space-between" wrap>
            <AppText variant="small" colour="muted" style={styles.words}>
              {caption}
            </AppText>
            {mark}
          </Row>
        </Column>
        {action}
      </Row>
    </Panel>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 170 } });
