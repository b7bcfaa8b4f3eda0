import { mdiPhoneOutgoingOutline } from '@mdi/js';
import { PagedList } from '../../components/ui/PagedList';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useRecentlyContacted } from '../../hooks/contact/useRecentlyContacted';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { ContactedRow } from './ContactedRow';

const ALL_ON_DEVICE = {
  data: true,
  error: null,
  isPaused: false,
  isFetching: false,
  hasNextPage: false,
  isFetchingNextPage: false,
  isFetchNextPageError: false,
  refetch: () => undefined,
  fetchNextPage: () => undefined,
};

export function ContactedScreen() {
  const { t } = useWords();
  const go = useGo();
  const { entries, remove } = useRecentlyContacted();
  return (
    <ScreenFrame title={t('contact.recent')} scrolls={false}>
      <PagedList
        pages={{ ...ALL_ON_DEVICE, items: entries }}
        keyExtractor={({ item }) => item.id}
        onRefresh={undefined}
        renderItem={entry => <ContactedRow key={entry.item.id} entry={entry} onRemove={() => remove(entry)} />}
        empty={{
          icon: mdiPhoneOutgoingOutline,
          title: t('common.noItems'),
          hint: t('contact.recentHint'),
          action: { label: t('common.goHome'), onPress: () => go.to('Home') },
        }}
      />
    </ScreenFrame>
  );
}
