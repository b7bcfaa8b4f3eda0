import { useState } from 'react';
import { Row } from '../../components/ui/Layout';
import { Picture } from '../../components/ui/Picture';
import { Sheet } from '../../components/ui/Sheet';
import { Touchable } from '../../components/ui/Touchable';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { RADIUS } from '../../utils/theme';

type Shot = { key: string; placeholder?: string };

interface Props {
  photos: Shot[];
  small?: boolean;
  isMarked?: (photo: Shot) => boolean;
}

/** Uncropped, since what breaks the rules may be at the edge. A tap enlarges one. */
export function PhotoStrip({ photos, small, isMarked }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const [openIndex, setOpenIndex] = useState(-1);
  const nameOf = (index: number) => t('moderation.photoNumber', { number: index + 1 });
  const open = photos[openIndex];
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <Touchable
          key={index}
          aria-label={isMarked?.(photo) ? `${nameOf(index)}, ${t('moderation.isChanged')}` : nameOf(index)}
          style={[styles.frame, isMarked?.(photo) && styles.marked]}
          onPress={() => setOpenIndex(index)}
        >
          <Picture photo={photo} size="thumb" contentFit="contain" style={small ? styles.small : styles.thumb} />
        </Touchable>
      ))}
      <Sheet visible={Boolean(open)} title={nameOf(openIndex)} onClose={() => setOpenIndex(-1)}>
        {open && <Picture photo={open} size="full" label={nameOf(openIndex)} contentFit="contain" style={styles.large} />}
      </Sheet>
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.md, borderWidth: 2, borderColor: colours.sunken, backgroundColor: colours.sunken },
  marked: { borderColor: colours.star },
  thumb: { width: 124, height: 124 },
  small: { width: 64, height: 64 },
  large: { width: '100%', aspectRatio: 0.85 },
}));
