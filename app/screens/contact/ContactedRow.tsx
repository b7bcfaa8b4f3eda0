import { priceNow } from '@marketplace/contract/listings/pricing';
import { priceText } from '@marketplace/contract/money';
import { withQuotesAttached } from '@marketplace/contract/text';
import { mdiClose } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { InFrancs } from '../../components/ui/InFrancs';
import { Column, Row } from '../../components/ui/Layout';
import { Panel } from '../../components/ui/Panel';
import { Picture } from '../../components/ui/Picture';
import { Touchable } from '../../components/ui/Touchable';
import { useContact } from '../../hooks/contact/useContact';
import type { Contacted } from '../../hooks/contact/useRecentlyContacted';
import { useWarning } from '../../hooks/moderation/reports/useWarning';
import { useGo } from '../../hooks/useGo';
import { useWords } from '../../hooks/useWords';
import { RADIUS, SPACE } from '../../utils/theme';
import { ageText } from '../../utils/time';
import { BuyerWarning } from '../moderation/reports/BuyerWarning';
import { ReportButton } from '../moderation/reports/ReportButton';
import { ContactButtons } from './ContactButtons';

/** Drawn from what the device kept, so that it outlasts the listing. */
export function ContactedRow({ entry, onRemove }: { entry: Contacted; onRemove: () => void }) {
  const { t, language } = useWords();
  const go = useGo();
  const { item, shopName, size, channel, at } = entry;
  const warning = useWarning(item.shopId, item.id);
  const contact = useContact({ shopId: item.shopId, shopName, item, size });
  return (
    <Panel gap="sm">
      <Row align="flex-start" gap="none">
        <Touchable role="link" onPress={() => go.to('Listing', { ref: item.id })} style={styles.item}>
          {item.photo && <Picture photo={item.photo} size="thumb" style={styles.photo} />}
          <Column gap="xxs" grow>
            <AppText numberOfLines={2}>{withQuotesAttached(item.title)}</AppText>
            <AppText variant="strong">{priceText(priceNow(item).priceMinor, item.currency, language)}</AppText>
            <InFrancs minor={priceNow(item).priceMinor} currency={item.currency} />
            <AppText variant="caption" colour="muted">
              {[shopName, t(`contact.last.${channel}`, { age: ageText(at) })].filter(Boolean).join(' · ')}
            </AppText>
          </Column>
        </Touchable>
        <IconButton
          icon={mdiClose}
          size={20}
          colour="muted"
          label={t('common.removeNamed', { name: item.title })}
          onPress={onRemove}
          style={styles.remove}
        />
      </Row>
      {warning ? (
        <BuyerWarning warning={warning} />
      ) : (
        <ContactButtons quiet contact={contact}>
          {!contact.canReach && (
            <AppText variant="small" colour="muted" grow style={styles.gone}>
              {t('contact.unreachable')}
            </AppText>
          )}
        </ContactButtons>
      )}
      <ReportButton
        target={{ type: 'listing', id: item.id, version: item.version, shopId: item.shopId, title: item.title }}
        style={styles.report}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, flexDirection: 'row', gap: SPACE.md },
  photo: { width: 72, height: 72, borderRadius: RADIUS.md },
  remove: { marginTop: -SPACE.sm, marginRight: -SPACE.sm },
  report: { alignSelf: 'flex-start', marginVertical: -SPACE.sm, marginLeft: -SPACE.sm },
  gone: { alignSelf: 'center' },
});
