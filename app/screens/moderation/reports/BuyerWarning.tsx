import type { Warning } from '@marketplace/contract/moderation/reporting';
import { mdiAlertOctagonOutline } from '@mdi/js';
import { Callout } from '../../../components/ui/Callout';
import { useWarning } from '../../../hooks/moderation/reports/useWarning';
import { useWords } from '../../../hooks/useWords';

/** For someone who has dealt with the shop. */
export function BuyerWarning({ warning }: { warning: Warning }) {
  const { t } = useWords();
  return (
    <Callout
      tone="danger"
      icon={mdiAlertOctagonOutline}
      title={t(`reports.warning.${warning}`)}
      text={t(warning === 'shop_suspended' ? 'reports.warningAdvice' : 'reports.scamAdvice')}
    />
  );
}

/** Asks for the warning, on a screen whose own reply has none. */
export function ShopWarning({ shopId }: { shopId: string }) {
  const warning = useWarning(shopId);
  return warning ? <BuyerWarning warning={warning} /> : null;
}
