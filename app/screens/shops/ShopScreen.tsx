import type { Shop } from '@marketplace/contract/api/shops';
import { SIDEBAR_WIDTH } from '@marketplace/contract/site/pageLayout';
import { mdiEyeOffOutline, mdiMagnify, mdiShareVariantOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { AwayNotice } from '../../components/listing/AwayNotice';
import { CardGrid } from '../../components/listing/CardGrid';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Layout';
import { Panel } from '../../components/ui/Panel';
import { QueryView } from '../../components/ui/QueryView';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { WithSidebar } from '../../components/ui/WithSidebar';
import { useShareLink } from '../../hooks/contact/useShareLink';
import { useShopScreen } from '../../hooks/shops/useShopScreen';
import { useScreenParams } from '../../hooks/useGo';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { useShopIdQuery } from '../../queries/shops';
import { failedWith } from '../../utils/failure';
import { ShopServices } from '../business/services/ShopServices';
import { ShopContactBar } from '../contact/ContactBar';
import { deferredPart } from '../deferred';
import { ReportButton } from '../moderation/reports/ReportButton';
import { SuspensionNotice } from '../moderation/reports/SuspensionNotice';
import { BlockedSeller } from './BlockedSeller';
import { ShopFinder } from './ShopFinder';
import { ShopHeader } from './ShopHeader';

const NoNumberReminder = deferredPart(() => import('./NoNumberReminder'), 'NoNumberReminder');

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
  const { shop: query, listings, finder, isOwn, isBlocked, isSettling } = useShopScreen(id);
  const known = failedWith(query.error, 'not_found') ? undefined : query.data;
  const hasNumber = known?.hasCallPhone || known?.hasWhatsappPhone;
  const noMatch = { icon: mdiMagnify, title: t('common.noChoice'), action: { label: t('shops.page.showAll'), onPress: finder.clear } };
  const contactBar = known && hasNumber && !isOwn && !isBlocked && <ShopContactBar shop={known} />;
  const header = (shop: Shop) => (
    <ShopHeader shop={shop} isOwn={isOwn} isBlocked={isBlocked}>
      {isDesktop && contactBar}
    </ShopHeader>
  );

  return (
    <ScreenFrame
      title={known?.name ?? t('shops.page.title')}
      width="wide"
      scrolls={false}
      bar={<View />}
      actions={known && <ShopActions shop={known} />}
      footer={!isDesktop && contactBar}
    >
      <QueryView query={query}>
        {shop => (
          <WithSidebar width={SIDEBAR_WIDTH.shop} sidebar={<Panel>{header(shop)}</Panel>}>
            <CardGrid
              pages={listings}
              isHeldBack={isSettling}
              besideWidth={isDesktop ? SIDEBAR_WIDTH.shop : 0}
              empty={
                isBlocked
                  ? { icon: mdiEyeOffOutline, tone: 'neutral', title: t('shops.page.hidden') }
                  : finder.isNarrowed
                    ? noMatch
                    : undefined
              }
              header={
                <Column gap="xs">
                  {!isDesktop && header(shop)}
                  <AwayNotice until={shop.awayUntil} />
                  {shop.suspended && <SuspensionNotice />}
                  {isOwn && !hasNumber && <NoNumberReminder />}
                  {isBlocked ? (
                    <BlockedSeller shop={shop} />
                  ) : (
                    <>
                      <ShopFinder finder={finder} />
                      {!finder.isNarrowed && <ShopServices shopId={shop.id} />}
                    </>
                  )}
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

const styles = StyleSheet.create({ report: { flexShrink: 1 } });
