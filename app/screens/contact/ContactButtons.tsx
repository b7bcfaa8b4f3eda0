import { mdiPhone, mdiWhatsapp } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import type { Contact } from '../../hooks/contact/useContact';
import { useWords } from '../../hooks/useWords';
import { ContactSheets } from './ContactSheets';

interface Props {
  contact: Contact;
  /** For a list, where no one row has the screen's main action. */
  quiet?: boolean;
  /** Outside opening hours a message is likelier to be answered than a call. */
  favoursWhatsapp?: boolean;
  /** After the two buttons, in the same row. */
  children?: ReactNode;
}

export function ContactButtons({ contact, quiet, favoursWhatsapp, children }: Props) {
  const { t } = useWords();
  const isCallSecond = favoursWhatsapp && contact.canWhatsapp;
  return (
    <Row wrap align="stretch">
      {contact.canCall && (
        <Button
          compact
          variant={quiet || isCallSecond ? 'tonal' : 'primary'}
          icon={mdiPhone}
          label={t('contact.call')}
          busy={contact.waitingFor === 'call'}
          onPress={contact.call}
          style={styles.button}
        />
      )}
      {contact.canWhatsapp && (
        <Button
          compact
          variant={quiet ? 'tonal' : 'success'}
          icon={mdiWhatsapp}
          label={t('contact.whatsapp')}
          busy={contact.waitingFor === 'whatsapp'}
          onPress={() => contact.whatsapp()}
          style={styles.button}
        />
      )}
      {children}
      <ContactSheets contact={contact} />
    </Row>
  );
}

// Equal halves while the labels fit; with large text a button takes a line of its own rather than break a word.
const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: 116 } });
