import { mdiAccountCancelOutline } from '@mdi/js';
import { Callout } from '../../components/ui/Callout';
import { useWords } from '../../hooks/useWords';
import { BlockButton } from '../moderation/reports/BlockButton';

/** In the place of a blocked shop's goods. */
export function BlockedSeller({ shop }: { shop: { id: string; name: string } }) {
  const { t } = useWords();
  return (
    <Callout tone="neutral" icon={mdiAccountCancelOutline} title={t('shops.page.blocked')} text={t('shops.page.blockedHint')}>
      <BlockButton shop={shop} variant="primary" />
    </Callout>
  );
}
