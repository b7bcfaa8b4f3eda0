import type { Listing, ListingCard } from '@marketplace/contract/api/listings';
import type { Shop } from '@marketplace/contract/api/shops';
import { mdiDialpad } from '@mdi/js';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Layout';
import { useListingContact, useShopContact, type Contact } from '../../hooks/contact/useContact';
import { useClosedText } from '../../hooks/shops/useClosedText';
import { useWords } from '../../hooks/useWords';
import { ContactButtons } from './ContactButtons';
import { SafetyLine } from './SafetyLine';

export interface ListingContactProps {
  listing: Listing | ListingCard;
  /** The label of the size picked. */
  size?: string;
}

function Bar({ contact, shop, children }: { contact: Contact; shop?: Shop; children?: ReactNode }) {
  const closed = useClosedText(shop);
  if (!contact.canReach) return null;
  return (
    <Column gap={closed ? 'xxs' : 'sm'}>
      <View>
        {closed && (
          <AppText variant="tag" colour="warning" centred>
            {closed}
          </AppText>
        )}
        <SafetyLine />
      </View>
      <ContactButtons contact={contact} favoursWhatsapp={Boolean(closed)}>
        {children}
      </ContactButtons>
    </Column>
  );
}

/** A listing's Call and WhatsApp, for the screen's footer. */
export function ContactBar({ listing, size }: ListingContactProps) {
  return <Bar contact={useListingContact(listing, size)} shop={'state' in listing ? listing.shop : undefined} />;
}

export function ShopContactBar({ shop }: { shop: Shop }) {
  const { t } = useWords();
  const contact = useShopContact(shop);
  return (
    <Bar contact={contact} shop={shop}>
      <IconButton icon={mdiDialpad} label={t('contact.showNumber')} colour="primary" onPress={contact.showNumbers} />
    </Bar>
  );
}
