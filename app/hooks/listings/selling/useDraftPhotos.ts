import { serverNow } from '@marketplace/contract/clock';
import { LIMITS } from '@marketplace/contract/limits';
import { useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';
import type { DraftPhoto } from '../../../domain/listings/draftTypes';
import type { Retouch } from '../../../domain/media/photoGeometry';
import { addressOf, importPhoto } from '../../../services/listings/draftPhotos';
import type { PhotoSource } from '../../../services/media/photoSources';
import { photosTakenMeanwhile, pickPhotos } from '../../../services/media/pickPhotos';
import { CallFailure, failureText } from '../../../utils/failure';
import { log } from '../../../utils/log';
import { useWords } from '../../useWords';
import type { DraftFormState } from './useDraftForm';
import { useDraftSync } from './useDraftSync';

export type DraftPhotosState = ReturnType<typeof useDraftPhotos>;

export function useDraftPhotos({ id, form, edit }: DraftFormState) {
  const draftSync = useDraftSync();
  const { t } = useWords();
  const [preparing, setPreparing] = useState(0);
  const [denied, setDenied] = useState<PhotoSource>();
  const [isShotLost, setShotLost] = useState(false);
  const [messages, setMessages] = useState<string[]>([]);
  const room = LIMITS.photosPerListing - form.photos.length - preparing;

  const arrange = (change: (photos: DraftPhoto[]) => DraftPhoto[]) =>
    edit(({ photos }) => ({ photos: change(photos).slice(0, LIMITS.photosPerListing) }));

  const say = (message: string) => setMessages(said => [...new Set([...said, message])]);

  function report(error: unknown) {
    if (!(error instanceof CallFailure)) log.warn(error);
    say(error instanceof CallFailure ? failureText(error) : t('selling.photos.failed'));
  }

  /** Removes pictures from the front of `waiting` until one can be read. */
  async function firstReadable(waiting: string[]): Promise<DraftPhoto | undefined> {
    const uri = waiting.shift();
    return uri === undefined ? undefined : ((await importPhoto(uri).catch(report)) ?? firstReadable(waiting));
  }

  /** In turn, since decoding several camera pictures at once takes more memory than a small phone has. */
  async function bringIn(uris: string[]) {
    const waiting = [...uris];
    const places = Math.max(0, Math.min(room, uris.length));
    setPreparing(count => count + places);
    for (let place = 0; place < places; place++) {
      const photo = await firstReadable(waiting);
      setPreparing(count => count - 1);
      if (photo) await arrange(photos => [...photos, photo]).then(draftSync.sendAll);
    }
    if (waiting.length > 0) say(t('selling.photos.tooMany', { max: LIMITS.photosPerListing }));
  }

  async function add(source: PhotoSource) {
    setMessages([]);
    setDenied(undefined);
    setShotLost(false);
    try {
      // Android may end the app while the camera is open, so the draft must be on the device by then.
      if (source === 'camera') await edit({}).then(() => draftSync.setAwaitingCamera(id, true));
      const picked = await pickPhotos(source, room);
      if (picked === 'denied') setDenied(source);
      else await bringIn(picked);
    } catch (error) {
      report(error);
    }
    if (source === 'camera') await draftSync.setAwaitingCamera(id, false);
  }

  const recover = useEffectEvent(async () => {
    const draft = draftSync.store.getState().drafts[id];
    if (!draft?.awaitingCamera) return;
    await draftSync.setAwaitingCamera(id, false);
    // Opening the camera was the draft's last edit.
    const openedAt = Date.now() - (serverNow() - draft.editedAt);
    await photosTakenMeanwhile(openedAt).then(taken => (taken === 'lost' ? setShotLost(true) : bringIn(taken)));
  });
  useEffect(() => void recover().catch(log.warn), []);

  return {
    photos: form.photos,
    preparing,
    isFull: room <= 0,
    denied,
    isShotLost,
    messages,
    add,
    openSettings: () => Linking.openSettings().catch(log.warn),
    retry: draftSync.sendAll,
    remove: (photo: DraftPhoto) => arrange(photos => photos.filter(other => other.id !== photo.id)),
    move: (from: number, to: number) =>
      arrange(photos => {
        const others = photos.filter((_, index) => index !== from);
        return [...others.slice(0, to), ...photos.slice(from, from + 1), ...others.slice(to)];
      }),
    /** The result takes the photo's place. */
    async retouch(photo: DraftPhoto, retouch: Retouch) {
      const source = await addressOf(photo, 'full');
      if (!source) throw new CallFailure('photo_damaged', 415);
      const retouched = await importPhoto(source, retouch);
      await arrange(photos => photos.map(other => (other.id === photo.id ? retouched : other)));
    },
  };
}
