import type { Shop } from '@marketplace/contract/api/shops';
import { SIDEBAR_WIDTH } from '@marketplace/contract/site/pageLayout';
import { mdiAccountCancelOutline, mdiShareVariantOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { CardGrid } from '../../components/listing/CardGrid';
import { SectionHeading } from '../../components/listing/SectionHeading';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { QueryView } from '../../components/ui/QueryView';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { WithSidebar } from '../../components/ui/WithSidebar';
import { useShareLink } from '../../hooks/contact/useShareLink';
import { useShopScreen } from '../../hooks/shops/useShopScreen';
import { useScreenParams } from '../../hooks/useGo';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { useShopIdQuery } from '../../queries/shops';
import { SPACE } from '../../utils/theme';
import { ShopServices } from '../business/services/ShopServices';
import { ShopContact } from '../contact/ShopContact';
import { BlockButton } from '../moderation/reports/BlockButton';
import { ReportButton } from '../moderation/reports/ReportButton';
import { FollowButton, ShopProfile } from './ShopProfile';

export function ShopScreen() {
  const [{ id }] = useScreenParams('Shop');
  return <ShopPage id={id} />;
}

export function ShopByHandleScreen() {
  const { t } = useWords();
  const [{ handle }] = useScreenParams('ShopByHandle');
  const query = useShopIdQuery(handle);
  if (query.data) return <ShopPage id={query.data.id} />;
  return (
    <ScreenFrame title={t('shops.page.title')} width="wide">
      <QueryView query={query}>{() => null}</QueryView>
    </ScreenFrame>
  );
}

function ShopPage({ id }: { id: string }) {
  const { t } = useWords();
  const { isDesktop } = useWidth();
  const { shop: query, listings, isOwn, isBlocked, isSettling } = useShopScreen(id);
  const blocked = { icon: mdiAccountCancelOutline, title: t('shops.page.blocked'), hint: t('shops.page.blockedHint') };

  const about = (shop: Shop) => (
    <ShopProfile shop={shop}>
      {!isBlocked && <ShopContact shop={shop} />}
      {!isOwn && (
        <Row wrap justify="center">
          {!isBlocked && <FollowButton shopId={shop.id} />}
          <BlockButton shop={shop} />
        </Row>
      )}
    </ShopProfile>
  );

  return (
    <ScreenFrame
      title={query.data?.name ?? t('shops.page.title')}
      width="wide"
      scrolls={false}
      bar={<View />}
      actions={query.data && <ShopActions shop={query.data} />}
    >
      <QueryView query={query}>
        {shop => (
          <WithSidebar width={SIDEBAR_WIDTH.shop} sidebar={about(shop)}>
            <CardGrid
              pages={listings}
              isHeldBack={isSettling}
              besideWidth={isDesktop ? SIDEBAR_WIDTH.shop : 0}
              empty={isBlocked ? blocked : undefined}
              header={
                <Column gap="xs" style={styles.header}>
                  {!isDesktop && about(shop)}
                  {!isBlocked && <ShopServices shopId={shop.id} />}
                  <SectionHeading title={t('shops.page.listings')} />
                </Column>
              }
            />
          </WithSidebar>
        )}
      </QueryView>
    </ScreenFrame>
  );
}

function ShopActions({ shop }: { shop: Shop }) {
  const { t } = useWords();
  const { shareShop } = useShareLink();
  return (
    <>
      <ReportButton target={{ type: 'shop', id: shop.id, shopId: shop.id, title: shop.name }} style={styles.report} />
      {!shop.suspended && <IconButton icon={mdiShareVariantOutline} label={t('listings.share')} onPress={() => shareShop(shop)} />}
    </>
  );
}

const styles = StyleSheet.create({ report: { flexShrink: 1 }, header: { marginBottom: -SPACE.sm } });
