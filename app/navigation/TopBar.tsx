import { PRODUCT_NAME } from '@marketplace/contract/language';
import { isLongName } from '@marketplace/contract/site/brand';
import { View } from 'react-native';
import { Brand } from '../components/ui/Brand';
import { Row } from '../components/ui/Layout';
import { Touchable } from '../components/ui/Touchable';
import { useGo } from '../hooks/useGo';
import { themedStyles } from '../hooks/useTheme';
import { useWords } from '../hooks/useWords';
import { SearchInvitation } from '../screens/search/home/SearchInvitation';
import { CONTENT_WIDTH, SPACE, TOUCH_TARGET } from '../utils/theme';
import { TAB_ROUTES } from './routeLists';
import { TabButton } from './TabButton';

const HAVE_OWN_SEARCH = ['Home', 'Search'];

/** The desktop's tabs and search box, above every screen. */
export function TopBar({ currentScreen }: { currentScreen: string | undefined }) {
  const styles = useStyles();
  const { t } = useWords();
  const go = useGo();
  return (
    <View role="banner" style={styles.bar}>
      <Row justify="space-between" style={styles.content}>
        <Touchable role="link" aria-label={PRODUCT_NAME} onPress={() => go.to('Home')} style={styles.brand}>
          <Brand stacked={isLongName(PRODUCT_NAME)} />
        </Touchable>
        <View style={styles.search}>{currentScreen && !HAVE_OWN_SEARCH.includes(currentScreen) && <SearchInvitation />}</View>
        <Row gap="xs" role="tablist" aria-label={t('common.mainMenu')}>
          {TAB_ROUTES.map(route => (
            <TabButton key={route.name} inline route={route} isCurrent={route.name === currentScreen} onPress={go.to} />
          ))}
        </Row>
      </Row>
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  bar: { backgroundColor: colours.surface, borderBottomWidth: 1, borderBottomColor: colours.border },
  content: { width: '100%', maxWidth: CONTENT_WIDTH.wide, alignSelf: 'center', paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  search: { flex: 1, minWidth: 0, marginHorizontal: SPACE.sm },
  brand: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
