import type { Listing, ListingCard } from '@marketplace/contract/api/listings';
import { itemPath } from '@marketplace/contract/references';
import { memo } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { glanceThenOpen } from '../../hooks/browse/useGlance';
import { useOpenCard } from '../../hooks/browse/useOpenCard';
import { useUser } from '../../hooks/session/useUser';
import { startReport } from '../../hooks/useReportTarget';
import { useWords } from '../../hooks/useWords';
import { linkTo } from '../../utils/linkTo';
import { swallowRelease } from '../../utils/swallowRelease';
import { RADIUS } from '../../utils/theme';
import { Touchable } from '../Touchable';
import { HeartButton } from './HeartButton';
import { useTileWords, WordedFace, type TileShape } from './TileFace';

export interface TileEvents {
  onOpen?: () => void;
  onUnsaved?: (undo: () => void) => void;
}

export const reportTargetOf = ({ id, version, shopId, title }: Listing | ListingCard) => ({
  type: 'listing' as const,
  id,
  version,
  shopId,
  title,
});

export const ListingTile = memo(function ListingTile({
  card,
  shape,
  onOpen,
  onUnsaved,
}: TileEvents & { card: ListingCard; shape?: TileShape }) {
  const { t } = useWords();
  const isOwn = useUser()?.shopId === card.shopId;
  const words = useTileWords(card);
  const openCard = useOpenCard();

  const open = () =>
    glanceThenOpen(card, () => {
      openCard(card);
      onOpen?.();
    });

  const report = () => startReport(reportTargetOf(card));
  const reporting = !isOwn && {
    onLongPress(event: GestureResponderEvent) {
      swallowRelease(event);
      report();
    },
    accessibilityActions: [{ name: 'longpress', label: t('reports.button.listing') }],
    onAccessibilityAction: report,
  };

  return (
    <View style={styles.tile}>
      <Touchable {...linkTo(itemPath(card.id), open)} {...reporting} aria-label={words.spoken} style={styles.tile}>
        <WordedFace card={card} shape={shape} words={words} />
      </Touchable>
      <HeartButton listing={card} onPhoto onRemoved={onUnsaved} />
    </View>
  );
});

const styles = StyleSheet.create({ tile: { flexGrow: 1, borderRadius: RADIUS.lg } });
