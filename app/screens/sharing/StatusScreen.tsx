import type { Listing } from '@marketplace/contract/api/listings';
import { statusPicturePath } from '@marketplace/contract/references';
import { mdiCheckboxBlankOutline, mdiCheckboxMarked, mdiQrcode, mdiTagOutline } from '@mdi/js';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Layout';
import { PagedList } from '../../components/ui/PagedList';
import { Picture } from '../../components/ui/Picture';
import { RemoteImage } from '../../components/ui/RemoteImage';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { Touchable } from '../../components/ui/Touchable';
import { useStatusScreen } from '../../hooks/sharing/useStatusScreen';
import { useGo } from '../../hooks/useGo';
import { themedStyles } from '../../hooks/useTheme';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { serverUrl } from '../../utils/serverUrl';
import { RADIUS, SPACE } from '../../utils/theme';
import { SharingFooter } from './SharingFooter';

export function StatusScreen() {
  const styles = useStyles();
  const { t, language } = useWords();
  const go = useGo();
  const { isDesktop } = useWidth();
  const { pages, chosen, toggle, chooseLatest, clear, latestCount, previewRef, sharing } = useStatusScreen();

  const header = (
    <Row gap="md" align="flex-start">
      {previewRef && (
        <RemoteImage uri={serverUrl(statusPicturePath(previewRef, language))} label={t('sharing.preview')} style={styles.preview} />
      )}
      <Column gap="sm" grow>
        <AppText variant="small">{t('sharing.hint')}</AppText>
        {chosen.length < latestCount ? (
          <Button label={t('sharing.chooseLatest', { count: latestCount })} variant="tonal" compact onPress={chooseLatest} />
        ) : (
          chosen.length > 0 && <Button label={t('sharing.clear')} variant="tonal" compact onPress={clear} />
        )}
        <Button label={t('sharing.poster.title')} icon={mdiQrcode} variant="plain" compact onPress={() => go.to('Poster')} />
      </Column>
    </Row>
  );

  return (
    <ScreenFrame title={t('sharing.title')} scrolls={false} footer={<SharingFooter sharing={sharing} />}>
      <PagedList
        pages={pages}
        header={header}
        numColumns={isDesktop ? 5 : 3}
        empty={{ icon: mdiTagOutline, title: t('common.noItems'), hint: t('sharing.empty') }}
        renderItem={listing => <Choice listing={listing} checked={chosen.includes(listing.ref)} onToggle={toggle} />}
      />
    </ScreenFrame>
  );
}

interface ChoiceProps {
  listing: Listing;
  checked: boolean;
  onToggle: (ref: string) => void;
}

const Choice = memo(function Choice({ listing, checked, onToggle }: ChoiceProps) {
  const { title, photos } = listing;
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={title}
      onPress={() => onToggle(listing.ref)}
      style={[styles.choice, checked && styles.checked]}
    >
      {photos[0] && <Picture photo={photos[0]} size="thumb" style={styles.photo} />}
      <View style={styles.box}>
        <Icon path={checked ? mdiCheckboxMarked : mdiCheckboxBlankOutline} colour={checked ? 'primary' : 'outline'} />
      </View>
      <AppText variant="caption" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
});

const useStyles = themedStyles(colours => ({
  preview: { width: 126, height: 224, borderRadius: RADIUS.md, backgroundColor: colours.sunken },
  choice: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  checked: { borderColor: colours.primary },
  photo: { aspectRatio: 1 },
  box: { position: 'absolute', top: SPACE.xs, right: SPACE.xs, borderRadius: SPACE.xs, backgroundColor: colours.surface },
  title: { margin: SPACE.xs },
}));
