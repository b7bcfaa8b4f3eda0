import { LIMITS } from '@marketplace/contract/limits';
import { NUMBER_FIELDS, type NumberField } from '@marketplace/contract/shops/shopNumbers';
import { mdiPhone, mdiWhatsapp } from '@mdi/js';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { TextField } from '../../components/forms/TextField';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Column } from '../../components/ui/Layout';
import { Panel } from '../../components/ui/Panel';
import type { ShopFormState } from '../../hooks/shops/useShopForm';
import { useWords } from '../../hooks/useWords';
import { NumberCodeSheet } from './NumberCodeSheet';

const ICONS: Record<NumberField, string> = { callPhone: mdiPhone, whatsappPhone: mdiWhatsapp };

/** What a shop needs in order to open. */
export function ShopFields({ form }: { form: ShopFormState }) {
  const { t } = useWords();
  const { asking } = form.sms;
  return (
    <>
      <Panel>
        <TextField
          label={t('shops.name')}
          value={form.values.name}
          maxLength={LIMITS.nameMax}
          autoCapitalize="words"
          error={form.problemAt('name')}
          onChangeText={name => form.edit('name', name)}
        />
        {form.losesBadge && <Callout tone="warning" text={t('shops.renameLosesBadge')} />}
      </Panel>
      <Panel title={t('shops.numbers')} gap="sm">
        <AppText variant="small" colour="muted">
          {t('shops.numbersIntro')}
        </AppText>
        {NUMBER_FIELDS.map(field => (
          <NumberChoice key={field} form={form} field={field} />
        ))}
        {form.showsNoNumber && <Callout text={t('shops.noNumbers')} />}
      </Panel>
      {asking && <NumberCodeSheet key={asking} form={form} phone={asking} />}
    </>
  );
}

export function SaveShopButton({ form, label }: { form: ShopFormState; label: string }) {
  return (
    <>
      {form.error && !form.sms.asking && <Callout tone="danger" text={form.error} />}
      <Button label={label} busy={form.isBusy || form.isSaved} onPress={form.save} />
    </>
  );
}

function NumberChoice({ form, field }: { form: ShopFormState; field: NumberField }) {
  const { t } = useWords();
  const number = form.values[field];
  return (
    <Column gap="xs">
      <ChoiceRow
        flush
        kind="switch"
        icon={ICONS[field]}
        label={t(`shops.show.${field}`)}
        hint={number.shown ? undefined : number.typed}
        checked={number.shown}
        onChange={shown => form.edit(field, { ...number, shown })}
      />
      {number.shown && (
        <TextField
          label={t(`shops.number.${field}`)}
          hint={t(form.needsCode(field) ? 'shops.willConfirm' : 'shops.willSee')}
          value={number.typed}
          inputMode="tel"
          autoComplete="tel"
          error={form.problemAt(field)}
          onChangeText={typed => form.edit(field, { ...number, typed })}
        />
      )}
    </Column>
  );
}
