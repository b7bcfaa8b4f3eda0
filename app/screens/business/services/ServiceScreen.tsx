import type { Service } from '@marketplace/contract/api/services';
import { REQUEST_KINDS } from '@marketplace/contract/business/serviceRules';
import { priceText } from '@marketplace/contract/money';
import { mdiClockOutline } from '@mdi/js';
import { View } from 'react-native';
import { ChoiceRow } from '../../../components/forms/ChoiceRow';
import { DayField } from '../../../components/forms/DayField';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Panel } from '../../../components/ui/Panel';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { joined, servicePriceText } from '../../../domain/business/businessWords';
import { useUser } from '../../../hooks/accounts/useUser';
import { useRequestForm } from '../../../hooks/business/useRequestForm';
import { useExchangeRate } from '../../../hooks/search/useExchangeRate';
import { useFrancs } from '../../../hooks/useFrancs';
import { useGo, useScreenParams } from '../../../hooks/useGo';
import { useNow } from '../../../hooks/useNow';
import { useWords } from '../../../hooks/useWords';
import { useServiceQuery } from '../../../queries/services';
import { dayOf, timeOnDay } from '../../../utils/days';
import { problemText } from '../../../utils/failure';
import { timeText } from '../../../utils/time';
import { ChipField } from '../../listings/selling/editor/ChipField';
import { ReportButton } from '../../moderation/reports/ReportButton';
import { Loaded, SubmitButton } from '../FormParts';

/** Every half hour from 06:00 to 21:00, in minutes. */
const SLOT_MINUTES = Array.from({ length: 31 }, (_, index) => 6 * 60 + index * 30);

function About({ service }: { service: Service }) {
  const { language } = useWords();
  const { cdfPerUsd } = useExchangeRate();
  return (
    <Panel gap="xs">
      <AppText variant="title" level={2}>
        {service.title}
      </AppText>
      <AppText variant="strong" colour="primary">
        {servicePriceText(service, language, cdfPerUsd)}
      </AppText>
      {service.description ? <AppText>{service.description}</AppText> : null}
    </Panel>
  );
}

function BookingFields({ service, form }: { service: Service; form: ReturnType<typeof useRequestForm> }) {
  const { t, language } = useWords();
  const francsOf = useFrancs();
  const now = useNow();
  const today = dayOf(now);
  const { day, minutes, packageName } = form.values;
  const times = SLOT_MINUTES.filter(time => day === undefined || timeOnDay(day, time) > now);
  const isDayAtFault = day === undefined || !times.length;
  return (
    <>
      {service.packages.length > 0 && (
        <FieldFrame label={t('business.requests.package')} error={form.errorAt('packageName')}>
          <View role="radiogroup" aria-label={t('business.requests.package')}>
            {service.packages.map(({ name, priceMinor }) => (
              <ChoiceRow
                key={name}
                kind="radio"
                flush
                label={name}
                hint={joined(priceText(priceMinor, service.currency, language), francsOf(priceMinor, service.currency))}
                checked={name === packageName}
                onChange={() => form.edit({ packageName: name })}
              />
            ))}
          </View>
        </FieldFrame>
      )}
      <DayField
        label={t('business.date')}
        among="future"
        today={today}
        value={day}
        error={times.length ? (isDayAtFault ? form.errorAt('slot') : undefined) : problemText('in_the_past')}
        onChange={chosen => form.edit({ day: chosen })}
      />
      <SelectField
        label={t('business.time')}
        icon={mdiClockOutline}
        options={times.map(value => ({ value, label: timeText(timeOnDay(day ?? today, value)) }))}
        value={minutes}
        error={isDayAtFault ? undefined : form.errorAt('slot')}
        onChange={chosen => form.edit({ minutes: chosen })}
      />
    </>
  );
}

function RequestForm({ service, title }: { service: Service; title: string }) {
  const { t } = useWords();
  const form = useRequestForm(service);
  const { kind, message, phone } = form.values;
  return (
    <ScreenFrame title={title} footer={<SubmitButton form={form} label={t(`business.requests.send.${kind}`)} />}>
      <About service={service} />
      <Panel>
        {service.pricingMode !== 'quote' && (
          <ChipField
            label={t('business.requests.one')}
            hideLabel
            options={REQUEST_KINDS.map(value => ({ value, label: t(`business.requests.actions.${value}`) }))}
            value={kind}
            onChange={chosen => form.edit({ kind: chosen })}
          />
        )}
        {kind === 'booking' && <BookingFields service={service} form={form} />}
        <TextField
          label={t('business.requests.message')}
          hint={t('business.requests.messageHint')}
          optional={kind === 'booking'}
          multiline
          value={message}
          error={form.errorAt('message')}
          onChangeText={text => form.edit({ message: text })}
        />
        {phone === undefined ? (
          <AppText variant="small" colour="muted">
            {t('business.requests.signInPhoneHint')}
          </AppText>
        ) : (
          <TextField
            label={t('orders.checkout.phone')}
            hint={t('business.requests.phoneHint')}
            inputMode="tel"
            autoComplete="tel"
            value={phone}
            error={form.errorAt('phone')}
            onChangeText={text => form.edit({ phone: text })}
          />
        )}
      </Panel>
      <ReportButton target={{ type: 'service', id: service.id, shopId: service.shopId, title: service.title }} />
      <DiscardGuard active={form.isUnsaved} />
    </ScreenFrame>
  );
}

export function ServiceScreen() {
  const { t } = useWords();
  const go = useGo();
  const [{ id }] = useScreenParams('Service');
  const query = useServiceQuery(id);
  const ownShopId = useUser()?.shopId;
  const title = t('business.services.one');
  return (
    <Loaded query={query} title={title}>
      {service =>
        service.shopId === ownShopId ? (
          <ScreenFrame
            title={title}
            footer={<Button label={t('business.services.edit')} onPress={() => go.replace('ServiceEditor', { id })} />}
          >
            <About service={service} />
          </ScreenFrame>
        ) : (
          <RequestForm service={service} title={title} />
        )
      }
    </Loaded>
  );
}
