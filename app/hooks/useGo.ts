import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
  useRoute,
  type StackActionType,
} from '@react-navigation/native';
import { useCallback, useContext, useMemo } from 'react';
import { backInBrowser } from '../services/site/browserHistory';

export const TAB_NAMES = ['Home', 'Search', 'Sell', 'Cart', 'Account'] as const;
export type TabName = (typeof TAB_NAMES)[number];
export const isTabName = (name: string): name is TabName => (TAB_NAMES as readonly string[]).includes(name);

const NO_PARAMS = {};

export type ScreenName = keyof ScreenParams;

/** A screen and its parameters, such as `['Listing', { ref }]`. */
export type Destination = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

/** Moves between screens, from anywhere in the app. */
export function useGo() {
  const root = useContext(NavigationContainerRefContext);

  return useMemo(() => {
    const toTab = (screen: TabName, params?: object) => root?.dispatch(CommonActions.navigate('Tabs', { screen, params }, { pop: true }));
    const move =
      (action: (name: string, params?: object) => StackActionType) =>
      (...[name, params]: Destination) =>
        isTabName(name) ? toTab(name, params) : root?.dispatch(action(name, params));

    return {
      /** Opens a screen on top of this one, or returns to a tab. */
      to: move(StackActions.push),
      /** Opens a screen in place of this one, so that Back skips it. From a tab, use `to`. */
      replace: move(StackActions.replace),
      back() {
        if (backInBrowser()) return;
        if (root?.canGoBack()) root.goBack();
        else toTab('Home');
      },
      isAt(...[name, params]: Destination) {
        const current = root?.getCurrentRoute();
        return current?.name === name && JSON.stringify(current.params) === JSON.stringify(params);
      },
    };
  }, [root]);
}

/** This screen's parameters, and a function that changes some of them, and so the website's address, in place. */
export function useScreenParams<Name extends ScreenName>(_name: Name) {
  type Params = NonNullable<ScreenParams[Name]>;
  const navigation = useNavigation();
  const { params = NO_PARAMS } = useRoute();
  const change = useCallback((changes: Partial<Params>) => navigation.dispatch(CommonActions.setParams(changes)), [navigation]);
  return [params as Params, change] as const;
}
