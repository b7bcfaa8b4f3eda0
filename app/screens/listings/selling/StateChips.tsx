import type { ListingState } from '@marketplace/contract/listings/listingStates';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Chip, ChipRow } from '../../../components/ui/Chip';
import { useIsSuspended } from '../../../hooks/moderation/reports/useIsSuspended';
import { useWords } from '../../../hooks/useWords';
import { SPACE } from '../../../utils/theme';

interface Props {
  /** One without a state stands for them all. */
  chips: { state?: ListingState; count?: number }[];
  chosen?: ListingState;
  onChoose: (state?: ListingState) => void;
}

/** The states of My listings, scrolled so that the chosen one is in view. */
export function StateChips({ chips, chosen, onChoose }: Props) {
  const { t } = useWords();
  const isSuspended = useIsSuspended();
  const scroller = useRef<ScrollView>(null);
  // Widths, not positions: a browser reports a layout only when its size changes.
  const [widths, setWidths] = useState<Record<string, number>>({});
  const before = chips.slice(
    0,
    chips.findIndex(({ state }) => state === chosen)
  );
  const start = before.reduce((sum, { state }) => sum + (widths[state ?? 'all'] ?? 0) + SPACE.sm, 0);
  useEffect(() => void scroller.current?.scrollTo({ x: Math.max(0, start - 3 * SPACE.xl), animated: false }), [start]);

  function labelOf(state?: ListingState) {
    if (!state) return t('selling.mine.all');
    if (state === 'live' && isSuspended) return t('reports.hidden');
    return t(state === 'draft' ? 'selling.mine.drafts' : `selling.state.${state}`);
  }

  return (
    <ChipRow scrolls scrollRef={scroller}>
      {chips.map(({ state, count }) => (
        <Chip
          key={state ?? 'all'}
          label={labelOf(state)}
          count={count}
          selected={state === chosen}
          onPress={() => onChoose(state)}
          onLayout={({ nativeEvent: { layout } }) => setWidths(known => ({ ...known, [state ?? 'all']: layout.width }))}
        />
      ))}
    </ChipRow>
  );
}
