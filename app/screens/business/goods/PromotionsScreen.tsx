import { discountBadge } from '@marketplace/contract/listings/pricing';
import { mdiPlus, mdiSaleOutline } from '@mdi/js';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { Row } from '../../../components/ui/Layout';
import { PagedList } from '../../../components/ui/PagedList';
import { Panel } from '../../../components/ui/Panel';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { StatusPill } from '../../../components/ui/StatusPill';
import { joined } from '../../../domain/business/businessWords';
import { useConfirmedRemoval } from '../../../hooks/business/useConfirmedRemoval';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { usePromotionsQuery, useStopPromotionMutation } from '../../../queries/promotions';
import { dateTimeText } from '../../../utils/time';
import { forSellers } from '../forSellers';

export const PromotionsScreen = forSellers(function Promotions() {
  const { t } = useWords();
  const go = useGo();
  const pages = usePromotionsQuery();
  const stopping = useConfirmedRemoval(useStopPromotionMutation);
  const stop = t('business.promotions.stop');
  const add = <Button icon={mdiPlus} label={t('business.promotions.add')} onPress={() => go.to('NewPromotion')} />;

  return (
    <ScreenFrame title={t('business.promotions.title')} scrolls={false} footer={add}>
      <PagedList
        pages={pages}
        empty={{ icon: mdiSaleOutline, tone: 'deal', title: t('business.promotions.none'), hint: t('business.promotions.noneHint') }}
        renderItem={({ id, percent, endsAt, listingCount, titles }) => (
          <Panel gap="sm">
            <Row justify="space-between" wrap>
              <AppText variant="display" colour="deal">
                {discountBadge(percent)}
              </AppText>
              <StatusPill tone="deal" label={t('business.promotions.until', { date: dateTimeText(endsAt) })} />
            </Row>
            <AppText variant="label">{t('business.promotions.items', { count: listingCount })}</AppText>
            <AppText variant="small" colour="muted">
              {joined(...titles, listingCount > titles.length && '…')}
            </AppText>
            <Button variant="dangerPlain" label={stop} onPress={() => stopping.ask({ id })} />
          </Panel>
        )}
      />
      <ConfirmSheet {...stopping.sheet} title={stop} message={t('business.promotions.stopHint')} confirmLabel={stop} />
    </ScreenFrame>
  );
});
