import { SIDEBAR_WIDTH } from '@marketplace/contract/site/pageLayout';
import { mdiMagnifyClose } from '@mdi/js';
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardGrid, type CardGridRef } from '../../components/listing/CardGrid';
import { SectionHeading } from '../../components/listing/SectionHeading';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Panel } from '../../components/ui/Panel';
import { Spinner } from '../../components/ui/Spinner';
import { WithSidebar } from '../../components/ui/WithSidebar';
import type { Results } from '../../hooks/search/useResults';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../utils/theme';
import { SaveSearchButton } from '../alerts/SaveSearchButton';
import { FilterBar } from './FilterBar';
import { FilterForm } from './FilterForm';
import { MatchingShops } from './MatchingShops';
import { SortButton } from './SortButton';

interface Props {
  results: Results;
  /** Above the results. */
  intro?: ReactNode;
  /** The filters that `intro` already offers. */
  introduced?: readonly string[];
  /** Holds the cards back until `intro` has its final size. */
  isSettling?: boolean;
  onOpen?: () => void;
}

// FlashList's own on a phone, and half of it in a browser: each filter replaces all the cards drawn, and taps wait meanwhile.
const DRAW_DISTANCE = 250;

/** Filters and their cards, for Search and for a category's page. */
export function ResultsView({ results, intro, introduced = [], isSettling, onOpen }: Props) {
  const { t } = useWords();
  const { isDesktop } = useWidth();
  const { filters, active, total, correctedTo } = results;
  const grid = useRef<CardGridRef>(null);
  useScrollToTop(grid);
  const searchKey = JSON.stringify(filters);
  useEffect(() => grid.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

  const clear = { label: t(active.length > 0 ? 'search.filters.clear' : 'search.restart'), onPress: results.clear };
  const noMatch = { icon: mdiMagnifyClose, title: t('search.noMatch'), hint: t('search.noMatchHint'), action: clear };
  const isNarrowed = Boolean(filters.q) || active.length > 0;

  const header = (
    <View style={styles.header}>
      {intro}
      {filters.q && (
        <View style={styles.edgeToEdge}>
          <ChipRow scrolls inset>
            <SaveSearchButton filters={{ ...filters, q: correctedTo ?? filters.q }} />
            <MatchingShops q={filters.q} />
          </ChipRow>
        </View>
      )}
      {active.length > 0 && (
        <ChipRow>
          {active.map(({ name, label, removal }) => (
            <Chip key={name + label} removable label={label} onPress={() => results.change(removal)} />
          ))}
          {!filters.q && <SaveSearchButton filters={filters} />}
        </ChipRow>
      )}
      {results.isOnlyClose && (
        <View style={styles.noMatch}>
          <Callout icon={noMatch.icon} title={noMatch.title}>
            <Button variant="secondary" {...clear} style={styles.clear} />
          </Callout>
        </View>
      )}
      {correctedTo && <Callout text={t('search.corrected', { typed: filters.q, used: correctedTo })} />}
      {!isSettling && !results.isOnlyClose && (
        <View aria-live="polite">
          <SectionHeading title={total === undefined ? t('search.results') : t('search.count', { count: total })}>
            {results.isUpdating && <Spinner />}
            <SortButton results={results} />
          </SectionHeading>
        </View>
      )}
    </View>
  );

  const sidebar = (
    <Panel title={t('search.filters.title')} gap="sm">
      <FilterForm results={results} />
      {active.length > 0 && results.pages.items.length > 0 && <Button variant="tonal" {...clear} />}
    </Panel>
  );

  return (
    <>
      {!isDesktop && <FilterBar results={results} except={introduced} />}
      <WithSidebar width={SIDEBAR_WIDTH.filters} sidebar={sidebar}>
        <CardGrid
          ref={grid}
          pages={results.pages}
          isHeldBack={isSettling}
          besideWidth={isDesktop ? SIDEBAR_WIDTH.filters : 0}
          drawDistance={DRAW_DISTANCE}
          header={header}
          empty={isNarrowed ? noMatch : undefined}
          onOpen={onOpen}
        />
      </WithSidebar>
    </>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -SPACE.md },
  header: { marginVertical: -SPACE.sm },
  noMatch: { marginVertical: SPACE.sm },
  clear: { alignSelf: 'flex-start' },
});
