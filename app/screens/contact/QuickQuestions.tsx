import { QUESTION_IDS } from '@marketplace/contract/contact/contactMessage';
import { mdiDialpad, mdiWhatsapp } from '@mdi/js';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Panel } from '../../components/ui/Panel';
import { useListingContact } from '../../hooks/contact/useContact';
import { useWords } from '../../hooks/useWords';
import type { ListingContactProps } from './ContactBar';
import { ContactSheets } from './ContactSheets';

/** Ready questions for WhatsApp, and the way to the seller's number. */
export function QuickQuestions({ listing, size }: ListingContactProps) {
  const { t } = useWords();
  const contact = useListingContact(listing, size);
  if (!contact.canReach) return null;
  return (
    <Panel title={t('contact.askSeller')} gap="xs">
      <ChipRow>
        {contact.canWhatsapp &&
          QUESTION_IDS.map(id => (
            <Chip key={id} icon={mdiWhatsapp} label={t(`contact.question.${id}`)} onPress={() => contact.whatsapp(id)} />
          ))}
        <Chip
          icon={mdiDialpad}
          label={t('contact.showNumber')}
          aria-busy={contact.waitingFor === 'numbers'}
          onPress={contact.showNumbers}
        />
      </ChipRow>
      <ContactSheets contact={contact} />
    </Panel>
  );
}
