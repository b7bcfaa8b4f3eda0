import { mdiCheckCircleOutline, mdiContentCopy, mdiPencilOutline, mdiRestore, mdiShareVariantOutline, mdiTrashCanOutline } from '@mdi/js';
import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { Icon } from '../../../components/ui/Icon';
import { Divider, Row } from '../../../components/ui/Layout';
import { Touchable } from '../../../components/ui/Touchable';
import { actionsFor, feelSwipe, type ActOnListing, type ListingAction } from '../../../hooks/listings/selling/useListingActions';
import type { OwnListingEntry } from '../../../hooks/listings/selling/useMyListingsScreen';
import { useIsSuspended } from '../../../hooks/moderation/reports/useIsSuspended';
import { themedStyles } from '../../../hooks/useTheme';
import { useWords } from '../../../hooks/useWords';
import { RADIUS, SHADOW, SPACE } from '../../../utils/theme';
import { ReadDecisionButton } from '../../moderation/reports/ReadDecisionButton';
import { ActionButton } from '../../upkeep/ActionButton';
import { OwnListingSummary } from './OwnListingSummary';

const ICONS: Record<ListingAction, string> = {
  edit: mdiPencilOutline,
  duplicate: mdiContentCopy,
  share: mdiShareVariantOutline,
  markSold: mdiCheckCircleOutline,
  relist: mdiRestore,
};

export const OwnListingRow = memo(function OwnListingRow({ entry, onAct }: { entry: OwnListingEntry; onAct: ActOnListing }) {
  const styles = useStyles();
  const { t } = useWords();
  const swipeable = useRef<SwipeableMethods>(null);
  // A mouse that ends its drag on the row also clicks it.
  const [swipedId, setSwipedId] = useState<string>();
  const available = actionsFor(entry, useIsSuspended());
  const named = (action: string) => t('selling.mine.named', { action, title: entry.title || t('selling.mine.untitled') });
  const note = entry.listing?.modNote;
  const isRemoved = entry.listing?.state === 'removed';

  function run(action: ListingAction) {
    swipeable.current?.close();
    onAct(action, entry);
  }

  // Screen readers have the buttons below the row.
  const tray = () => (
    <Row aria-hidden gap="none" align="stretch">
      {available.map(action => (
        <Touchable
          key={action}
          tabIndex={-1}
          testID={`swipe-${action}`}
          onPress={() => run(action)}
          style={[styles.swiped, action === 'markSold' && styles.sold]}
        >
          <Icon path={ICONS[action]} colour={action === 'markSold' ? 'onSuccess' : 'onPrimary'} />
          <AppText variant="tag" colour={action === 'markSold' ? 'onSuccess' : 'onPrimary'} centred maxFontSizeMultiplier={1.2}>
            {t(`selling.mine.action.${action}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );

  return (
    <View role="group" aria-label={entry.title || t('selling.mine.untitled')} style={styles.card}>
      <Swipeable
        key={entry.id}
        ref={swipeable}
        enabled={available.length > 0}
        overshootRight={false}
        renderRightActions={tray}
        onSwipeableOpenStartDrag={() => setSwipedId(entry.id)}
        onSwipeableWillOpen={feelSwipe}
        onSwipeableClose={() => setSwipedId(undefined)}
      >
        <View style={styles.face}>
          <Touchable onPress={() => swipedId === entry.id || onAct('open', entry)}>
            <OwnListingSummary entry={entry} />
          </Touchable>
        </View>
      </Swipeable>
      {(note || isRemoved) && (
        <View style={styles.note}>
          <Callout tone="warning" title={note ? t('selling.moderatorNote') : undefined} text={note || t('selling.effect.removed')}>
            {isRemoved && <ReadDecisionButton compact />}
          </Callout>
        </View>
      )}
      <Divider />
      <Row wrap gap="none" align="stretch" style={styles.buttons}>
        {available.map(action => {
          const label = t(`selling.mine.action.${action}`);
          return <ActionButton key={action} icon={ICONS[action]} label={label} aria-label={named(label)} onPress={() => run(action)} />;
        })}
        <ActionButton
          icon={mdiTrashCanOutline}
          label={t('common.delete')}
          aria-label={named(t('common.delete'))}
          danger
          onPress={() => onAct('delete', entry)}
        />
      </Row>
    </View>
  );
});

const useStyles = themedStyles(colours => ({
  card: { borderRadius: RADIUS.lg, overflow: 'hidden', backgroundColor: colours.surface, boxShadow: SHADOW.panel },
  face: { backgroundColor: colours.surface },
  swiped: { width: 70, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs, backgroundColor: colours.primary },
  sold: { backgroundColor: colours.success },
  note: { paddingHorizontal: 12, paddingBottom: 12 },
  buttons: { paddingHorizontal: SPACE.xs },
}));
