import { PRODUCT_NAME } from '@marketplace/contract/language';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { useScheme } from '../hooks/useTheme';
import { useWords } from '../hooks/useWords';
import { followHistory } from '../services/site/browserHistory';
import { PALETTES } from '../utils/theme';
import { AppFrame } from './AppFrame';
import { createLinking, pathOf, stateOf, type RootParams } from './linking';
import { Stack } from './navigators';
import { STACK_ROUTES } from './routeLists';
import { ScreenSlot } from './ScreenSlot';
import { Tabs } from './Tabs';

const { Navigator, Screen } = Stack;

const SCREEN_OPTIONS = { headerShown: false };

const PAGE_TITLE = {
  formatter: (options?: { title?: string }) =>
    options?.title && options.title !== PRODUCT_NAME ? `${options.title} · ${PRODUCT_NAME}` : PRODUCT_NAME,
};

function screenInFront({ routes, index }: NavigationState): string | undefined {
  const route = routes[index];
  return route?.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Home') : route?.name;
}

const linkProps = () =>
  Platform.OS === 'web' ? { initialState: stateOf(location.pathname + location.search) } : { linking: createLinking() };

export function AppNavigation({ opensOnSignIn }: { opensOnSignIn: boolean }) {
  const root = useNavigationContainerRef<RootParams>();
  const [links] = useState(linkProps);
  useEffect(() => followHistory({ root, pathOf, stateOf }), [root]);
  const { language } = useWords();
  const scheme = useScheme();

  const theme = useMemo(() => {
    const { primary, background, surface, text, border } = PALETTES[scheme];
    return {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, primary, background, card: surface, text, border },
    };
  }, [scheme]);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  function greet() {
    // A shared link opens on its content, even on a first launch.
    if (opensOnSignIn && root.getCurrentRoute()?.name === 'Home') root.navigate('SignIn');
  }

  return (
    <NavigationContainer ref={root} {...links} theme={theme} documentTitle={PAGE_TITLE} onReady={greet}>
      <Navigator
        screenOptions={SCREEN_OPTIONS}
        layout={({ state, children }) => <AppFrame currentScreen={screenInFront(state)}>{children}</AppFrame>}
      >
        <Screen name="Tabs" component={Tabs} />
        {STACK_ROUTES.map(route => (
          <Screen key={route.name} name={route.name}>
            {() => <ScreenSlot route={route} />}
          </Screen>
        ))}
      </Navigator>
    </NavigationContainer>
  );
}
