import type { Shop } from '@marketplace/contract/api/shops';
import { placeText } from '@marketplace/contract/cities';
import { shopPath } from '@marketplace/contract/references';
import { mdiCheckDecagram, mdiChevronRight } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { linkTo } from '../../utils/linkTo';
import { TOUCH_TARGET } from '../../utils/theme';
import { monthText } from '../../utils/time';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { StatusPill } from '../ui/StatusPill';
import { Touchable } from '../ui/Touchable';
import { RatingMark } from './RatingMark';

export function ShopBadges({ shop }: { shop: Shop }) {
  const { t } = useWords();
  if (!shop.verified && !shop.sample) return null;
  return (
    <Row gap="xs" wrap>
      {shop.verified && <StatusPill tone="info" icon={mdiCheckDecagram} label={t('listings.verified')} />}
      {shop.sample && <StatusPill label={t('shops.page.sample')} />}
    </Row>
  );
}

/** Who a seller is, leading to their shop page. */
export function ShopLink({ shop }: { shop: Shop }) {
  const { t } = useWords();
  const go = useGo();
  return (
    <Touchable {...linkTo(shopPath(shop.id), () => go.to('Shop', { id: shop.id }))} style={styles.link}>
      <Avatar name={shop.name} url={shop.avatarUrl} size={TOUCH_TARGET} />
      <Column gap="xxs" grow>
        <AppText variant="strong">{shop.name}</AppText>
        <RatingMark of={shop} />
        <AppText variant="small" colour="muted">
          {`${placeText(shop.city)}\n${t('shops.page.joined', { date: monthText(shop.createdAt) })}`}
        </AppText>
        <ShopBadges shop={shop} />
      </Column>
      <Icon path={mdiChevronRight} size={20} colour="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { flexDirection: 'row', alignItems: 'center', gap: 12 } });
