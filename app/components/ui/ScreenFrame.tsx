import { mdiArrowLeft } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FrameWidthContext, ScreenPlaceContext } from '../../contexts/screenPlace';
import { useGo } from '../../hooks/useGo';
import { themedStyles } from '../../hooks/useTheme';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { CONTENT_WIDTH, SPACE, type ContentWidth } from '../../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFooter } from './ScreenFooter';

interface Props {
  /** In the title bar and the browser's tab. Only a frame drawn outside any screen has none. */
  title?: string;
  /** Takes the title's place in the bar, such as a search box. Null removes the bar. */
  bar?: ReactNode;
  /** At the end of the bar. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  width?: ContentWidth;
  /** False for content that scrolls by itself, such as a `PagedList`; it then gets the whole width. */
  scrolls?: boolean;
  /** No padding or gaps around the content. */
  flush?: boolean;
  /** A white page in place of the grey one, for a form without panels. */
  plain?: boolean;
  onBack?: () => void;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function ScreenFrame({
  title,
  bar,
  actions,
  footer,
  width = 'medium',
  scrolls = true,
  flush,
  plain,
  onBack,
  scrollRef,
  children,
}: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const go = useGo();
  const navigation = useNavigation();
  const { isDesktop } = useWidth();
  const { isTab } = useContext(ScreenPlaceContext);
  const insets = useSafeAreaInsets();

  useEffect(() => (title === undefined ? undefined : navigation.setOptions({ title })), [navigation, title]);

  const column = [styles.column, { maxWidth: CONTENT_WIDTH[width] }];
  const clearOfHomeBar = { paddingBottom: isTab && !isDesktop ? 0 : insets.bottom };

  return (
    <View style={[styles.screen, plain && styles.plain, !footer && clearOfHomeBar]}>
      {bar !== null && (
        <View style={isDesktop ? styles.desktopBar : styles.phoneBar}>
          <View style={[column, styles.barRow, isTab && styles.barWithoutBack, !actions && styles.barWithoutActions]}>
            {!isTab && <IconButton icon={mdiArrowLeft} label={t('common.back')} onPress={() => (onBack ?? go.back)()} />}
            {bar ? (
              <View style={styles.fill}>{bar}</View>
            ) : (
              <AppText variant={isDesktop || isTab ? 'title' : 'heading'} level={1} numberOfLines={2} grow>
                {title}
              </AppText>
            )}
            {actions}
          </View>
        </View>
      )}
      <FrameWidthContext value={width}>
        {scrolls ? (
          <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={[column, !flush && styles.padded]}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </FrameWidthContext>
      {footer ? (
        <View style={[styles.footer, clearOfHomeBar]}>
          <ScreenFooter style={[column, styles.footerContent]}>{footer}</ScreenFooter>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  screen: { flex: 1, backgroundColor: colours.background },
  plain: { backgroundColor: colours.surface },
  fill: { flex: 1, minWidth: 0 },
  column: { width: '100%', alignSelf: 'center' },
  padded: { gap: SPACE.md, padding: SPACE.md },
  phoneBar: { backgroundColor: colours.surface, borderBottomWidth: 1, borderBottomColor: colours.border },
  desktopBar: { paddingTop: SPACE.sm },
  barRow: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, padding: SPACE.xs },
  barWithoutBack: { paddingLeft: SPACE.md },
  barWithoutActions: { paddingRight: SPACE.md },
  footer: { backgroundColor: colours.surface, borderTopWidth: 1, borderTopColor: colours.border },
  footerContent: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
}));
