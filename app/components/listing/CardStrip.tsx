import type { ListingCard } from '@marketplace/contract/api/listings';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { isFold, withFolds } from '../../domain/search/gridEntries';
import { useWidth } from '../../hooks/useWidth';
import { CONTENT_WIDTH, SPACE } from '../../utils/theme';
import { ListingCardView } from './ListingCardView';
import { MoreFromShop } from './MoreFromShop';

// Two and a half show on a small phone, which says that the strip scrolls.
const CARD_WIDTH = 132;
const DESKTOP_CARD_WIDTH = 160;

/** A line of small cards that runs to the edges of a padded page. A mouse gets as many as fit, with nothing to scroll. */
export function CardStrip({ cards }: { cards: readonly ListingCard[] }) {
  const { width, isDesktop } = useWidth();
  const { fontScale } = useWindowDimensions();
  const room = Math.min(width, CONTENT_WIDTH.wide) - 2 * SPACE.md + SPACE.sm;
  const fitting = Math.floor(room / DESKTOP_CARD_WIDTH);
  const size = { width: isDesktop ? Math.floor(room / fitting) - SPACE.sm : CARD_WIDTH * Math.max(1, fontScale) };

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip} contentContainerStyle={styles.content}>
      {withFolds(cards)
        .slice(0, isDesktop ? fitting : undefined)
        .map(entry => (
          <View key={entry.id} style={size}>
            {isFold(entry) ? <MoreFromShop {...entry} /> : <ListingCardView card={entry} shape="brief" />}
          </View>
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACE.md },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
});
