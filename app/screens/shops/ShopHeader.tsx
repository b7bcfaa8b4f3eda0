import type { Shop } from '@marketplace/contract/api/shops';
import { shopPlaceText } from '@marketplace/contract/shops/shopFacts';
import { tidyLine } from '@marketplace/contract/text';
import { mdiCheck, mdiInformationOutline, mdiPlus, mdiStoreEditOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RatingMark } from '../../components/listing/RatingMark';
import { ShopBadges } from '../../components/listing/ShopLink';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { Sheet } from '../../components/ui/Sheet';
import { useFollow } from '../../hooks/saved/useSaved';
import { useGo } from '../../hooks/useGo';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { TOUCH_TARGET } from '../../utils/theme';
import { ShopAbout } from './ShopAbout';

function FollowButton({ shopId }: { shopId: string }) {
  const { t } = useWords();
  const [isFollowed, setFollowed] = useFollow(shopId);
  return (
    <Button
      compact
      variant={isFollowed ? 'tonal' : 'secondary'}
      icon={isFollowed ? mdiCheck : mdiPlus}
      label={t(isFollowed ? 'shops.page.following' : 'shops.page.follow')}
      onPress={() => setFollowed(!isFollowed)}
    />
  );
}

interface Props {
  shop: Shop;
  isOwn: boolean;
  isBlocked: boolean;
  /** Drawn before About. */
  children?: ReactNode;
}

/** Who the shop is. On a phone it is kept short, so that goods are on the first screen, and the rest is in About. */
export function ShopHeader({ shop, isOwn, isBlocked, children }: Props) {
  const { t } = useWords();
  const go = useGo();
  const { isDesktop } = useWidth();
  const [showsAbout, setShowsAbout] = useState(false);
  const closeAbout = () => setShowsAbout(false);
  const about = <ShopAbout shop={shop} isBlocked={isBlocked} onBlocked={closeAbout} />;
  return (
    <Column gap={isDesktop ? 'sm' : 'xs'}>
      <Row gap="md" align="flex-start" wrap>
        <Avatar name={shop.name} url={shop.avatarUrl} size={TOUCH_TARGET} />
        <Column gap="xxs" style={styles.identity}>
          <AppText variant="title" level={1}>
            {shop.name}
          </AppText>
          <AppText variant="small" colour="muted" numberOfLines={1}>
            {shopPlaceText(shop)}
          </AppText>
          <ShopBadges shop={shop} />
        </Column>
      </Row>
      {!isDesktop && shop.description ? (
        <AppText variant="small" numberOfLines={1}>
          {tidyLine(shop.description)}
        </AppText>
      ) : null}
      <Row gap="xs" wrap>
        <View style={styles.standing}>
          <RatingMark of={shop} />
          <AppText variant="small" colour="muted">
            {t('shops.page.followers', { count: shop.followerCount })}
          </AppText>
        </View>
        {!isDesktop && (
          <Button compact variant="plain" icon={mdiInformationOutline} label={t('shops.page.about')} onPress={() => setShowsAbout(true)} />
        )}
        {isOwn && <IconButton icon={mdiStoreEditOutline} colour="primary" label={t('shops.edit')} onPress={() => go.to('ShopSettings')} />}
        {!isOwn && !isBlocked && <FollowButton shopId={shop.id} />}
      </Row>
      {children}
      {isDesktop ? (
        about
      ) : (
        <Sheet visible={showsAbout} title={shop.name} onClose={closeAbout}>
          {about}
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ identity: { flexGrow: 1, flexShrink: 1, flexBasis: 140 }, standing: { flexGrow: 1, flexShrink: 1 } });
