import { LIMITS } from '@marketplace/contract/limits';
import { priceText } from '@marketplace/contract/money';
import { mdiPlus, mdiTrashCanOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { AmountField } from '../../../components/forms/AmountField';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { TextField } from '../../../components/forms/TextField';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Layout';
import { Panel } from '../../../components/ui/Panel';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import {
  BLANK_INVOICE,
  startFromInvoice,
  startFromOrder,
  startFromRequest,
  useInvoiceForm,
  type InvoiceStart,
} from '../../../hooks/business/useInvoiceForm';
import { useScreenParams } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { useInvoiceQuery } from '../../../queries/invoices';
import { useOrderQuery } from '../../../queries/orders';
import { useServiceRequestQuery } from '../../../queries/serviceRequests';
import { AmountRow } from '../../orders/Totals';
import { CurrencyChoice, Loaded, SubmitButton } from '../FormParts';
import { forSellers } from '../forSellers';

function InvoiceForm({ start }: { start: InvoiceStart }) {
  const { t, language } = useWords();
  const { form, lineRows, totalMinor } = useInvoiceForm(start);
  const { customerName, currency, lines } = form.values;

  const linePanel = (line: (typeof lines)[number], index: number) => {
    const title = t('business.invoices.line', { number: index + 1 });
    const field = (name: 'label' | 'qty' | 'unitMinor', label: string) => ({
      label,
      'aria-label': t('business.invoices.ofLine', { field: label, number: index + 1 }),
      error: (name === 'qty' ? form.countErrorAt : form.errorAt)(`lines.${index}.${name}`),
    });
    const remove = (
      <IconButton
        icon={mdiTrashCanOutline}
        colour="muted"
        label={t('common.removeNamed', { name: title })}
        onPress={() => lineRows.remove(line)}
      />
    );
    return (
      <Panel key={line.key} gap="sm" title={title} action={lines.length > 1 && remove}>
        <TextField
          {...field('label', t('business.invoices.label'))}
          value={line.label}
          onChangeText={label => lineRows.change(line, { label })}
        />
        <Row align="flex-start" wrap>
          <TextField
            {...field('qty', t('business.invoices.qty'))}
            inputMode="numeric"
            selectTextOnFocus
            style={styles.qty}
            value={line.qty}
            onChangeText={qty => lineRows.change(line, { qty })}
          />
          <AmountField
            {...field('unitMinor', t('business.invoices.unitPrice'))}
            style={styles.price}
            currency={currency}
            keepsCurrency={Boolean(start.orderId)}
            value={line.price}
            onChange={price => {
              lineRows.change(line, { price });
              form.edit({ currency: price.currency });
            }}
          />
        </Row>
      </Panel>
    );
  };

  const footer = (
    <>
      <AmountRow strong label={t('business.invoices.total')} amount={priceText(totalMinor, currency, language)} />
      <SubmitButton form={{ ...form, failure: form.errorAt('lines') ?? form.failure }} label={t('business.invoices.issue')} />
    </>
  );

  return (
    <ScreenFrame title={t('business.invoices.create')} footer={footer}>
      <Panel>
        <TextField
          label={t('business.invoices.customer')}
          autoCapitalize="words"
          value={customerName}
          error={form.errorAt('customerName')}
          onChangeText={text => form.edit({ customerName: text })}
        />
        {!start.orderId && <CurrencyChoice value={currency} onChange={chosen => form.edit({ currency: chosen })} />}
      </Panel>
      {lines.map(linePanel)}
      {lines.length < LIMITS.invoiceLines && (
        <Button variant="tonal" icon={mdiPlus} label={t('business.invoices.addLine')} onPress={lineRows.add} />
      )}
      <Callout text={t('business.invoices.final')} />
      <DiscardGuard active={form.isUnsaved} />
    </ScreenFrame>
  );
}

function FromRequest({ id }: { id: string }) {
  const { t } = useWords();
  return (
    <Loaded query={useServiceRequestQuery(id)} title={t('business.invoices.create')}>
      {request => <InvoiceForm start={startFromRequest(request)} />}
    </Loaded>
  );
}

function FromOrder({ id }: { id: string }) {
  const { t, language } = useWords();
  return (
    <Loaded query={useOrderQuery(id)} title={t('business.invoices.create')}>
      {order => <InvoiceForm start={startFromOrder(order, language)} />}
    </Loaded>
  );
}

function FromCancelled({ id }: { id: string }) {
  const { t } = useWords();
  return (
    <Loaded query={useInvoiceQuery(id)} title={t('business.invoices.create')}>
      {invoice => <InvoiceForm start={startFromInvoice(invoice)} />}
    </Loaded>
  );
}

export const NewInvoiceScreen = forSellers(function NewInvoice() {
  const [{ requestId, orderId, replaces }] = useScreenParams('NewInvoice');
  if (replaces) return <FromCancelled id={replaces} />;
  if (requestId) return <FromRequest id={requestId} />;
  return orderId ? <FromOrder id={orderId} /> : <InvoiceForm start={BLANK_INVOICE} />;
});

const styles = StyleSheet.create({ qty: { flexGrow: 1, flexBasis: 120 }, price: { flexGrow: 2, flexBasis: 160 } });
