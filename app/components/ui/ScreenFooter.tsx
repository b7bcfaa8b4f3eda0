import { useContext, useEffect, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ScreenPlaceContext } from '../../contexts/screenPlace';
import { keepToastsAbove } from '../../contexts/toasts';

/** What a screen's footer holds: its main action, which no toast may cover. */
export function ScreenFooter({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }) {
  const { focused, isTab } = useContext(ScreenPlaceContext);
  const [height, setHeight] = useState(0);
  useEffect(() => (focused ? keepToastsAbove({ height, isTab }) : undefined), [focused, height, isTab]);
  return (
    <View style={style} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {children}
    </View>
  );
}
