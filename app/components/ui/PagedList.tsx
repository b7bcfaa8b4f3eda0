import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useContext, useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FrameWidthContext } from '../../contexts/screenPlace';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useWords } from '../../hooks/useWords';
import { failureText } from '../../utils/failure';
import { CONTENT_WIDTH, SPACE, type Space } from '../../utils/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Column } from './Layout';
import { PullControl } from './PullControl';
import { QueryView, type Loadable } from './QueryView';
import { Spinner } from './Spinner';

/** What `useApiInfiniteQuery` gives. */
export interface PagedSource<Item> extends Loadable<unknown> {
  items: readonly Item[];
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface Props<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  pages: PagedSource<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactElement;
  empty?: EmptyStateProps;
  skeleton?: ReactNode;
  gap?: Space;
  /** Around the whole list. */
  padding?: Space;
  ref?: Ref<FlashListRef<Item>>;
}

const idOf = (item: unknown, index: number) => String((item as { id?: string }).id ?? index);
// New rows at the top are meant to be seen, not scrolled past.
const STAY_AT_TOP = { disabled: true };
// In a browser any scroll counts as a drag, even that of a list getting shorter as someone types.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

/** An endless list with pull to refresh and all its states. It fills a `ScreenFrame` that has `scrolls={false}`. */
export function PagedList<Item>({ pages, renderItem, header, empty, skeleton, gap = 'sm', padding = 'md', ...props }: Props<Item>) {
  const { t } = useWords();
  const pull = usePullToRefresh(pages.refetch);
  const half = SPACE[gap] / 2;
  const cell = useMemo(() => ({ padding: half }), [half]);
  const renderCell = useCallback(
    ({ item, index }: { item: Item; index: number }) => <View style={[styles.cell, cell]}>{renderItem(item, index)}</View>,
    [renderItem, cell]
  );
  const content = { maxWidth: CONTENT_WIDTH[useContext(FrameWidthContext)], padding: Math.max(0, SPACE[padding] - half) };

  return (
    <FlashList
      data={pages.items}
      keyExtractor={idOf}
      renderItem={renderCell}
      ListHeaderComponent={header && <View style={cell}>{header}</View>}
      ListEmptyComponent={
        <View style={cell}>
          <QueryView query={pages} skeleton={skeleton}>
            {() => <EmptyState title={t('common.noItems')} {...empty} />}
          </QueryView>
        </View>
      }
      ListFooterComponent={<ListEnd pages={pages} />}
      onEndReached={() => pages.hasNextPage && !pages.isFetchingNextPage && !pages.isFetchNextPageError && pages.fetchNextPage()}
      onEndReachedThreshold={1.5}
      refreshControl={<PullControl {...pull} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_KEYBOARD}
      maintainVisibleContentPosition={STAY_AT_TOP}
      contentContainerStyle={StyleSheet.flatten([styles.content, content])}
      {...props}
    />
  );
}

function ListEnd({ pages }: { pages: PagedSource<unknown> }) {
  const { t } = useWords();
  if (!pages.hasNextPage) return null;
  return (
    <Column align="center" gap="sm" padding="md">
      {pages.isFetchNextPageError && !pages.isFetching ? (
        <>
          <AppText variant="small" colour="muted" centred>
            {failureText(pages.error)}
          </AppText>
          <Button label={t('common.retry')} variant="tonal" onPress={() => pages.fetchNextPage()} />
        </>
      ) : (
        // The spinner is mounted only while loading: one that animates off screen still keeps a browser drawing frames.
        <View style={styles.spinnerRoom}>{pages.isFetching && <Spinner />}</View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ content: { width: '100%', alignSelf: 'center' }, cell: { flexGrow: 1 }, spinnerRoom: { height: 20 } });
