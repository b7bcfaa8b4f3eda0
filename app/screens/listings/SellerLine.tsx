import type { Shop } from '@marketplace/contract/api/shops';
import { shopPath } from '@marketplace/contract/references';
import { mdiChevronRight } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { RatingMark } from '../../components/listing/RatingMark';
import { ShopBadges } from '../../components/listing/ShopLink';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Layout';
import { Touchable } from '../../components/ui/Touchable';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { linkTo } from '../../utils/linkTo';
import { SPACE, TOUCH_TARGET } from '../../utils/theme';
import { monthText } from '../../utils/time';

/** Who sells, short enough to fit under the price on a small phone's first screen. */
export function SellerLine({ shop }: { shop: Shop }) {
  const { t } = useWords();
  const go = useGo();
  return (
    <Touchable {...linkTo(shopPath(shop.id), () => go.to('Shop', { id: shop.id }))} style={styles.link}>
      <Avatar name={shop.name} url={shop.avatarUrl} size={40} />
      <Column gap="xxs" grow>
        <Row wrap style={styles.facts}>
          <AppText variant="strong" style={styles.name}>
            {shop.name}
          </AppText>
          <RatingMark of={shop} />
        </Row>
        <Row wrap style={styles.facts}>
          {(shop.verified || shop.sample) && (
            <View style={styles.name}>
              <ShopBadges shop={shop} />
            </View>
          )}
          <AppText variant="caption" colour="muted" style={styles.name}>
            {t('shops.page.joined', { date: monthText(shop.createdAt) })}
          </AppText>
        </Row>
      </Column>
      <Icon path={mdiChevronRight} size={20} colour="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  facts: { rowGap: SPACE.xxs },
  name: { flexShrink: 1 },
});
