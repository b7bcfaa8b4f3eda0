import type { Listing, ListingCard } from '@marketplace/contract/api/listings';
import { listingPath } from '@marketplace/contract/references';
import { memo } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useUser } from '../../hooks/accounts/useUser';
import { previewThenOpen } from '../../hooks/listings/useListingPreview';
import { useOpenCard } from '../../hooks/listings/useOpenCard';
import { startReport } from '../../hooks/moderation/reports/useReportTarget';
import { useWords } from '../../hooks/useWords';
import { linkTo } from '../../utils/linkTo';
import { swallowRelease } from '../../utils/swallowRelease';
import { RADIUS } from '../../utils/theme';
import { Touchable } from '../ui/Touchable';
import { useCardWords, WordedFace, type CardShape } from './CardFace';
import { HeartButton } from './HeartButton';

export interface CardEvents {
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

export const ListingCardView = memo(function ListingCardView({
  card,
  shape,
  onOpen,
  onUnsaved,
}: CardEvents & { card: ListingCard; shape?: CardShape }) {
  const { t } = useWords();
  const isOwn = useUser()?.shopId === card.shopId;
  const words = useCardWords(card);
  const openCard = useOpenCard();

  const open = () =>
    previewThenOpen(card, () => {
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
    <View style={styles.card}>
      <Touchable {...linkTo(listingPath(card.id), open)} {...reporting} aria-label={words.spoken} style={styles.card}>
        <WordedFace card={card} shape={shape} words={words} />
      </Touchable>
      <HeartButton listing={card} onPhoto onRemoved={onUnsaved} />
    </View>
  );
});

const styles = StyleSheet.create({ card: { flexGrow: 1, borderRadius: RADIUS.lg } });
