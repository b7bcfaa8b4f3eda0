import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { CONTENT_WIDTH, SPACE } from '../../utils/theme';

interface Props {
  sidebar: ReactNode;
  width: number;
  children: ReactNode;
}

/** On a desktop, puts `sidebar` to the left of a list, and each scrolls by itself. A narrower screen gets the list alone. */
export function WithSidebar({ sidebar, width, children }: Props) {
  const { isDesktop } = useWidth();
  const size = { width };
  return (
    <View style={styles.page}>
      {isDesktop && (
        <ScrollView keyboardShouldPersistTaps="handled" style={[styles.side, size]} contentContainerStyle={styles.sideContent}>
          {sidebar}
        </ScrollView>
      )}
      <View style={styles.list}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: CONTENT_WIDTH.wide, alignSelf: 'center' },
  side: { flexGrow: 0, flexShrink: 0 },
  sideContent: { gap: SPACE.md, padding: SPACE.md, paddingRight: SPACE.xs },
  list: { flex: 1, minWidth: 0 },
});
