import { useStore } from 'zustand';
import { showToast } from '../../contexts/toasts';
import { contactBook, type Contacted } from '../../repositories/contactBook';
import { forgetContacted, rememberContacted } from '../../services/contact/taps';
import { useWords } from '../useWords';

export type { Contacted };

export function useRecentlyContacted() {
  const { t } = useWords();
  return {
    entries: useStore(contactBook, book => book.contacted),
    remove(entry: Contacted) {
      void forgetContacted(entry.item.id);
      showToast({ text: t('contact.removed'), actions: [{ label: t('common.undo'), onPress: () => void rememberContacted(entry) }] });
    },
  };
}
