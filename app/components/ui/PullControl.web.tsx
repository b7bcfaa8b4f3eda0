import { mdiRefresh } from '@mdi/js';
import { useRef, useState } from 'react';
import { View, type GestureResponderEvent, type RefreshControlProps } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { RADIUS, SHADOW } from '../../utils/theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

const DISC = 40;
const RELEASE_AT = 64;
// The disc follows the finger at this rate, so that the pull feels heavy.
const DRAG = 0.5;

const fingerOf = (event: GestureResponderEvent) => event.nativeEvent.touches[0];

/** Pull to refresh in a touch browser, where react-native-web's own control does nothing. Its child is the scrolling list. */
export function PullControl({ refreshing, onRefresh, style, children }: RefreshControlProps) {
  const styles = useStyles();
  const start = useRef<{ pageX: number; pageY: number }>(undefined);
  const [pulled, setPulled] = useState(0);

  function begin(event: GestureResponderEvent) {
    const frame = event.currentTarget as unknown as HTMLElement;
    // React also brings here the touches of a sheet that the list opened.
    const isAtTop = frame.contains(event.target as unknown as Node) && (frame.firstElementChild?.scrollTop ?? 1) <= 0;
    start.current = isAtTop && !refreshing ? fingerOf(event) : undefined;
  }

  function move(event: GestureResponderEvent) {
    const finger = fingerOf(event);
    if (!start.current || !finger) return;
    const down = finger.pageY - start.current.pageY;
    if (down < Math.abs(finger.pageX - start.current.pageX)) return cancel();
    setPulled(Math.min(down * DRAG, RELEASE_AT));
  }

  function cancel() {
    start.current = undefined;
    setPulled(0);
  }

  function release() {
    if (pulled === RELEASE_AT) onRefresh?.();
    cancel();
  }

  const place = { transform: [{ translateY: refreshing ? RELEASE_AT : pulled }, { rotate: `${(360 * pulled) / RELEASE_AT}deg` }] };
  return (
    <View style={[style, styles.frame]} onTouchStart={begin} onTouchMove={move} onTouchEnd={release} onTouchCancel={cancel}>
      {children}
      {(refreshing || pulled > 0) && (
        <View style={[styles.disc, place]}>
          {refreshing ? <Spinner /> : <Icon path={mdiRefresh} colour={pulled === RELEASE_AT ? 'primary' : 'outline'} />}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  frame: { overflow: 'hidden' },
  disc: {
    position: 'absolute',
    top: -DISC,
    alignSelf: 'center',
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colours.surface,
    boxShadow: SHADOW.floating,
  },
}));
