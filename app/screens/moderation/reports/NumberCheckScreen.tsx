import { LIMITS } from '@marketplace/contract/limits';
import { phoneText } from '@marketplace/contract/phone';
import { mdiAlertOctagonOutline, mdiHelpCircleOutline, mdiStorefrontOutline } from '@mdi/js';
import { TextField } from '../../../components/forms/TextField';
import { ShopLink } from '../../../components/listing/ShopLink';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Panel } from '../../../components/ui/Panel';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useUser } from '../../../hooks/accounts/useUser';
import { useNumberCheck } from '../../../hooks/moderation/reports/useNumberCheck';
import { useWords } from '../../../hooks/useWords';
import { MoneyAdvice } from './MoneyAdvice';
import { ReportButton } from './ReportButton';

// None is green, since none promises that a payment is safe.
const LOOKS = {
  scam: { tone: 'danger', icon: mdiAlertOctagonOutline },
  shop: { tone: 'info', icon: mdiStorefrontOutline },
  unknown: { tone: 'warning', icon: mdiHelpCircleOutline },
} as const;

export function NumberCheckScreen() {
  const { t } = useWords();
  const ownPhone = useUser()?.phone;
  const { typed, type, problem, failure, isChecking, check, result } = useNumberCheck();
  return (
    <ScreenFrame title={t('reports.numberCheck')} width="narrow">
      <Panel>
        <AppText colour="muted">{t('reports.check.intro')}</AppText>
        <TextField
          label={t('reports.check.number')}
          inputMode="tel"
          maxLength={LIMITS.nameMax}
          value={typed}
          error={problem}
          onChangeText={type}
          onSubmitEditing={check}
          autoFocus
        />
        {failure ? <Callout tone="danger" text={failure} /> : null}
        <Button label={t('reports.check.button')} busy={isChecking} onPress={check} />
      </Panel>
      {result && (
        <Panel title={phoneText(result.phone)}>
          <Callout
            {...LOOKS[result.status]}
            title={t(`reports.check.status.${result.status}`)}
            text={t(`reports.check.advice.${result.status}`)}
          />
          {result.shop && <ShopLink shop={result.shop} />}
          {result.status === 'scam' && <MoneyAdvice />}
          {result.phone !== ownPhone && (
            <ReportButton target={{ type: 'phone', id: result.phone, shopId: result.shop?.id, title: phoneText(result.phone) }} />
          )}
        </Panel>
      )}
    </ScreenFrame>
  );
}
