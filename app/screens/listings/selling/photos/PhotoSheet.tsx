import { mdiArrowLeft, mdiArrowRight, mdiCrop, mdiRotateRight, mdiStarOutline, mdiTrashCanOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '../../../../components/ui/Button';
import { Callout } from '../../../../components/ui/Callout';
import { Row } from '../../../../components/ui/Layout';
import { Sheet } from '../../../../components/ui/Sheet';
import { WHOLE_PICTURE, type CropFrame, type Retouch } from '../../../../domain/media/photoGeometry';
import type { DraftPhotosState } from '../../../../hooks/listings/selling/useDraftPhotos';
import { themedStyles } from '../../../../hooks/useTheme';
import { useWords } from '../../../../hooks/useWords';
import { failureText } from '../../../../utils/failure';
import { RADIUS } from '../../../../utils/theme';
import { CropView } from './CropView';
import { DraftPicture } from './DraftPicture';

interface Props {
  album: DraftPhotosState;
  index: number;
  /** Shows the photo at another place, or closes the sheet. */
  onShow: (index: number | undefined) => void;
}

export function PhotoSheet({ album, index, onShow }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const photo = album.photos[index];
  const [frame, setFrame] = useState<CropFrame>();
  const retouching = useMutation({
    mutationFn: async (retouch: Retouch) => photo && album.retouch(photo, retouch),
    onSuccess: () => setFrame(undefined),
  });
  if (!photo) return null;

  const close = () => onShow(undefined);
  const failure = retouching.error && <Callout tone="danger" text={failureText(retouching.error)} />;
  const busy = retouching.isPending;

  if (frame) {
    const apply = () => (frame === WHOLE_PICTURE ? setFrame(undefined) : retouching.mutate({ crop: frame }));
    return (
      <Sheet
        visible
        title={t('selling.photos.crop')}
        onClose={() => setFrame(undefined)}
        footer={<Button label={t('selling.done')} busy={busy} onPress={apply} />}
      >
        <CropView photo={photo} frame={frame} onChange={setFrame} />
        {failure}
      </Sheet>
    );
  }

  function moveTo(place: number) {
    void album.move(index, place);
    onShow(place);
  }
  const tool = { variant: 'tonal', compact: true, style: styles.tool } as const;

  return (
    <Sheet visible title={t('selling.photos.numbered', { number: index + 1 })} onClose={close}>
      <DraftPicture photo={photo} size="medium" contentFit="contain" style={styles.picture} />
      {failure}
      <Row wrap align="stretch">
        <Button {...tool} icon={mdiCrop} label={t('selling.photos.crop')} disabled={busy} onPress={() => setFrame(WHOLE_PICTURE)} />
        <Button
          {...tool}
          icon={mdiRotateRight}
          label={t('selling.photos.rotate')}
          busy={busy}
          repeats
          onPress={() => retouching.mutate({ quarterTurn: true })}
        />
        <Button
          {...tool}
          icon={mdiArrowLeft}
          label={t('selling.photos.earlier')}
          disabled={index === 0}
          repeats
          onPress={() => moveTo(index - 1)}
        />
        <Button
          {...tool}
          icon={mdiArrowRight}
          label={t('selling.photos.later')}
          disabled={index === album.photos.length - 1}
          repeats
          onPress={() => moveTo(index + 1)}
        />
        <Button {...tool} icon={mdiStarOutline} label={t('selling.photos.makeCover')} disabled={index === 0} onPress={() => moveTo(0)} />
        <Button
          {...tool}
          variant="dangerPlain"
          icon={mdiTrashCanOutline}
          label={t('common.remove')}
          onPress={() => {
            close();
            void album.remove(photo);
          }}
        />
      </Row>
    </Sheet>
  );
}

const useStyles = themedStyles(colours => ({
  picture: { height: 280, borderRadius: RADIUS.md, backgroundColor: colours.photoBackdrop },
  tool: { flexGrow: 1, minWidth: '45%' },
}));
