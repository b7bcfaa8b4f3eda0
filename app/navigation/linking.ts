import phoneApp from '@marketplace/contract/phoneApp.json';
import { withoutTrailingText } from '@marketplace/contract/references';
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { serverUrl } from '../utils/serverUrl';
import { STACK_ROUTES, TAB_ROUTES, type NamedRoute } from './routeLists';

export type RootParams = { Tabs: NavigatorScreenParams<ParamListBase>; SignIn: undefined };

const pathsOf = (routes: NamedRoute[]) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

// `initialRouteName` puts Home beneath a screen that was opened by its link.
const config: LinkingOptions<RootParams>['config'] = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: pathsOf(TAB_ROUTES) }, ...pathsOf(STACK_ROUTES) },
};

export function stateOf(path: string) {
  try {
    return getStateFromPath(withoutTrailingText(path), config);
  } catch {
    // A link cut short in the middle of a %-escape cannot be decoded.
    return getStateFromPath('/not-found', config);
  }
}

export function pathOf(state: NavigationState): string {
  const route = findFocusedRoute(state);
  return (route?.name === 'NotFound' && route.path?.replace(/^[/\\]+/, '/')) || getPathFromState(state, config);
}

export const createLinking = (): LinkingOptions<RootParams> => ({
  prefixes: [`${phoneApp.scheme}://`, serverUrl()],
  // expo-sharing announces a share with this link, which names no screen.
  filter: url => !url.includes('://expo-sharing'),
  config,
  getStateFromPath: stateOf,
});
