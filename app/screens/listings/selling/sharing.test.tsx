import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { Platform } from 'react-native';
import { readDrafts } from '../../../repositories/drafts';
import { waitingPosts } from '../../../repositories/sharedPosts';
import { draftSyncOf } from '../../../services/listings/draftSyncOf';
import { openApp, setAppState } from '../../../testing/openApp';
import { Directory, File, Paths } from '../../../testing/phoneFiles';
import { picture } from '../../../testing/phonePictures';
import { getSharedPayloads, putInShareSheet } from '../../../testing/phoneSharing';
import { serverForApp } from '../../../testing/serverForApp';

jest.mock('expo-image-manipulator', () => jest.requireActual('../../../testing/phonePictures'));

const market = serverForApp();
const POST = 'Robe wax 🔥 25$';
const READ = 'Robe wax 25';
const gallery = new Directory(Paths.document, '../gallery');

/** Has another app share photos, told apart by their widths, and a text. */
async function share(widths, text = '') {
  gallery.create();
  const photos = [];
  for (const width of widths) {
    const file = new File(gallery, randomUUID());
    if (width) file.write(await picture(width, 100));
    photos.push({ shareType: 'image', value: file.uri });
  }
  if (Platform.OS === 'android') new File(Paths.cache, 'shared-caption.txt').write(text);
  const isCaption = Platform.OS === 'android' && photos.length > 0;
  putInShareSheet(...photos, ...(text && !isCaption ? [{ shareType: 'text', value: text }] : []));
}

const running = [];
afterEach(() => running.splice(0).forEach(services => draftSyncOf(services).close()));

async function open(options) {
  const app = await openApp(options);
  running.push(app);
  return app;
}

async function expectDrafts(...expected) {
  await waitFor(async () => {
    const drafts = (await readDrafts()).sort((one, other) => one.editedAt - other.editedAt);
    expect(drafts.map(({ form }) => [form.photos.map(photo => photo.width), `${form.title} ${form.price}`.trim()])).toEqual(expected);
    expect([getSharedPayloads(), await waitingPosts.read()]).toEqual([[], []]);
  });
}

test('a share that starts the app opens Sell with its photos in order and their caption, and leaves no copies', async () => {
  await share([300, 200], POST);
  await open({ as: await market.seller(), path: 'marchecongo://expo-sharing' });
  await screen.findByRole('button', { name: 'Photo 2' });
  await expectDrafts([[300, 200], READ]);
  expect(screen.queryByText('Page not found')).toBeNull();
  expect(fs.readdirSync(`${Paths.cache.path}/shared-photos`)).toEqual([]);
});

test('text joins the photos shared before it, and more photos start another listing', async () => {
  await open({ as: await market.seller() });
  await share([300]);
  setAppState('active');
  await expectDrafts([[300], '']);
  await share([], POST);
  setAppState('active');
  await expectDrafts([[300], READ]);

  await share([201, 202]);
  setAppState('active');
  await expectDrafts([[300], READ], [[201, 202], '']);
});

test('more photos than a listing takes open a batch, whose rows all have the caption', async () => {
  const widths = [201, 202, 203, 204, 205, 206, 207, 208, 209];
  await share(widths, POST);
  await open({ as: await market.seller() });
  await screen.findByRole('button', { name: 'Submit 9 listings' });
  await expectDrafts(...widths.map(width => [[width], READ]));
});

test('a share waits through a restart and sign-in, and says which photos could not be read', async () => {
  const seller = await market.seller();
  await share([300, 0], POST);
  const guest = await openApp();
  await screen.findByRole('tab', { name: 'Sell', selected: true });
  guest.close();
  gallery.delete();

  await open({ as: seller });
  fireEvent.press(await screen.findByRole('tab', { name: 'Sell' }));
  await screen.findByText(/Some of the shared photos could not be added/);
  await expectDrafts([[300], READ]);
});
