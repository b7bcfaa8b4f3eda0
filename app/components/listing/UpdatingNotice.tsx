import { mdiClockOutline } from '@mdi/js';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

/** Holds the place of a listing whose edit awaits review, and leads to its shop. */
export function UpdatingNotice({ shopId, shopName, count = 1 }: { shopId: string; shopName: string; count?: number }) {
  const { t } = useWords();
  const go = useGo();
  return (
    <Callout icon={mdiClockOutline} title={t('listings.updating', { count })} text={t('listings.updatingHint', { count })}>
      <Button
        label={t('listings.visitShop', { name: shopName })}
        variant="secondary"
        compact
        onPress={() => go.to('Shop', { id: shopId })}
      />
    </Callout>
  );
}
