import { LIMITS } from '@marketplace/contract/limits';
import { NUMBER_FIELDS, type NumberField } from '@marketplace/contract/shopNumbers';
import { mdiPhone, mdiWhatsapp } from '@mdi/js';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Column } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { TextField } from '../../components/TextField';
import type { ShopFormState } from '../../hooks/shop-setup/useShopForm';
import { useWords } from '../../hooks/useWords';
import { NumberCodeSheet } from './NumberCodeSheet';

const ICONS: Record<NumberField, string> = { callPhone: mdiPhone, whatsappPhone: mdiWhatsapp };

export function ShopFields({ form, saveLabel }: { form: ShopFormState; saveLabel: string }) {
  const { t } = useWords();
  const { asking } = form.sms;
  return (
    <>
      <Panel>
        <TextField
          label={t('shopSetup.name')}
          value={form.values.name}
          maxLength={LIMITS.nameMax}
          autoCapitalize="words"
          error={form.problemAt('name')}
          onChangeText={name => form.edit('name', name)}
        />
        {form.losesBadge && <Callout tone="warning" text={t('shopSetup.renameLosesBadge')} />}
      </Panel>
      <Panel title={t('shopSetup.numbers')} gap="sm">
        <AppText variant="small" colour="muted">
          {t('shopSetup.numbersIntro')}
        </AppText>
        {NUMBER_FIELDS.map(field => (
          <NumberChoice key={field} form={form} field={field} />
        ))}
        {NUMBER_FIELDS.every(field => !form.values[field].shown) && <Callout text={t('shopSetup.noNumbers')} />}
      </Panel>
      {form.error && !asking && <Callout tone="danger" text={form.error} />}
      <Button label={saveLabel} busy={form.isBusy || form.isSaved} onPress={form.save} />
      {asking && <NumberCodeSheet key={asking} form={form} phone={asking} />}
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
        label={t(`shopSetup.show.${field}`)}
        hint={number.shown ? undefined : number.typed}
        checked={number.shown}
        onChange={shown => form.edit(field, { ...number, shown })}
      />
      {number.shown && (
        <TextField
          label={t(`shopSetup.number.${field}`)}
          hint={t(form.needsCode(field) ? 'shopSetup.willConfirm' : 'shopSetup.willSee')}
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
