// React Navigation's routers under plain views. Its own navigators bring headers, a tab bar and animations, which the website never draws.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type NavigationState,
  type TabRouterOptions,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../hooks/useTheme';

/** Those beneath stay in the layout, or their lists would lose their place. `ScreenSlot` hides them. */
function Scenes({ state, descriptors }: { state: NavigationState; descriptors: Record<string, { render(): ReactNode }> }) {
  const styles = useStyles();
  return (
    <View style={styles.scenes}>
      {state.routes.map(({ key }, index) => (
        <View key={key} aria-hidden={index !== state.index} style={[styles.scene, index !== state.index && styles.beneath]}>
          {descriptors[key]?.render()}
        </View>
      ))}
    </View>
  );
}

function StackNavigator(props: { children: ReactNode }) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(<Scenes state={state} descriptors={descriptors} />);
}

function TabNavigator({ tabBar, ...props }: TabRouterOptions & { children: ReactNode; tabBar(props: object): ReactNode }) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  const insets = useSafeAreaInsets();
  return render(
    <>
      <Scenes state={state} descriptors={descriptors} />
      {tabBar({ state, navigation, insets })}
    </>
  );
}

export const Stack = createNavigatorFactory(StackNavigator)();
export const BottomTabs = createNavigatorFactory(TabNavigator)();

const useStyles = themedStyles(colours => ({
  scenes: { flex: 1, overflow: 'hidden' },
  scene: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colours.background },
  beneath: { zIndex: -1 },
}));
