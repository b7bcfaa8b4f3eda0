import { ABOUT_PAGES, aboutPath, type AboutPage } from '@marketplace/contract/site/aboutPages';
import { Linking, StyleSheet } from 'react-native';
import { showFailure } from '../../contexts/toasts';
import { useWords } from '../../hooks/useWords';
import { serverUrl } from '../../utils/serverUrl';
import { SPACE, TOUCH_TARGET } from '../../utils/theme';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** The site's terms, help and the like. They open in the browser, or a new tab, so that nothing typed here is lost. */
export function AboutLinks({ pages = ABOUT_PAGES }: { pages?: readonly AboutPage[] }) {
  const { t, language } = useWords();
  return (
    <Row wrap gap="none" justify="center">
      {pages.map(page => (
        <Touchable
          key={page}
          role="link"
          style={styles.link}
          onPress={() => void Linking.openURL(serverUrl(aboutPath(page, language))).catch(showFailure)}
        >
          <AppText variant="small" colour="primary">
            {t(`common.about.${page}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ link: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACE.sm } });
