import type { ServiceRequest } from '@marketplace/contract/api/services';
import { priceText } from '@marketplace/contract/money';
import { mdiAccountOutline, mdiCalendarBlankOutline, mdiPhoneOutline, mdiStorefrontOutline, mdiTagOutline } from '@mdi/js';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { Row } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/ListRow';
import { Panel } from '../../../components/ui/Panel';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { joined } from '../../../domain/business/businessWords';
import { useConfirmedRemoval } from '../../../hooks/business/useConfirmedRemoval';
import { useIsSuspended } from '../../../hooks/moderation/reports/useIsSuspended';
import { useCallOtherSide } from '../../../hooks/orders/useCallOtherSide';
import { useFrancs } from '../../../hooks/useFrancs';
import { useGo, useScreenParams } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { useCloseRequestMutation, useServiceRequestQuery } from '../../../queries/serviceRequests';
import { ageText, dateTimeText, weekdayText } from '../../../utils/time';
import { ShopWarning } from '../../moderation/reports/BuyerWarning';
import { SuspensionNotice } from '../../moderation/reports/SuspensionNotice';
import { BuyerRefusal } from '../../orders/BuyerRefusal';
import { Loaded } from '../FormParts';
import { RequestPill } from './RequestPill';

function RequestDetails({ request }: { request: ServiceRequest }) {
  const { t, language } = useWords();
  const go = useGo();
  const closing = useConfirmedRemoval(useCloseRequestMutation);
  const { side, status, invoiceId, priceMinor } = request;
  const isSuspended = useIsSuspended() && side === 'seller';
  const client = useCallOtherSide(side === 'seller' ? request.phone : null);
  const closeLabel = t(`business.requests.close.${side}`);
  const francs = useFrancs()(priceMinor ?? 0, request.currency);
  const terms = joined(request.packageName, priceMinor !== null && priceText(priceMinor, request.currency, language), francs);

  const footer = invoiceId ? (
    <Button label={t('business.invoices.view')} onPress={() => go.to('Invoice', { id: invoiceId })} />
  ) : (
    side === 'seller' &&
    !isSuspended &&
    status === 'open' && <Button label={t('business.invoices.create')} onPress={() => go.to('NewInvoice', { requestId: request.id })} />
  );

  return (
    <ScreenFrame title={t(`business.requests.kinds.${request.kind}`)} footer={footer}>
      {side === 'buyer' && <ShopWarning shopId={request.shopId} />}
      {isSuspended && <SuspensionNotice />}
      <Panel gap="sm">
        <Row justify="space-between" wrap>
          <RequestPill status={status} />
          <AppText variant="small" colour="muted">
            {ageText(request.createdAt)}
          </AppText>
        </Row>
        <AppText variant="title" level={2}>
          {request.title}
        </AppText>
        {request.message ? <AppText selectable>{request.message}</AppText> : null}
      </Panel>
      <Panel rows>
        {request.slot && <ListRow icon={mdiCalendarBlankOutline} title={`${weekdayText(request.slot)} ${dateTimeText(request.slot)}`} />}
        {terms ? <ListRow icon={mdiTagOutline} title={terms} /> : null}
        {side === 'seller' ? (
          <ListRow icon={mdiAccountOutline} title={request.buyerName || t('accounts.formerUser')} />
        ) : (
          <ListRow icon={mdiStorefrontOutline} title={request.shopName} onPress={() => go.to('Shop', { id: request.shopId })} />
        )}
        {client && <ListRow icon={mdiPhoneOutline} title={t('business.requests.call')} subtitle={client.number} onPress={client.call} />}
      </Panel>
      {side === 'buyer' && status === 'open' && <Callout text={t('business.requests.waiting')} />}
      {request.canClose && <Button variant="dangerPlain" label={closeLabel} onPress={() => closing.ask(request)} />}
      {side === 'seller' && !request.buyerDeleted && <BuyerRefusal id={request.buyerId} name={request.buyerName} />}
      <ConfirmSheet
        {...closing.sheet}
        title={request.title}
        message={t('business.requests.closeHint')}
        confirmLabel={closeLabel}
        cancelLabel={t('business.requests.keep')}
      />
    </ScreenFrame>
  );
}

export function ServiceRequestScreen() {
  const { t } = useWords();
  const [{ id }] = useScreenParams('ServiceRequest');
  const query = useServiceRequestQuery(id, { persist: true, staleTime: 0 });
  return (
    <Loaded query={query} title={t('business.requests.one')}>
      {request => <RequestDetails request={request} />}
    </Loaded>
  );
}
