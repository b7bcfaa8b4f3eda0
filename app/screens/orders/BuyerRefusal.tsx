import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useAcceptBuyer, useBuyerRefusal } from '../../hooks/orders/useBuyerRefusal';
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';

interface Buyer {
  id: string;
  /** Empty if the account gave none, or was deleted. */
  name: string;
}

export function AcceptBuyerButton({ id, name }: Buyer) {
  const { t } = useWords();
  const { accept, isAccepting } = useAcceptBuyer(id);
  return (
    <Button
      compact
      variant="tonal"
      label={t('orders.refusal.accept')}
      aria-label={t('orders.refusal.acceptNamed', { name: name || t('accounts.formerUser') })}
      busy={isAccepting}
      onPress={accept}
    />
  );
}

/** For the seller, under an order or a service request. */
export function BuyerRefusal({ id, name }: Buyer) {
  const { t } = useWords();
  const online = useOnline();
  const { isRefused, isAsking, setAsking, isRefusing, refuse } = useBuyerRefusal(id);
  if (isRefused) {
    return (
      <Callout tone="neutral" text={t('orders.refusal.standing')}>
        <AcceptBuyerButton id={id} name={name} />
      </Callout>
    );
  }
  return (
    <>
      <Button variant="plain" label={t('orders.refusal.refuse')} disabled={!online} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title={name ? t('orders.refusal.question', { name }) : t('orders.refusal.refuse')}
        message={t('orders.refusal.hint')}
        confirmLabel={t('orders.refusal.confirm')}
        danger
        busy={isRefusing}
        onConfirm={refuse}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
