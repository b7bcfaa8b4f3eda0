import { mdiClose } from '@mdi/js';
import { useContext, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenPlaceContext } from '../../contexts/screenPlace';
import { ScrollLockContext } from '../../contexts/scrollLock';
import { useSingleTap } from '../../hooks/useSingleTap';
import { themedStyles } from '../../hooks/useTheme';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { CONTENT_WIDTH, RADIUS, SHADOW, SPACE } from '../../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { Overlay } from './Overlay';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays above the scrolling content, such as a search box. */
  top?: ReactNode;
  /** Stays below it: the sheet's buttons. */
  footer?: ReactNode;
  /** No padding or gaps, for rows that run from edge to edge. */
  flush?: boolean;
  /** Keeps its full height while its content changes. */
  tall?: boolean;
}

/** Not a `Touchable`, which could take the focus as the sheet opens. */
function Scrim({ onPress }: { onPress: () => void }) {
  const { ref, press } = useSingleTap(onPress);
  return (
    <View
      ref={ref}
      testID="scrim"
      style={StyleSheet.absoluteFill}
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={press}
    />
  );
}

function Body({ flush, children }: Pick<Props, 'flush' | 'children'>) {
  const styles = useStyles();
  const [isLocked, setLocked] = useState(false);
  return (
    <ScrollView
      testID="sheet-body"
      scrollEnabled={!isLocked}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={flush ? styles.flushBody : styles.body}
    >
      <ScrollLockContext value={setLocked}>{children}</ScrollLockContext>
    </ScrollView>
  );
}

/** Rises from the bottom on a phone, and is a dialog on a wider screen. Escape, Back and a tap outside close it. */
export function Sheet({ visible, title, onClose, children, top, footer, flush, tall }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const { isPhone } = useWidth();
  const insets = useSafeAreaInsets();
  const { focused } = useContext(ScreenPlaceContext);
  if (!visible || !focused) return null;

  const clearOfBars = { marginTop: insets.top + SPACE.lg, paddingBottom: isPhone ? insets.bottom : 0 };
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, !isPhone && styles.centred]}>
        <Scrim onPress={onClose} />
        <View style={[styles.sheet, !isPhone && styles.dialog, tall && styles.tall, clearOfBars]} onAccessibilityEscape={onClose}>
          <View style={styles.bar}>
            <AppText variant="heading" level={2} grow>
              {title}
            </AppText>
            <IconButton icon={mdiClose} label={t('common.close')} colour="muted" onPress={onClose} />
          </View>
          {top && <View style={styles.top}>{top}</View>}
          <Body flush={flush}>{children}</Body>
          {footer && (
            <Column gap="sm" padding="md" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles(colours => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colours.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colours.surface,
    boxShadow: SHADOW.floating,
  },
  dialog: { maxWidth: CONTENT_WIDTH.narrow, maxHeight: '85%', borderRadius: RADIUS.xl, marginBottom: SPACE.lg },
  tall: { height: 640 },
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md, paddingRight: SPACE.xs, paddingVertical: SPACE.sm },
  top: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  body: { gap: SPACE.md, padding: SPACE.md, paddingTop: SPACE.xs },
  flushBody: { paddingBottom: SPACE.sm },
  footer: { borderTopWidth: 1, borderTopColor: colours.border },
}));
