import { posterPath } from '@marketplace/contract/references';
import { mdiStoreOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { EmptyState } from '../../components/ui/EmptyState';
import { RemoteImage } from '../../components/ui/RemoteImage';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useUser } from '../../hooks/accounts/useUser';
import { usePictureSharing } from '../../hooks/sharing/usePictureSharing';
import { useWords } from '../../hooks/useWords';
import { serverUrl } from '../../utils/serverUrl';
import { SharingFooter } from './SharingFooter';

export function PosterScreen() {
  const { t, language } = useWords();
  const shopId = useUser()?.shopId;
  const path = shopId && posterPath(shopId, language);
  const sharing = usePictureSharing(path ? [{ path, name: 'poster.jpg' }] : []);

  if (!path || sharing.gone)
    return (
      <ScreenFrame title={t('sharing.poster.title')}>
        <EmptyState icon={mdiStoreOutline} title={t('sharing.poster.needsShop')} />
      </ScreenFrame>
    );
  return (
    <ScreenFrame
      title={t('sharing.poster.title')}
      width="narrow"
      footer={<SharingFooter sharing={sharing} label={t(`sharing.poster.send.${sharing.way}`)} />}
    >
      <AppText variant="small">{t('sharing.poster.hint')}</AppText>
      <RemoteImage uri={serverUrl(path)} label={t('sharing.poster.title')} style={styles.poster} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ poster: { aspectRatio: 1 / Math.SQRT2 } });
