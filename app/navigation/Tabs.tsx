import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Platform, View } from 'react-native';
import type { TabName } from '../hooks/useGo';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { useLatest } from '../hooks/useLatest';
import { themedStyles } from '../hooks/useTheme';
import { useWidth } from '../hooks/useWidth';
import { useWords } from '../hooks/useWords';
import { BottomTabs } from './navigators';
import { TAB_ROUTES } from './routeLists';
import { OUT_OF_REACH, ScreenSlot } from './ScreenSlot';
import { TabButton } from './TabButton';

const { Navigator, Screen } = BottomTabs;

export function Tabs() {
  return (
    <Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      tabBar={props => <BottomBar {...props} />}
    >
      {TAB_ROUTES.map(route => (
        <Screen key={route.name} name={route.name}>
          {() => <ScreenSlot route={route} />}
        </Screen>
      ))}
    </Navigator>
  );
}

function BottomBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useWords();
  const { isDesktop } = useWidth();
  const keyboardShown = useKeyboardShown();
  const isCovered = !useIsFocused();

  const press = useLatest((name: TabName) => {
    const index = state.routes.findIndex(route => route.name === name);
    const { key, params } = state.routes[index]!;
    // `useScrollToTop` listens for this.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(name, params);
  });
  if (isDesktop || keyboardShown) return null;

  const clearOfHomeBar = { paddingBottom: insets.bottom };
  return (
    <View role="tablist" aria-label={t('common.mainMenu')} style={[styles.bar, clearOfHomeBar, isCovered && OUT_OF_REACH]}>
      {TAB_ROUTES.map((route, index) => (
        <TabButton key={route.name} route={route} isCurrent={index === state.index} onPress={press} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colours.border, backgroundColor: colours.surface },
}));
