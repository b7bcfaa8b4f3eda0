import type { UpdatingListing } from '@marketplace/contract/listings/updating';
import { mdiClockOutline } from '@mdi/js';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';

/** What a listing's link opens while its edit awaits review. */
export function ListingBeingUpdated({ shopId, shopName }: UpdatingListing) {
  const { t } = useWords();
  const go = useGo();
  return (
    <ScreenFrame title={shopName}>
      <EmptyState
        icon={mdiClockOutline}
        title={t('listings.updating', { count: 1 })}
        hint={t('listings.updatingHint', { count: 1 })}
        action={{ label: t('listings.visitShop', { name: shopName }), onPress: () => go.to('Shop', { id: shopId }) }}
      />
    </ScreenFrame>
  );
}
