import { PRODUCT_NAME } from '@marketplace/contract/language';
import { mdiMagnify } from '@mdi/js';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/Brand';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { askForSearchFocus } from '../../hooks/browse/useSearchFocus';
import { useGo } from '../../hooks/useGo';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { useSearchPill } from '../search/QueryBox';

/** Looks like the search box, and opens it ready for typing. */
export function SearchInvitation() {
  const pill = useSearchPill();
  const { t } = useWords();
  const go = useGo();
  const { isDesktop, isCramped } = useWidth();

  function open() {
    go.to('Search', {});
    askForSearchFocus();
  }

  return (
    <Row>
      {!isDesktop && !isCramped && (
        <View accessible role="heading" aria-label={PRODUCT_NAME}>
          <BrandMark size={36} />
        </View>
      )}
      <Touchable aria-label={t('common.search')} onPress={open} style={pill}>
        {!isCramped && <Icon path={mdiMagnify} size={22} colour="muted" />}
        <AppText colour="muted" grow>
          {t(isCramped ? 'common.search' : 'browse.search.placeholder')}
        </AppText>
      </Touchable>
    </Row>
  );
}
