import type { NavigationContainerRef, NavigationState, PartialState } from '@react-navigation/native';

/** The navigator, and how its states are written as addresses. */
export interface Pages {
  root: Pick<NavigationContainerRef<object>, 'addListener' | 'getRootState' | 'getState' | 'goBack' | 'resetRoot'>;
  pathOf(state: NavigationState): string;
  stateOf(path: string): PartialState<NavigationState> | undefined;
}
