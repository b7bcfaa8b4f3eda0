import { ALERT_SORTS, type AlertSort } from '@marketplace/contract/alerts/alertSorts';
import type { SavedSearch } from '@marketplace/contract/api/alerts';
import { mdiBellOutline, mdiMagnify, mdiTrashCanOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Panel } from '../../components/ui/Panel';
import { QueryView } from '../../components/ui/QueryView';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { newestOf, searchName } from '../../domain/alerts/searchName';
import { useSearchRemoval } from '../../hooks/alerts/useSavedSearch';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { useAlertSettingsMutation, useAlertSettingsQuery, useSavedSearchesQuery } from '../../queries/alerts';
import { SPACE } from '../../utils/theme';

export function AlertsScreen() {
  const { t } = useWords();
  const go = useGo();
  const settings = useAlertSettingsQuery();
  const searches = useSavedSearchesQuery();
  const action = { label: t('common.search'), onPress: () => go.to('Search', {}) };

  return (
    <ScreenFrame title={t('alerts.title')}>
      <QueryView query={settings}>
        {isOn => (
          <>
            <Panel rows title={t('alerts.tellMe')}>
              {ALERT_SORTS.map(sort => (
                <SortSwitch key={sort} sort={sort} isOn={isOn[sort]} />
              ))}
            </Panel>
            <QueryView query={searches}>
              {({ items }) =>
                items.length === 0 ? (
                  <EmptyState icon={mdiBellOutline} title={t('alerts.none')} hint={t('alerts.noneHint')} action={action} />
                ) : (
                  <Panel rows title={t('alerts.searches')}>
                    {items.map(search => (
                      <SearchRow key={search.id} search={search} />
                    ))}
                  </Panel>
                )
              }
            </QueryView>
          </>
        )}
      </QueryView>
    </ScreenFrame>
  );
}

function SortSwitch({ sort, isOn }: { sort: AlertSort; isOn: boolean }) {
  const { t } = useWords();
  const change = useAlertSettingsMutation();
  const asked = change.isPending ? change.variables.body?.[sort] : undefined;
  return (
    <ChoiceRow
      kind="switch"
      label={t(`alerts.sort.${sort}`)}
      checked={asked ?? isOn}
      onChange={checked => change.mutate({ body: { [sort]: checked } })}
    />
  );
}

function SearchRow({ search }: { search: SavedSearch }) {
  const { t } = useWords();
  const go = useGo();
  const { remove, isRemoving } = useSearchRemoval(search);
  const name = searchName(search.query);
  return (
    <Row gap="xxs" style={styles.row}>
      <ListRow icon={mdiMagnify} title={name} chevron={false} onPress={() => go.to('Search', newestOf(search.query))} style={styles.name} />
      <IconButton
        icon={mdiTrashCanOutline}
        colour="muted"
        label={t('common.removeNamed', { name })}
        disabled={isRemoving}
        onPress={remove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: SPACE.sm }, name: { flex: 1 } });
