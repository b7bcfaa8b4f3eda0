import type { CartGroup } from '@marketplace/contract/api/orders';
import { LIMITS } from '@marketplace/contract/limits';
import { AppText } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { Panel } from '../../components/ui/Panel';
import { useContact } from '../../hooks/contact/useContact';
import { useWords } from '../../hooks/useWords';
import { ContactButtons } from '../contact/ContactButtons';

function SellerContact({ shopId, shopName }: Pick<CartGroup, 'shopId' | 'shopName'>) {
  const contact = useContact({ shopId, shopName });
  return (
    contact.canReach && (
      <Panel title={shopName}>
        <ContactButtons contact={contact} quiet />
      </Panel>
    )
  );
}

/** The way on for someone who really wants more than the cart will take: each shop's Call and WhatsApp. */
export function OrderLimitNotice({ groups }: { groups: CartGroup[] }) {
  const { t } = useWords();
  const shops = new Map(groups.map(({ shopId, shopName }) => [shopId, shopName]));
  return (
    <>
      <Callout tone="danger" text={t('errors.refusal.order_limit')}>
        <AppText variant="small" colour="muted">
          {t('orders.checkout.newBuyerLimit', { listings: LIMITS.newBuyerListingsHeld, units: LIMITS.newBuyerUnitsHeld })}
        </AppText>
      </Callout>
      {[...shops].map(([shopId, shopName]) => (
        <SellerContact key={shopId} shopId={shopId} shopName={shopName} />
      ))}
    </>
  );
}
