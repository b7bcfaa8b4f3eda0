import { PRODUCT_NAME } from '@marketplace/contract/language';
import { mdiMagnify } from '@mdi/js';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Brand } from '../../../components/ui/Brand';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Layout';
import { Touchable } from '../../../components/ui/Touchable';
import { askForSearchFocus } from '../../../hooks/search/useSearchFocus';
import { useGo } from '../../../hooks/useGo';
import { useWidth } from '../../../hooks/useWidth';
import { useWords } from '../../../hooks/useWords';
import { useSearchPill } from '../QueryBox';

/** Looks like the search box, and opens it ready for typing. */
export function SearchInvitation() {
  const pill = useSearchPill();
  const { t } = useWords();
  const go = useGo();
  const { isPhone, isDesktop, isCramped } = useWidth();

  function open() {
    go.to('Search', {});
    askForSearchFocus();
  }

  return (
    <Row>
      {!isDesktop && !isCramped && (
        <View accessible role="heading" aria-label={PRODUCT_NAME}>
          <Brand stacked />
        </View>
      )}
      <Touchable aria-label={t('common.search')} onPress={open} style={pill}>
        {!isCramped && <Icon path={mdiMagnify} size={22} colour="muted" />}
        <AppText colour="muted" numberOfLines={isCramped ? undefined : 1} grow>
          {t(isPhone || isCramped ? 'common.search' : 'search.placeholder')}
        </AppText>
      </Touchable>
    </Row>
  );
}
