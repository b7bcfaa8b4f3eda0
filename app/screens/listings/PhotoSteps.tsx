import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PhotoTag } from '../../components/listing/PhotoTag';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../utils/theme';

interface ButtonProps {
  icon: string;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function OverPhotoButton({ icon, label, style, ...props }: ButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[styles.target, style]}>
      <View style={styles.disc}>
        <Icon path={icon} colour="onPhoto" />
      </View>
    </Touchable>
  );
}

/** The counter, and arrows for whoever cannot swipe. They lie over their parent. */
export function PhotoSteps({ current, total, onStep }: { current: number; total: number; onStep: (index: number) => void }) {
  const styles = useStyles();
  const { t } = useWords();
  if (total < 2) return null;
  return (
    <>
      {current > 0 && (
        <OverPhotoButton
          icon={mdiChevronLeft}
          label={t('listings.previous')}
          repeats
          onPress={() => onStep(current - 1)}
          style={sides.left}
        />
      )}
      {current < total - 1 && (
        <OverPhotoButton
          icon={mdiChevronRight}
          label={t('listings.next')}
          repeats
          onPress={() => onStep(current + 1)}
          style={sides.right}
        />
      )}
      <View accessible role="img" aria-label={t('listings.photo', { number: current + 1, total })} style={styles.counter}>
        <PhotoTag text={`${current + 1} / ${total}`} />
      </View>
    </>
  );
}

const HALFWAY = { position: 'absolute', top: '50%', marginTop: -TOUCH_TARGET / 2 } as const;
const sides = StyleSheet.create({ left: { ...HALFWAY, left: SPACE.xxs }, right: { ...HALFWAY, right: SPACE.xxs } });

const useStyles = themedStyles(colours => ({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  disc: { padding: SPACE.xs, borderRadius: RADIUS.round, backgroundColor: colours.scrim },
  counter: { position: 'absolute', right: SPACE.md, bottom: SPACE.md, pointerEvents: 'none' },
}));
