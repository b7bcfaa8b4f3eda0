import { CATALOGUE, CATEGORY_IDS, type CategoryId } from '@marketplace/contract/catalogue/table';
import { listTitle } from '@marketplace/contract/search/listTitle';
import { oneOf } from '@marketplace/contract/search/searchFilters';
import { mdiMagnify } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useResults } from '../../hooks/search/useResults';
import { askForSearchFocus } from '../../hooks/search/useSearchFocus';
import { useGo, useScreenParams } from '../../hooks/useGo';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../utils/theme';
import { NotFoundScreen } from '../NotFoundScreen';
import { OptionChips } from './OptionChips';
import { ResultsView } from './ResultsView';

const SHORTCUTS = ['kind', 'brand'];

export function CategoryScreen() {
  const [params] = useScreenParams('Category');
  const category = oneOf(CATEGORY_IDS, params.category);
  return category ? <CategoryPage category={category} /> : <NotFoundScreen />;
}

function CategoryPage({ category }: { category: CategoryId }) {
  const { t, language } = useWords();
  const go = useGo();
  const { isDesktop, isCramped } = useWidth();
  const results = useResults(category);
  const title = CATALOGUE[category].label[language];

  function searchWithin() {
    go.to('Search', results.filters);
    askForSearchFocus();
  }

  // A desktop has them in its sidebar.
  const shortcuts = results.groups
    .filter(group => !isDesktop && SHORTCUTS.includes(group.name))
    .map(group => (
      <View key={group.name} role="group" aria-label={group.label} style={styles.edgeToEdge}>
        <OptionChips scrolls whole group={group} results={results} />
      </View>
    ));

  return (
    <ScreenFrame
      title={listTitle(results.filters, language) ?? title}
      width="wide"
      scrolls={false}
      actions={!isCramped && <IconButton icon={mdiMagnify} label={t('search.within', { category: title })} onPress={searchWithin} />}
    >
      <ResultsView results={results} intro={!results.isCounting && shortcuts} isSettling={results.isCounting} introduced={SHORTCUTS} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -SPACE.md } });
