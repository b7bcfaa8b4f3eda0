import { gridColumns } from '@marketplace/contract/site/pageLayout';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { isFold, isHeading, type GridEntry } from '../../domain/search/gridEntries';
import { useExchangeRate } from '../../hooks/search/useExchangeRate';
import { useWords } from '../../hooks/useWords';
import { CONTENT_WIDTH, RADIUS } from '../../utils/theme';
import type { EmptyStateProps } from '../ui/EmptyState';
import { Column, Row } from '../ui/Layout';
import { PagedList, type PagedSource } from '../ui/PagedList';
import { Skeleton } from '../ui/Skeleton';
import { ListingCardView, type CardEvents } from './ListingCardView';
import { MoreFromShop } from './MoreFromShop';
import { SectionHeading } from './SectionHeading';

export type CardGridRef = FlashListRef<GridEntry>;

interface Props extends CardEvents {
  pages: PagedSource<GridEntry>;
  header?: ReactElement;
  empty?: EmptyStateProps;
  /** The width that something beside the grid takes. */
  besideWidth?: number;
  /** Keeps the skeleton up while the content above the cards is still loading, so that it cannot push them down. */
  isHeldBack?: boolean;
  /** How far beyond the screen cards are drawn. */
  drawDistance?: number;
  ref?: Ref<CardGridRef>;
}

const NOTHING_YET = { items: [], data: undefined, hasNextPage: false };

const typeOf = (entry: GridEntry) => (isHeading(entry) ? 'heading' : isFold(entry) ? 'fold' : 'card');

function spanHeadings(layout: { span?: number }, entry: GridEntry, _index: number, columns: number) {
  layout.span = isHeading(entry) ? columns : 1;
}

/** Large text gets fewer, wider cards. */
function useColumns(besideWidth = 0): number {
  const { width, fontScale } = useWindowDimensions();
  return gridColumns((Math.min(width, CONTENT_WIDTH.wide) - besideWidth) / Math.max(1, fontScale / 1.15));
}

/** Endless cards. It fills a wide `ScreenFrame` that has `scrolls={false}`. */
export function CardGrid({ pages, besideWidth, isHeldBack, onOpen, onUnsaved, ...props }: Props) {
  const columns = useColumns(besideWidth);
  // Cards wait for the rate, whose "≈" line would otherwise push them down.
  const { isLoading } = useExchangeRate();

  const renderEntry = useCallback(
    (entry: GridEntry) =>
      isHeading(entry) ? (
        <SectionHeading title={entry.heading} hint={entry.hint} />
      ) : isFold(entry) ? (
        <MoreFromShop {...entry} />
      ) : (
        <ListingCardView card={entry} shape={columns === 1 ? 'roomy' : 'full'} onOpen={onOpen} onUnsaved={onUnsaved} />
      ),
    [columns, onOpen, onUnsaved]
  );

  return (
    <PagedList
      // The list starts afresh under its finished header, so that nothing already drawn is pushed down.
      key={isHeldBack ? 'held' : 'shown'}
      {...props}
      pages={isLoading || isHeldBack ? { ...pages, ...NOTHING_YET } : pages}
      numColumns={columns}
      getItemType={typeOf}
      overrideItemLayout={spanHeadings}
      renderItem={renderEntry}
      skeleton={<CardSkeletons besideWidth={besideWidth} />}
    />
  );
}

function CardSkeletons({ besideWidth }: { besideWidth?: number }) {
  const { t } = useWords();
  const columns = useColumns(besideWidth);
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {[0, 1, 2].map(row => (
        <Row key={row}>
          {Array.from({ length: columns }, (_, column) => (
            <Column key={column} gap="sm" grow>
              <Skeleton style={styles.photo} />
              <Skeleton width="50%" height={16} />
              <Skeleton width="85%" height={12} />
              <Skeleton width="65%" height={12} />
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 1, borderRadius: RADIUS.lg } });
