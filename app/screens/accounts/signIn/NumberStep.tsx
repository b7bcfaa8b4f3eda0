import { mdiLockOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { TextField } from '../../../components/forms/TextField';
import { AboutLinks } from '../../../components/ui/AboutLinks';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Layout';
import type { PhoneSignIn } from '../../../hooks/accounts/usePhoneSignIn';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { CategoryBand } from './CategoryBand';
import { StepHeading } from './StepHeading';
import { WaitNotice } from './WaitNotice';

/** `plain` leaves the pictures out, to make room on a small screen for a notice above. */
export function NumberStep({ signIn, plain }: { signIn: PhoneSignIn; plain: boolean }) {
  const { t } = useWords();
  const go = useGo();
  return (
    <>
      {!plain && <CategoryBand />}
      <StepHeading headline={t('signIn.headline')} intro={t('signIn.intro')} />
      <FieldFrame label={t('signIn.phone')} error={signIn.error}>
        <Row>
          <TextField
            label={t('signIn.countryCode')}
            hideLabel
            value={signIn.callingCode}
            onChangeText={signIn.editCallingCode}
            inputMode="tel"
            autoComplete="tel-country-code"
            maxLength={5}
            style={styles.callingCode}
          />
          <TextField
            label={t('signIn.phone')}
            hideLabel
            value={signIn.number}
            onChangeText={signIn.editNumber}
            onSubmitEditing={signIn.sendCode}
            inputMode="tel"
            autoComplete="tel-national"
            placeholder="081 234 5678"
            style={styles.number}
          />
        </Row>
      </FieldFrame>
      <WaitNotice signIn={signIn} />
      <Column gap="sm">
        <Button
          label={t('signIn.sendCode')}
          busy={signIn.isSending && !signIn.waitText}
          disabled={Boolean(signIn.waitText)}
          onPress={signIn.sendCode}
        />
        <Button label={t('signIn.browseFirst')} variant="plain" onPress={go.back} />
      </Column>
      <Row align="flex-start">
        <Icon path={mdiLockOutline} size={16} colour="muted" />
        <AppText variant="caption" colour="muted" grow>
          {t('signIn.privacy')}
        </AppText>
      </Row>
      <Column gap="none">
        <AppText variant="caption" colour="muted" centred>
          {t('signIn.accepting')}
        </AppText>
        <AboutLinks pages={['terms', 'privacy']} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ callingCode: { flex: 1 }, number: { flex: 3 } });
