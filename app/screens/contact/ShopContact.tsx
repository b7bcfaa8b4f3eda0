import type { Shop } from '@marketplace/contract/api/shops';
import { mdiDialpad } from '@mdi/js';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Layout';
import { useShopContact } from '../../hooks/contact/useContact';
import { useWords } from '../../hooks/useWords';
import { ContactButtons } from './ContactButtons';
import { SafetyLine } from './SafetyLine';

export function ShopContact({ shop }: { shop: Shop }) {
  const { t } = useWords();
  const contact = useShopContact(shop);
  if (!contact.canReach) return null;
  return (
    <Column gap="sm">
      <ContactButtons contact={contact}>
        <IconButton icon={mdiDialpad} label={t('contact.showNumber')} colour="primary" onPress={contact.showNumbers} />
      </ContactButtons>
      <SafetyLine />
    </Column>
  );
}
