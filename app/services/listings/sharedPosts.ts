import phoneApp from '@marketplace/contract/phoneApp.json';
import { isRunningInExpoGo } from 'expo';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking } from 'react-native';
import type { SharedPost, SharedPosts } from '../../domain/listings/sharedPost';
import { sharedPhotoFiles, takeSharedCaption, waitingPosts } from '../../repositories/sharedPosts';
import { createQueue } from '../../utils/createQueue';
import { log } from '../../utils/log';
import { randomKey } from '../../utils/randomKey';

const inTurn = createQueue();
const listeners = new Set<() => void>();

const readAll = async () => (await waitingPosts.read()) ?? [];

// Not getResolvedSharedPayloadsAsync, which fetches any link that it is given.
async function storeArrival() {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return;
  const valuesOf = (...types: string[]) => payloads.filter(({ shareType }) => types.includes(shareType)).map(({ value }) => value);
  const text = [...new Set([takeSharedCaption(), ...valuesOf('text', 'url')])].join('\n\n').trim();
  const originals = valuesOf('image');
  const photos: string[] = [];
  for (const uri of originals.slice(0, phoneApp.photosPerShare)) await sharedPhotoFiles.copy(uri).then(name => photos.push(name), log.warn);

  await waitingPosts.write([...(await readAll()), { id: randomKey(), text, photos, lostPhotos: photos.length < originals.length }]);
  // A share that came during the copying has taken this one's place, and is next in turn.
  if (JSON.stringify(getSharedPayloads()) === JSON.stringify(payloads)) clearSharedPayloads();
  listeners.forEach(listener => listener());
}

const replace = (id: string, rest: SharedPost[]) =>
  inTurn(async () => {
    const posts = await readAll();
    const before = posts.find(post => post.id === id);
    if (!before) return;
    await waitingPosts.write(posts.flatMap(post => (post === before ? rest : post)));
    before.photos.filter(name => !rest[0]?.photos.includes(name)).forEach(sharedPhotoFiles.remove);
  });

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const sharedPosts: SharedPosts = {
  receive(onArrival) {
    // Expo Go is in no share sheet, and on iOS it throws when asked.
    if (isRunningInExpoGo()) return () => {};
    const look = () => void inTurn(storeArrival).catch(log.warn);
    // A share comes with a link, which is lost if the app is still starting.
    const triggers = [Linking.addEventListener('url', look), AppState.addEventListener('change', state => state === 'active' && look())];
    const unsubscribe = subscribe(onArrival);
    look();
    return () => {
      triggers.forEach(trigger => trigger.remove());
      unsubscribe();
    };
  },
  subscribe,
  next: () => inTurn(async () => (await readAll())[0]),
  photoUri: sharedPhotoFiles.uriOf,
  update: post => replace(post.id, [post]),
  remove: post => replace(post.id, []),
};
