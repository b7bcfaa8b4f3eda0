import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

type Props = ComponentProps<typeof AppText> & {
  lineHeight: number;
  /** How many times its size the reader's text setting may make it. */
  growsTo: number;
};

/** One word in a bar that has no room to grow. Browsers ignore `maxFontSizeMultiplier`, so text they enlarge is measured and scaled back. */
export function BarLabel({ lineHeight, growsTo, style, ...props }: Props) {
  const [height, setHeight] = useState(lineHeight);
  const shownHeight = Math.min(height, Math.ceil(lineHeight * growsTo));
  return (
    <View style={[styles.box, { height: shownHeight }]}>
      <View
        style={[styles.line, { transform: [{ scale: shownHeight / height }] }]}
        onLayout={event => setHeight(event.nativeEvent.layout.height || lineHeight)}
      >
        <AppText {...props} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={growsTo} style={[style, { lineHeight }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  line: { flexShrink: 0 },
});
