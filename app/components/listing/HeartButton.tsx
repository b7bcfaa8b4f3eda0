import { mdiHeart, mdiHeartOutline } from '@mdi/js';
import { View } from 'react-native';
import { useFavourite } from '../../hooks/saved/useSaved';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { RADIUS, SHADOW, TOUCH_TARGET } from '../../utils/theme';
import { toggleState } from '../../utils/toggleState';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  listing: { id: string; title: string };
  /** In the corner of a card's photo, rather than in a bar. */
  onPhoto?: boolean;
  onRemoved?: (undo: () => void) => void;
}

export function HeartButton({ listing, onPhoto, onRemoved }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const [isSaved, setSaved] = useFavourite(listing.id);

  function toggle() {
    setSaved(!isSaved);
    if (isSaved) onRemoved?.(() => setSaved(true));
  }

  return (
    <Touchable
      aria-label={t('listings.favouriteNamed', { title: listing.title })}
      {...toggleState(isSaved)}
      onPress={toggle}
      style={[styles.target, onPhoto && styles.corner]}
    >
      <View style={onPhoto && styles.disc}>
        <Icon path={isSaved ? mdiHeart : mdiHeartOutline} size={onPhoto ? 20 : 24} colour={isSaved ? 'danger' : 'text'} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(colours => ({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  corner: { position: 'absolute', top: 0, right: 0 },
  disc: { padding: 6, borderRadius: RADIUS.round, backgroundColor: colours.surface, boxShadow: SHADOW.panel },
}));
