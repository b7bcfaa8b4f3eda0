import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import * as picker from 'expo-image-picker';
import fs from 'node:fs';
import { Linking } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { readDrafts } from '../../../repositories/drafts';
import { draftSyncOf } from '../../../services/listings/draftSyncOf';
import { openApp, setAppState, setConnected } from '../../../testing/openApp';
import { File, Paths } from '../../../testing/phoneFiles';
import { picture } from '../../../testing/phonePictures';
import { serverForApp } from '../../../testing/serverForApp';

jest.mock('expo-image-manipulator', () => jest.requireActual('../../../testing/phonePictures'));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(async () => {}), ImpactFeedbackStyle: {} }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
// The pause never ends here, so whatever reaches the server was sent for another reason.
jest.mock('lodash.debounce', () => () => Object.assign(() => {}, { cancel() {} }));

const market = serverForApp();
const phone = jest.mocked(picker) as unknown as Record<keyof typeof picker, jest.Mock>;
const chosen = (...names) => ({ canceled: false, assets: names.map(name => ({ uri: `file:///picker/${name}` })) });
const press = async name => void fireEvent.press(await screen.findByRole('button', { name }));
const onServer = async seller => (await seller.get('/me/listings')).items;

beforeEach(() => phone.requestCameraPermissionsAsync.mockResolvedValue({ granted: true }));

const draftSyncs = [];
afterEach(() => draftSyncs.splice(0).forEach(draftSync => draftSync.close()));

async function openSell(seller = undefined) {
  const { close, ...services } = await openApp({ as: seller, path: '/my/sell' });
  await screen.findByLabelText('Title');
  const draftSync = draftSyncOf(services);
  draftSyncs.push(draftSync);
  return { kill: () => [draftSync.close(), close()] };
}

test('a HEIC from the gallery is uploaded as a WebP of 1600 px, and kept outside the cache folder', async () => {
  const seller = await market.seller();
  await openSell(seller);
  phone.launchImageLibraryAsync.mockResolvedValue(chosen('IMG-3024x4032.HEIC', 'small-640x480.png'));
  await press('Add photos');
  await screen.findByRole('button', { name: 'Photo 2' });

  expect(phone.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 8 })
  );
  const sizes = [
    { width: 1200, height: 1600 },
    { width: 640, height: 480 },
  ];
  await waitFor(async () => expect(await onServer(seller)).toMatchObject([{ photos: sizes }]));
  const [{ form }] = await readDrafts();
  expect(fs.readFileSync(`${Paths.document.path}/draft-photos/${form.photos[0].id}.jpg`).toString('latin1', 8, 12)).toBe('WEBP');
  expect(fs.readdirSync(Paths.cache.path)).toEqual([]);
});

test('a denied camera is explained with a link to Settings, and the gallery still works', async () => {
  await openSell(await market.seller());
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press('Take a photo');
  await screen.findByText(/not allowed to use the camera/);
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  phone.launchImageLibraryAsync.mockResolvedValue(chosen('a-800x600.jpg'));
  await press('Add photos');
  expect(await screen.findByRole('button', { name: 'Photo 1, Cover' })).toBeTruthy();
});

test('a denied gallery is explained, and the camera still works', async () => {
  await openSell(await market.seller());
  phone.launchImageLibraryAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }));
  await press('Add photos');
  await screen.findByText(/not allowed to see your photos/);

  phone.launchCameraAsync.mockResolvedValue(chosen('shot-4000x3000.jpg'));
  await press('Take a photo');
  expect(await screen.findByRole('button', { name: 'Photo 1, Cover' })).toBeTruthy();
});

describe('when the app is ended behind the camera', () => {
  const pickerFile = name => new File(Paths.cache, 'ImagePicker', name).path;

  async function killBehindCamera() {
    fs.mkdirSync(pickerFile(''), { recursive: true });
    fs.writeFileSync(pickerFile('chosen-earlier.jpg'), await picture(100, 100));
    const app = await openSell(await market.seller());
    fireEvent.changeText(screen.getByLabelText('Title'), 'Pagne hollandais');
    const storedAsCameraOpens = new Promise(resolve =>
      phone.launchCameraAsync.mockImplementation(() => new Promise(() => resolve(readDrafts())))
    );
    await press('Take a photo');
    expect(await storedAsCameraOpens).toMatchObject([{ form: { title: 'Pagne hollandais' } }]);
    app.kill();
    fs.writeFileSync(pickerFile('shot.jpg'), '');
    phone.getPendingResultAsync.mockResolvedValue(null);
  }

  afterEach(() => fs.rmSync(pickerFile(''), { recursive: true }));

  test('the draft and the shot that the picker remembers are there on return', async () => {
    await killBehindCamera();
    phone.getPendingResultAsync.mockResolvedValue(chosen('shot-4000x3000.jpg'));
    await openSell();
    expect(screen.getByLabelText('Title').props.value).toBe('Pagne hollandais');
    expect(await screen.findByRole('button', { name: 'Photo 1, Cover' })).toBeTruthy();
  });

  test('for lack of memory, the app opens on the draft, with the shot that the camera wrote', async () => {
    await killBehindCamera();
    fs.writeFileSync(pickerFile('shot.jpg'), await picture(400, 300));
    const aMinuteLater = new Date(Date.now() + 60_000);
    fs.utimesSync(pickerFile('shot.jpg'), aMinuteLater, aMinuteLater);
    draftSyncs.push(draftSyncOf(await openApp()));
    await screen.findByRole('button', { name: 'Photo 1, Cover' });
    await waitFor(async () => expect(await readDrafts()).toMatchObject([{ form: { photos: [{ width: 400, height: 300 }] } }]));
  });

  test('with no shot, the editor says so and offers the gallery', async () => {
    await killBehindCamera();
    await openSell();
    await screen.findByText(/closed the app while the camera was open/);
    phone.launchImageLibraryAsync.mockResolvedValue(chosen('a-800x600.jpg'));
    await press('Open the gallery');
    await screen.findByRole('button', { name: 'Photo 1, Cover' });
    expect(screen.queryByText(/closed the app/)).toBeNull();
  });
});

test('going to the background saves without waiting for the pause', async () => {
  const seller = await market.seller();
  await openSell(seller);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Sandales en cuir');
  await screen.findByText('Saving…');
  expect(await onServer(seller)).toEqual([]);
  setAppState('background');
  await screen.findByText('Draft saved');
  expect(await onServer(seller)).toMatchObject([{ title: 'Sandales en cuir' }]);
});

test('in airplane mode Submit is disabled, and the draft leaves when the network is back', async () => {
  const seller = await market.seller();
  await openSell(seller);
  setConnected(false);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Réchaud à gaz');
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  setConnected(true);
  await screen.findByText('Draft saved');
  expect(await onServer(seller)).toMatchObject([{ title: 'Réchaud à gaz' }]);
});

test('a swipe in My listings is felt', async () => {
  const seller = await market.seller();
  await market.publish(seller);
  const { close, ...services } = await openApp({ as: seller, path: '/my/listings' });
  await screen.findByText('Robe rouge');
  draftSyncs.push(draftSyncOf(services));
  act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableWillOpen());
  expect(impactAsync).toHaveBeenCalledTimes(1);
});
