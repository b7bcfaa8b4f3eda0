import { listTitle } from '@marketplace/contract/search/listTitle';
import { mdiHistory } from '@mdi/js';
import { useCallback } from 'react';
import { View } from 'react-native';
import { SectionHeading } from '../../components/listing/SectionHeading';
import { Button } from '../../components/ui/Button';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useRecentSearches } from '../../hooks/search/useRecentSearches';
import { useSearchScreen } from '../../hooks/search/useSearchScreen';
import { useWords } from '../../hooks/useWords';
import { QueryBox } from './QueryBox';
import { ResultsView } from './ResultsView';

export function SearchScreen() {
  const { t, language } = useWords();
  const results = useSearchScreen();
  const { recent, add, forget } = useRecentSearches();
  const { q } = results.filters;
  const search = (words: string) => results.change({ q: words });
  // Opening a result adds the typed words to recent searches, even if Enter was never pressed.
  const keepSearch = useCallback(() => add(q), [add, q]);

  const intro = !q && results.active.length === 0 && recent.length > 0 && (
    <View role="group" aria-label={t('search.recent')}>
      <SectionHeading title={t('search.recent')}>
        <Button compact variant="plain" label={t('search.forget')} aria-label={t('search.forgetAll')} onPress={forget} />
      </SectionHeading>
      <ChipRow>
        {recent.map(words => (
          <Chip key={words} icon={mdiHistory} label={words} onPress={() => search(words)} />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <ScreenFrame
      title={q ?? listTitle(results.filters, language) ?? t('common.tabs.Search')}
      width="wide"
      scrolls={false}
      bar={<QueryBox searched={q ?? ''} onSearch={search} />}
    >
      <ResultsView results={results} intro={intro} onOpen={keepSearch} />
    </ScreenFrame>
  );
}
