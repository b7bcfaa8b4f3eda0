import type { Listing, ListingCard } from '@marketplace/contract/api/listings';
import type { ReactNode } from 'react';
import { Column } from '../../components/ui/Layout';
import { useListingContact } from '../../hooks/contact/useContact';
import { ContactButtons } from './ContactButtons';
import { SafetyLine } from './SafetyLine';

export interface ListingContactProps {
  listing: Listing | ListingCard;
  /** The label of the size picked. */
  size?: string;
}

/** A listing's Call and WhatsApp, for the screen's footer. Children, such as Add to cart, share their row. */
export function ContactBar({ listing, size, children }: ListingContactProps & { children?: ReactNode }) {
  const contact = useListingContact(listing, size);
  if (!contact.canReach && !children) return null;
  return (
    <Column gap="sm">
      {contact.canReach && <SafetyLine />}
      <ContactButtons contact={contact}>{children}</ContactButtons>
    </Column>
  );
}
