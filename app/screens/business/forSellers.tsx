import { mdiStorefrontOutline } from '@mdi/js';
import type { ComponentType } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useUser } from '../../hooks/accounts/useUser';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';

/** Wraps a sellers' screen, for when someone without a shop opens it by its URL. */
export function forSellers(Screen: ComponentType): ComponentType {
  return function SellersScreen() {
    const { t } = useWords();
    const go = useGo();
    if (useUser()?.shopId) return <Screen />;
    const action = { label: t('business.openShop'), onPress: () => go.to('Sell') };
    return (
      <ScreenFrame title={t('business.title')}>
        <EmptyState icon={mdiStorefrontOutline} title={t('business.noShop')} hint={t('business.noShopHint')} action={action} />
      </ScreenFrame>
    );
  };
}
