import { mdiWifiOff } from '@mdi/js';
import { useOnline } from '../../hooks/useOnline';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function OfflineBanner() {
  const styles = useStyles();
  const { t } = useWords();
  if (useOnline()) return null;
  return (
    <Row role="alert" justify="center" padding="xs" style={styles.banner}>
      <Icon path={mdiWifiOff} size={16} colour="onInverse" />
      <AppText variant="label" colour="onInverse">
        {t('common.offline')}
      </AppText>
    </Row>
  );
}

const useStyles = themedStyles(colours => ({ banner: { backgroundColor: colours.inverse } }));
