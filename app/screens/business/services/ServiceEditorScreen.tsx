import type { Service } from '@marketplace/contract/api/services';
import { PRICING_MODES } from '@marketplace/contract/business/serviceRules';
import { LIMITS } from '@marketplace/contract/limits';
import { mdiPlus, mdiTrashCanOutline } from '@mdi/js';
import { AmountField } from '../../../components/forms/AmountField';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { TextField } from '../../../components/forms/TextField';
import { Button } from '../../../components/ui/Button';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, Divider } from '../../../components/ui/Layout';
import { Panel } from '../../../components/ui/Panel';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useFirstFresh } from '../../../hooks/business/useFirstFresh';
import { useServiceForm } from '../../../hooks/business/useServiceForm';
import { useScreenParams } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { useServiceQuery } from '../../../queries/services';
import { failureText } from '../../../utils/failure';
import { ChipField } from '../../listings/selling/editor/ChipField';
import { CurrencyChoice, Loaded, SubmitButton } from '../FormParts';
import { forSellers } from '../forSellers';

function ServiceForm({ service }: { service?: Service }) {
  const { t } = useWords();
  const { form, packageRows, removal, isAskingToDelete, setAskingToDelete } = useServiceForm(service);
  const { values, edit, errorAt } = form;
  const { currency, pricingMode, packages } = values;

  const packageFields = (row: (typeof packages)[number], index: number) => {
    const name = t('business.services.packageName', { number: index + 1 });
    return (
      <Column key={row.key} gap="sm">
        <Divider />
        <TextField
          label={name}
          value={row.name}
          error={errorAt(`packages.${index}.name`)}
          onChangeText={text => packageRows.change(row, { name: text })}
          suffix={
            packages.length > 1 && (
              <IconButton
                icon={mdiTrashCanOutline}
                colour="muted"
                label={t('common.removeNamed', { name })}
                onPress={() => packageRows.remove(row)}
              />
            )
          }
        />
        <AmountField
          label={t('business.services.packagePrice', { number: index + 1 })}
          currency={currency}
          value={row.price}
          error={errorAt(`packages.${index}.priceMinor`)}
          onChange={price => {
            packageRows.change(row, { price });
            edit({ currency: price.currency });
          }}
        />
      </Column>
    );
  };

  return (
    <ScreenFrame
      title={t(service ? 'business.services.edit' : 'business.services.add')}
      footer={<SubmitButton form={form} label={t(service ? 'common.save' : 'business.services.publish')} />}
    >
      <Panel>
        <TextField
          label={t('business.services.name')}
          value={values.title}
          error={errorAt('title')}
          onChangeText={title => edit({ title })}
        />
        <TextField
          label={t('business.services.description')}
          optional
          multiline
          value={values.description}
          error={errorAt('description')}
          onChangeText={description => edit({ description })}
        />
      </Panel>
      <Panel>
        <ChipField
          label={t('business.services.pricing')}
          options={PRICING_MODES.map(value => ({ value, label: t(`business.services.modes.${value}`) }))}
          value={pricingMode}
          onChange={mode => edit({ pricingMode: mode })}
        />
        <CurrencyChoice value={currency} onChange={chosen => edit({ currency: chosen })} />
        {pricingMode === 'fixed' && (
          <AmountField
            label={t('business.services.price')}
            currency={currency}
            value={values.price}
            error={errorAt('priceMinor')}
            onChange={price => edit({ price, currency: price.currency })}
          />
        )}
        {pricingMode === 'packages' && packages.map(packageFields)}
        {pricingMode === 'packages' && packages.length < LIMITS.packagesPerService && (
          <Button variant="tonal" icon={mdiPlus} label={t('business.services.addPackage')} onPress={packageRows.add} />
        )}
      </Panel>
      {service && (
        <>
          <Button variant="dangerPlain" label={t('business.services.delete')} onPress={() => setAskingToDelete(true)} />
          <ConfirmSheet
            visible={isAskingToDelete}
            title={service.title}
            message={t('business.services.deleteHint')}
            confirmLabel={t('business.services.delete')}
            danger
            busy={removal.isPending}
            error={removal.error ? failureText(removal.error) : undefined}
            onConfirm={() => removal.mutate({ params: { id: service.id } })}
            onClose={() => setAskingToDelete(false)}
          />
        </>
      )}
      <DiscardGuard active={form.isUnsaved} />
    </ScreenFrame>
  );
}

function ExistingService({ id }: { id: string }) {
  const { t } = useWords();
  const query = useServiceQuery(id);
  return (
    <Loaded query={useFirstFresh(query)} title={t('business.services.edit')}>
      {service => <ServiceForm service={service} />}
    </Loaded>
  );
}

export const ServiceEditorScreen = forSellers(function ServiceEditor() {
  const [{ id }] = useScreenParams('ServiceEditor');
  return id ? <ExistingService id={id} /> : <ServiceForm />;
});
