import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { showFailure, showToast } from '../../contexts/toasts';
import { usePictureQueries } from '../../queries/pictures';
import { pictureSharing } from '../../services/sharing/pictureSharing';
import { log } from '../../utils/log';
import { useWords } from '../useWords';

export type Sharing = ReturnType<typeof usePictureSharing>;

/**
 * Passes pictures on, in as many steps as the device needs. They are downloaded as they are chosen, because a browser opens its
 * share sheet only within the tap.
 */
export function usePictureSharing(pictures: { path: string; name: string }[], caption = '') {
  const { t } = useWords();
  const [{ way, atOnce, carriesCaption, send }] = useState(pictureSharing);
  const [sentNames, setSentNames] = useState<string[]>([]);
  const downloads = usePictureQueries(pictures.map(({ path }) => path));

  const available = pictures.map(({ name }, index) => ({ name, bytes: downloads[index]?.data })).filter(({ bytes }) => bytes !== null);
  const unsent = available.filter(({ name }) => !sentNames.includes(name));
  const left = unsent.length > 0 ? unsent : available;
  const step = left.slice(0, atOnce);
  const files = step.flatMap(({ name, bytes }) => (bytes ? { name, bytes } : []));
  const failed = downloads.filter(({ isError, isFetching }) => isError && !isFetching);
  const copiesCaption = caption !== '' && !carriesCaption;

  async function sendStep() {
    if (copiesCaption) setStringAsync(caption).catch(log.warn);
    if (!(await send(files, caption))) return;
    setSentNames(left.length > atOnce ? [...sentNames, ...files.map(({ name }) => name)] : []);
    if (way === 'save') showToast({ text: t('sharing.saved', { count: files.length }), tone: 'success' });
  }

  return {
    way,
    copiesCaption,
    count: step.length,
    /** How many wait for a later step. */
    afterwards: left.length - step.length,
    /** How many were sold or withdrawn since they were listed. */
    gone: pictures.length - available.length,
    isReady: files.length === step.length,
    error: failed[0]?.error,
    retry: () => failed.forEach(({ refetch }) => void refetch()),
    send: () => void sendStep().catch(showFailure),
  };
}
