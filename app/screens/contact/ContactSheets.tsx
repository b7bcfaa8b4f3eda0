import { networkOf } from '@marketplace/contract/networks';
import { mdiCheck, mdiContentCopy, mdiMessageTextOutline, mdiWhatsapp } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Column, Row } from '../../components/ui/Layout';
import { Sheet } from '../../components/ui/Sheet';
import { StatusPill } from '../../components/ui/StatusPill';
import type { Contact } from '../../hooks/contact/useContact';
import { useWords } from '../../hooks/useWords';
import { SafetyLine } from './SafetyLine';

/** The seller's numbers, and the SMS offered when WhatsApp is missing. */
export function ContactSheets({ contact }: { contact: Contact }) {
  const { t } = useWords();
  const { sheet, numbers, closeSheet } = contact;
  if (!sheet || !numbers) return null;

  if (sheet.kind === 'sms') {
    return (
      <Sheet visible title={t('contact.noWhatsapp')} onClose={closeSheet}>
        <AppText colour="muted">{t('contact.noWhatsappHint')}</AppText>
        <Column gap="sm">
          <Button icon={mdiMessageTextOutline} label={t('contact.sendSms')} onPress={() => contact.sms(sheet.asked)} />
          <Button variant="plain" icon={mdiWhatsapp} label={t('contact.retryWhatsapp')} onPress={() => contact.whatsapp(sheet.asked)} />
        </Column>
      </Sheet>
    );
  }

  const { callPhone, whatsappPhone, written } = numbers;
  const isShared = callPhone === whatsappPhone;
  const lines = [
    { use: t(isShared ? 'contact.forBoth' : 'contact.forCalls'), phone: callPhone, text: written.callPhone },
    { use: t('contact.forWhatsapp'), phone: isShared ? null : whatsappPhone, text: written.whatsappPhone },
  ];
  return (
    <Sheet visible title={t('contact.sellerNumber')} onClose={closeSheet}>
      {sheet.noDialer && <Callout text={t('contact.noDialer')} />}
      {lines.map(
        ({ use, phone, text }) =>
          phone && <NumberLine key={use} {...{ use, phone, text }} isCopied={sheet.copied === phone} onCopy={() => contact.copy(phone)} />
      )}
      {callPhone && networkOf(callPhone) && (
        <AppText variant="small" colour="muted">
          {t('contact.sameNetwork', { network: networkOf(callPhone) })}
        </AppText>
      )}
      <SafetyLine />
    </Sheet>
  );
}

interface LineProps {
  use: string;
  phone: string;
  text: string | null;
  isCopied: boolean;
  onCopy: () => void;
}

function NumberLine({ use, phone, text, isCopied, onCopy }: LineProps) {
  const { t } = useWords();
  const network = networkOf(phone);
  return (
    <Row wrap justify="space-between">
      <Column gap="xs" style={styles.number}>
        <Row wrap>
          <AppText variant="small" colour="muted">
            {use}
          </AppText>
          {network && <StatusPill label={network} tone="info" />}
        </Row>
        <AppText variant="title" selectable>
          {text}
        </AppText>
      </Column>
      <Button
        compact
        variant="tonal"
        icon={isCopied ? mdiCheck : mdiContentCopy}
        label={t(isCopied ? 'contact.copied' : 'contact.copy')}
        aria-live="polite"
        onPress={onCopy}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ number: { flexShrink: 1 } });
