import { mdiPhoneOffOutline } from '@mdi/js';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { useUser } from '../../hooks/accounts/useUser';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { useShopQuery } from '../../queries/shops';

/** For the seller of a shop that shows no number. */
export function NoNumberReminder() {
  const { t } = useWords();
  const go = useGo();
  const shop = useShopQuery(useUser()?.shopId ?? '', { persist: true }).data;
  if (!shop || shop.suspended || shop.hasCallPhone || shop.hasWhatsappPhone) return null;
  return (
    <Callout tone="warning" icon={mdiPhoneOffOutline} title={t('shops.reminder.title')} text={t('shops.noNumbers')}>
      <Button compact variant="secondary" label={t('shops.reminder.add')} onPress={() => go.to('ShopSettings')} />
    </Callout>
  );
}
