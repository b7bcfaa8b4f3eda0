import type { Listing } from '@marketplace/contract/api/listings';
import { QUESTION_IDS, type QuestionId } from '@marketplace/contract/contact/contactMessage';
import { mdiDialpad, mdiPhone, mdiWhatsapp } from '@mdi/js';
import { useState } from 'react';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Panel } from '../../components/ui/Panel';
import { Sheet } from '../../components/ui/Sheet';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { useWithAccount } from '../../hooks/accounts/useWithAccount';
import { useListingContact } from '../../hooks/contact/useContact';
import { useWords } from '../../hooks/useWords';
import { deferredPart } from '../deferred';
import type { ListingContactProps } from './ContactBar';
import { ContactSheets } from './ContactSheets';
import { OfferSheet } from './OfferSheet';

const CallRequestSheet = deferredPart(() => import('./CallRequestSheet'), 'CallRequestSheet');

/** Ready questions for WhatsApp, and the other ways to reach the seller. */
export function QuickQuestions({ listing, size }: ListingContactProps & { listing: Listing }) {
  const { t } = useWords();
  const contact = useListingContact(listing, size);
  const withAccount = useWithAccount();
  const [sheet, setSheet] = useState<'offer' | 'callRequest'>();
  if (!contact.canReach) return null;

  const close = () => setSheet(undefined);
  const ask = (question: QuestionId) =>
    question === 'last_price' && listing.negotiable ? setSheet('offer') : contact.whatsapp({ question });

  function sendOffer(offerMinor?: number) {
    close();
    contact.whatsapp({ question: 'last_price', offerMinor });
  }

  const downloading = (
    <Sheet visible title={t('contact.callMeBack')} onClose={close}>
      <SkeletonRows count={2} />
    </Sheet>
  );
  return (
    <Panel title={t('contact.askSeller')} gap="xs">
      <ChipRow>
        {contact.canWhatsapp &&
          QUESTION_IDS.map(id => <Chip key={id} icon={mdiWhatsapp} label={t(`contact.question.${id}`)} onPress={() => ask(id)} />)}
        <Chip
          icon={mdiDialpad}
          label={t('contact.showNumber')}
          aria-busy={contact.waitingFor === 'numbers'}
          onPress={contact.showNumbers}
        />
        <Chip icon={mdiPhone} label={t('contact.callMeBack')} onPress={() => withAccount(() => setSheet('callRequest'))} />
      </ChipRow>
      <ContactSheets contact={contact} />
      {sheet === 'offer' && <OfferSheet listing={listing} onSend={sendOffer} onClose={close} />}
      {sheet === 'callRequest' && <CallRequestSheet listing={listing} onClose={close} fallback={downloading} />}
    </Panel>
  );
}
