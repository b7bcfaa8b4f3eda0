import { mdiShieldCheckOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { useWords } from '../../hooks/useWords';

export function SafetyLine() {
  const { t } = useWords();
  return (
    <Row gap="xs" justify="center">
      <Icon path={mdiShieldCheckOutline} size={16} colour="muted" />
      <AppText variant="caption" colour="muted" style={styles.text}>
        {t('contact.safety')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
