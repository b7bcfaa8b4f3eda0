import type { User } from '@marketplace/contract/api/accounts';
import { useEffect } from 'react';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { Callout } from '../../components/ui/Callout';
import { QueryView } from '../../components/ui/QueryView';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useUser } from '../../hooks/accounts/useUser';
import { useShopForm, type SavedShop } from '../../hooks/shops/useShopForm';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { useOwnShopQuery } from '../../queries/ownShop';
import { SaveShopButton, ShopFields } from './ShopFields';
import { ShopForm } from './ShopForm';
import { ShopProfileFields } from './ShopProfileFields';

export function ShopSettingsScreen() {
  const { t } = useWords();
  const user = useUser();
  return (
    <ScreenFrame title={t(user?.shopId ? 'shops.edit' : 'shops.open')} width="narrow">
      {user?.shopId ? <Loading user={user} shopId={user.shopId} /> : <ShopForm />}
    </ScreenFrame>
  );
}

function Loading({ user, shopId }: { user: User; shopId: string }) {
  return <QueryView query={useOwnShopQuery(shopId)}>{saved => <Editing user={user} saved={saved} />}</QueryView>;
}

function Editing({ user, saved }: { user: User; saved: SavedShop }) {
  const { t } = useWords();
  const go = useGo();
  const form = useShopForm(user, saved);

  // Leaves in an effect, once `DiscardGuard` has rendered as inactive and will not ask to discard the saved form.
  useEffect(() => {
    if (form.isSaved) go.back();
  }, [form.isSaved, go]);

  return (
    <>
      <ShopFields form={form} />
      <ShopProfileFields form={form} shop={saved.shop} />
      {/* The field at fault may have scrolled out of sight. */}
      {form.firstProblem && <Callout tone="warning" text={form.firstProblem} />}
      <SaveShopButton form={form} label={t('common.save')} />
      <DiscardGuard active={form.hasChanges} />
    </>
  );
}
