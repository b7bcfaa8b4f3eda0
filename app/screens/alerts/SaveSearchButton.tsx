import type { Filters } from '@marketplace/contract/search/searchFilters';
import { mdiBellCheckOutline, mdiBellOutline } from '@mdi/js';
import { Chip } from '../../components/ui/Chip';
import { useSavedSearch } from '../../hooks/alerts/useSavedSearch';
import { useWords } from '../../hooks/useWords';

export function SaveSearchButton({ filters }: { filters: Filters }) {
  const { t } = useWords();
  const { isSaved, isBusy, toggle } = useSavedSearch(filters);
  return (
    <Chip
      icon={isSaved ? mdiBellCheckOutline : mdiBellOutline}
      label={t(isSaved ? 'alerts.isOn' : 'alerts.save')}
      selected={isSaved}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : toggle}
    />
  );
}
