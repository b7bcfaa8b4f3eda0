// On Android a scroll view takes the touch from any gesture whose root lies inside it, so the phone app has one above them all.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
