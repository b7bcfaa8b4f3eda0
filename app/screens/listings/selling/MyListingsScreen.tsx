import { mdiMagnify, mdiTagOutline } from '@mdi/js';
import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Layout';
import { PagedList } from '../../../components/ui/PagedList';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useListingActions } from '../../../hooks/listings/selling/useListingActions';
import { useMyListingsScreen } from '../../../hooks/listings/selling/useMyListingsScreen';
import { useSelection } from '../../../hooks/upkeep/useSelection';
import { useIsSuspended } from '../../../hooks/moderation/reports/useIsSuspended';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { FindListingField } from '../../business/goods/FindListingField';
import { SuspensionNotice } from '../../moderation/reports/SuspensionNotice';
import { NoNumberReminder } from '../../shops/NoNumberReminder';
import { SelectableRow } from '../../upkeep/SelectableRow';
import { SelectionBar } from '../../upkeep/SelectionBar';
import { StallStatus } from '../../upkeep/StallStatus';
import { DeleteSheet } from './DeleteSheet';
import { OwnListingRow } from './OwnListingRow';
import { StateChips } from './StateChips';

export function MyListingsScreen() {
  const { t } = useWords();
  const go = useGo();
  const { state, q, search, choose, pages, total, chips } = useMyListingsScreen();
  const selection = useSelection({ state, q });
  // The bar answers the tap, and the rows follow.
  const showsTicks = useDeferredValue(selection.isOn);
  const actions = useListingActions();
  const { toDelete, deletion } = actions;
  const isSuspended = useIsSuspended();

  const selectButton = <Button label={t('upkeep.selection.start')} variant="tonal" compact onPress={selection.start} />;
  const header = (
    <Column gap="sm">
      {isSuspended && <SuspensionNotice />}
      {total !== 0 && !selection.isOn && (isSuspended ? selectButton : <StallStatus beside={selectButton} />)}
      <NoNumberReminder />
      {total !== 0 && <FindListingField {...search} />}
      <StateChips chips={[{ count: total }, ...chips]} chosen={state} onChoose={choose} />
    </Column>
  );
  const empty = {
    icon: mdiTagOutline,
    title: t('common.noItems'),
    hint: t('selling.mine.empty'),
    action: { label: t('selling.title'), onPress: () => go.to('Sell') },
  };
  const noMatch = { icon: mdiMagnify, title: t('upkeep.noMatch'), hint: t('upkeep.noMatchHint') };

  return (
    <ScreenFrame
      title={t('selling.mine.title')}
      scrolls={false}
      actions={selection.isOn && <Button label={t('common.cancel')} variant="plain" compact onPress={selection.stop} />}
      footer={selection.isOn && <SelectionBar selection={selection} />}
    >
      <GestureHandlerRootView style={styles.fill}>
        <PagedList
          pages={pages}
          header={header}
          empty={q ? noMatch : empty}
          renderItem={entry =>
            showsTicks ? (
              <SelectableRow entry={entry} checked={selection.ids.includes(entry.listingId ?? '')} onToggle={selection.toggle} />
            ) : (
              <OwnListingRow entry={entry} onAct={actions.act} />
            )
          }
        />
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
