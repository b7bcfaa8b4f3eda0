import { mdiAlertOctagonOutline, mdiTagOffOutline } from '@mdi/js';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { useUser } from '../../hooks/accounts/useUser';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { useBlockedSellerQuery } from '../../queries/blocks';
import { useListingWarningQuery } from '../../queries/reports';
import { MoneyAdvice } from '../moderation/reports/MoneyAdvice';
import { BlockedSeller } from '../shops/BlockedSeller';

/** The link of a listing that is no longer shown. If it was a scam, whoever follows it may be about to pay. */
export function GoneListing({ id }: { id: string }) {
  const { t } = useWords();
  const go = useGo();
  const warning = useListingWarningQuery(id).data?.warning;
  const blocks = useBlockedSellerQuery(id, Boolean(useUser()?.blockedIds.length));
  const blocked = blocks.data?.items[0];
  if (blocked || blocks.isLoading) {
    return (
      <ScreenFrame title={blocked?.name ?? t('common.loading')}>
        {blocked ? <BlockedSeller shop={blocked} /> : <SkeletonRows />}
      </ScreenFrame>
    );
  }

  const action = { label: t('search.explore'), onPress: () => go.to('Home') };
  return (
    <ScreenFrame title={t('common.notFound')}>
      {warning ? (
        <>
          <EmptyState
            icon={mdiAlertOctagonOutline}
            tone="danger"
            title={t(`reports.warning.${warning}`)}
            hint={t('reports.warningAdvice')}
          />
          <MoneyAdvice />
          <Button {...action} variant="tonal" />
        </>
      ) : (
        <EmptyState icon={mdiTagOffOutline} tone="neutral" title={t('listings.gone')} hint={t('listings.goneHint')} action={action} />
      )}
    </ScreenFrame>
  );
}
