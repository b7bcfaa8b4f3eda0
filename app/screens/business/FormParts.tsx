import { CURRENCY_IDS, type Currency } from '@marketplace/contract/money';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Row } from '../../components/ui/Layout';
import { QueryView, type Loadable } from '../../components/ui/QueryView';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { Sheet } from '../../components/ui/Sheet';
import type { FormState } from '../../hooks/business/useCheckedForm';
import { useOnline } from '../../hooks/useOnline';
import { useReloadGuard } from '../../hooks/useReloadGuard';
import { useWords } from '../../hooks/useWords';
import { failedWith } from '../../utils/failure';
import { ChipField } from '../listings/selling/editor/ChipField';

export function SubmitButton({ form, label }: { form: FormState; label: string }) {
  const online = useOnline();
  return (
    <>
      {form.failure && <Callout tone="danger" text={form.failure} />}
      <Button label={label} busy={form.isSending} disabled={!online} onPress={form.submit} />
    </>
  );
}

export function CurrencyChoice(props: { value: Currency; onChange: (currency: Currency) => void }) {
  const { t } = useWords();
  const options = CURRENCY_IDS.map(value => ({ value, label: t(`selling.currency.${value}`) }));
  return <ChipField label={t('business.currency')} options={options} {...props} />;
}

/** A short form in a sheet. Closing it over typed text asks first. */
export function EntrySheet({
  form,
  title,
  submitLabel,
  onClose,
  children,
}: {
  form: FormState;
  title: string;
  submitLabel?: string;
  onClose: () => void;
  children: ReactNode;
}) {
  const { t } = useWords();
  const [isAsking, setAsking] = useState(false);
  useReloadGuard(form.isUnsaved);
  const footer = isAsking ? (
    <>
      <Callout tone="warning" text={t('accounts.discardQuestion')} />
      <Row>
        <Button grow variant="tonal" label={t('common.cancel')} onPress={() => setAsking(false)} />
        <Button grow variant="danger" label={t('accounts.discard')} onPress={onClose} />
      </Row>
    </>
  ) : (
    <SubmitButton form={form} label={submitLabel ?? t('common.save')} />
  );
  return (
    <Sheet visible title={title} footer={footer} onClose={() => (form.isUnsaved ? setAsking(true) : onClose())}>
      {children}
    </Sheet>
  );
}

/** Draws a screen from one reply, and its loading, offline and error states under `title`. */
export function Loaded<Data>({ query, title, children }: { query: Loadable<Data>; title: string; children: (data: Data) => ReactNode }) {
  if (query.data !== undefined && !failedWith(query.error, 'not_found')) return children(query.data);
  return (
    <ScreenFrame title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </ScreenFrame>
  );
}
