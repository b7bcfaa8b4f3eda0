import type { User } from '@marketplace/contract/api/accounts';
import { mdiStorefrontOutline } from '@mdi/js';
import { AppText } from '../../components/ui/AppText';
import { IconDisc } from '../../components/ui/IconDisc';
import { Column, Row } from '../../components/ui/Layout';
import { useUser } from '../../hooks/accounts/useUser';
import { useShopForm } from '../../hooks/shops/useShopForm';
import { useWords } from '../../hooks/useWords';
import { ReachSheet } from './ReachSheet';
import { SaveShopButton, ShopFields } from './ShopFields';

/** Opens a shop. Show it, inside a `ScreenFrame`, for as long as the user has none. */
export function ShopForm() {
  const user = useUser();
  return user && <Opening user={user} />;
}

function Opening({ user }: { user: User }) {
  const { t } = useWords();
  const form = useShopForm(user);
  return (
    <>
      <Row gap="md">
        <IconDisc icon={mdiStorefrontOutline} size={56} />
        <Column gap="xxs" grow>
          <AppText variant="title" level={2}>
            {t('shops.headline')}
          </AppText>
          <AppText variant="small" colour="muted">
            {t('shops.intro')}
          </AppText>
        </Column>
      </Row>
      <ShopFields form={form} />
      <SaveShopButton form={form} label={t('shops.open')} />
      <ReachSheet reach={form.reach} phone={user.phone} />
    </>
  );
}
