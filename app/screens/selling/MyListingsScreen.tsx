import { mdiTagOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Chip, ChipRow } from '../../components/Chip';
import { PagedList } from '../../components/PagedList';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useListingActions } from '../../hooks/selling/useListingActions';
import { useMyListingsScreen } from '../../hooks/selling/useMyListingsScreen';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { DeleteSheet } from './DeleteSheet';
import { OwnListingRow } from './listings/OwnListingRow';

export function MyListingsScreen() {
  const { t } = useWords();
  const go = useGo();
  const { state, choose, pages, total, chips } = useMyListingsScreen();
  const actions = useListingActions();
  const { toDelete, deletion } = actions;

  const header = (
    <ChipRow scrolls>
      <Chip label={t('selling.mine.all')} count={total} selected={!state} onPress={() => choose(undefined)} />
      {chips.map(chip => (
        <Chip
          key={chip.state}
          label={chip.state === 'draft' ? t('selling.mine.drafts') : t(`selling.state.${chip.state}`)}
          count={chip.count}
          selected={chip.state === state}
          onPress={() => choose(chip.state)}
        />
      ))}
    </ChipRow>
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
        <PagedList pages={pages} header={header} empty={empty} renderItem={item => <OwnListingRow item={item} actions={actions} />} />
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
