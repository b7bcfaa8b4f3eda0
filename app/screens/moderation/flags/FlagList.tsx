import type { PendingListing } from '@marketplace/contract/api/moderationFields';
import type { Flag } from '@marketplace/contract/api/screening';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Column, Row } from '../../../components/ui/Layout';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { PhotoStrip } from '../PhotoStrip';
import { flagEvidence } from './flagEvidence';

export function FlagList({ listing }: { listing: PendingListing }) {
  const { t } = useWords();
  if (listing.screened && listing.flags.length === 0) return null;
  return (
    <Column gap="xs">
      {!listing.screened && <Callout text={t('flags.unfinished')} />}
      {listing.flags.map((flag, index) => (
        <FlagCallout key={index} flag={flag} listing={listing} />
      ))}
      {listing.flags.length > 0 && (
        <AppText variant="caption" colour="muted">
          {t('flags.hint')}
        </AppText>
      )}
    </Column>
  );
}

function FlagCallout({ flag, listing }: { flag: Flag; listing: PendingListing }) {
  const words = useWords();
  const go = useGo();
  const { title, text, photos = [], link } = flagEvidence(flag, listing, words);
  return (
    <Callout tone="warning" title={title} text={text}>
      {(link || photos.length > 0) && (
        <Row wrap align="flex-end">
          {photos.map(({ key, caption }) => (
            <Column key={caption} gap="xxs">
              <AppText variant="caption">{caption}</AppText>
              <PhotoStrip photos={[{ key }]} />
            </Column>
          ))}
          {link && (
            <Button
              label={words.t(link.section === 'shops' ? 'flags.openOtherShop' : 'moderation.openCase')}
              variant="secondary"
              compact
              onPress={() => go.to('Moderation', link)}
            />
          )}
        </Row>
      )}
    </Callout>
  );
}
