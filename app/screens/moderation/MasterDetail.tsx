import { Fragment, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { EmptyState, type EmptyStateProps } from '../../components/ui/EmptyState';
import { PagedList, type PagedSource } from '../../components/ui/PagedList';
import { Touchable } from '../../components/ui/Touchable';
import { useMasterDetail } from '../../hooks/moderation/useMasterDetail';
import { themedStyles } from '../../hooks/useTheme';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { RADIUS, SHADOW, SPACE } from '../../utils/theme';

export interface DetailProps {
  id: string;
  onDone: () => void;
}

interface Props<Item> {
  pages: PagedSource<Item>;
  empty: EmptyStateProps;
  header?: ReactElement;
  renderRow: (item: Item) => ReactNode;
  renderDetail: (props: DetailProps) => ReactNode;
}

/** A list and the item being worked on. */
export function MasterDetail<Item extends { id: string }>({ pages, empty, header, renderRow, renderDetail }: Props<Item>) {
  const styles = useStyles();
  const { t } = useWords();
  const { list, openId, isDesktop, open, openNext } = useMasterDetail(pages.items, !pages.isFetching);
  const detail = openId && <Fragment key={openId}>{renderDetail({ id: openId, onDone: openNext })}</Fragment>;
  if (detail && !isDesktop) return detail;
  if (!detail && !header && pages.data && pages.items.length === 0) return <EmptyState {...empty} />;

  return (
    <View style={styles.masterDetail}>
      <View style={isDesktop ? styles.queue : styles.fill}>
        {header && <View style={styles.header}>{header}</View>}
        <PagedList
          ref={list}
          pages={pages}
          empty={empty}
          extraData={openId}
          renderItem={item => (
            <Touchable
              aria-current={item.id === openId}
              style={[styles.row, item.id === openId && styles.openRow]}
              onPress={() => open(item.id)}
            >
              {renderRow(item)}
            </Touchable>
          )}
        />
        {isDesktop && (
          <AppText variant="caption" colour="muted" centred style={styles.keys}>
            {t('moderation.keys')}
          </AppText>
        )}
      </View>
      {isDesktop && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

/** One item's panels, over the buttons that decide it. */
export function DetailPane({ children, footer }: { children: ReactNode; footer?: ReactNode }) {
  const styles = useStyles();
  const { isDesktop } = useWidth();
  return (
    <View style={styles.fill}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.pane, isDesktop && styles.besideQueue]}>
        {children}
      </ScrollView>
      {footer ? <View style={[styles.footer, isDesktop && styles.floatingFooter]}>{footer}</View> : null}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  masterDetail: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  queue: { width: 380 },
  header: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  row: {
    padding: 10,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: colours.surface,
    backgroundColor: colours.surface,
    boxShadow: SHADOW.panel,
  },
  openRow: { borderColor: colours.primary },
  keys: { padding: SPACE.sm },
  pane: { gap: SPACE.md, padding: SPACE.md },
  besideQueue: { paddingLeft: 0 },
  footer: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  floatingFooter: { marginRight: SPACE.md, marginBottom: SPACE.sm, paddingHorizontal: SPACE.sm, borderWidth: 1, borderRadius: RADIUS.lg },
}));
