import type { ListingState } from '@marketplace/contract/listings/listingStates';
import { mdiTagOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Chip, ChipRow } from '../../../components/ui/Chip';
import { Column } from '../../../components/ui/Layout';
import { PagedList } from '../../../components/ui/PagedList';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useListingActions } from '../../../hooks/listings/selling/useListingActions';
import { useMyListingsScreen } from '../../../hooks/listings/selling/useMyListingsScreen';
import { useIsSuspended } from '../../../hooks/moderation/reports/useIsSuspended';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { SuspensionNotice } from '../../moderation/reports/SuspensionNotice';
import { DeleteSheet } from './DeleteSheet';
import { OwnListingRow } from './OwnListingRow';

export function MyListingsScreen() {
  const { t } = useWords();
  const go = useGo();
  const { state, choose, pages, total, chips } = useMyListingsScreen();
  const actions = useListingActions();
  const { toDelete, deletion } = actions;
  const isSuspended = useIsSuspended();

  function chipLabel(of: ListingState) {
    if (of === 'live' && isSuspended) return t('reports.hidden');
    return t(of === 'draft' ? 'selling.mine.drafts' : `selling.state.${of}`);
  }

  const header = (
    <Column gap="sm">
      {isSuspended && <SuspensionNotice />}
      <ChipRow scrolls>
        <Chip label={t('selling.mine.all')} count={total} selected={!state} onPress={() => choose(undefined)} />
        {chips.map(chip => (
          <Chip
            key={chip.state}
            label={chipLabel(chip.state)}
            count={chip.count}
            selected={chip.state === state}
            onPress={() => choose(chip.state)}
          />
        ))}
      </ChipRow>
    </Column>
  );
  const empty = {
    icon: mdiTagOutline,
    title: t('common.noItems'),
    hint: t('selling.mine.empty'),
    action: { label: t('selling.title'), onPress: () => go.to('Sell') },
  };

  return (
    <ScreenFrame title={t('selling.mine.title')} scrolls={false}>
      <GestureHandlerRootView style={styles.fill}>
        <PagedList pages={pages} header={header} empty={empty} renderItem={entry => <OwnListingRow entry={entry} actions={actions} />} />
      </GestureHandlerRootView>
      {toDelete && (
        <DeleteSheet
          state={toDelete.state}
          deletion={deletion}
          onConfirm={() => deletion.mutate(toDelete.id)}
          onClose={() => actions.askToDelete(undefined)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
