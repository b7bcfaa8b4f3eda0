import type { Service } from '@marketplace/contract/api/services';
import { priceText } from '@marketplace/contract/money';
import { REQUEST_KINDS } from '@marketplace/contract/serviceRules';
import { mdiClockOutline } from '@mdi/js';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { DayField } from '../../../components/DayField';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { FieldFrame } from '../../../components/FieldFrame';
import { Panel } from '../../../components/Panel';
import { ScreenFrame } from '../../../components/ScreenFrame';
import { SelectField } from '../../../components/SelectField';
import { TextField } from '../../../components/TextField';
import { useReply } from '../../../hooks/api/useReply';
import { useRequestForm } from '../../../hooks/business/useRequestForm';
import { useUser } from '../../../hooks/session/useUser';
import { useGo, useScreenParams } from '../../../hooks/useGo';
import { useNow } from '../../../hooks/useNow';
import { useWords } from '../../../hooks/useWords';
import { servicePriceText } from '../../../utils/businessWords';
import { dayOf, timeOnDay } from '../../../utils/days';
import { problemText } from '../../../utils/failure';
import { timeText } from '../../../utils/time';
import { ChipField } from '../../selling/editor/ChipField';
import { Loaded, SubmitButton } from '../FormParts';

/** Every half hour from 06:00 to 21:00, in minutes. */
const SLOT_MINUTES = Array.from({ length: 31 }, (_, index) => 6 * 60 + index * 30);

function About({ service }: { service: Service }) {
  const { language } = useWords();
  return (
    <Panel gap="xs">
      <AppText variant="title" level={2}>
        {service.title}
      </AppText>
      <AppText variant="strong" colour="primary">
        {servicePriceText(service, language)}
      </AppText>
      {service.description ? <AppText>{service.description}</AppText> : null}
    </Panel>
  );
}

function BookingFields({ service, form }: { service: Service; form: ReturnType<typeof useRequestForm> }) {
  const { t, language } = useWords();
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
                hint={priceText(priceMinor, service.currency, language)}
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
  const { kind, message } = form.values;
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
      </Panel>
      <DiscardGuard active={form.isUnsaved} />
    </ScreenFrame>
  );
}

export function ServiceScreen() {
  const { t } = useWords();
  const go = useGo();
  const [{ id }] = useScreenParams('Service');
  const query = useReply('GET /services/:id', { params: { id } });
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
