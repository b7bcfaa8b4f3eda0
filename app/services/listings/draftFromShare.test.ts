import { readDrafts } from '../../repositories/drafts';
import { sharedPhotoFiles, waitingPosts } from '../../repositories/sharedPosts';
import { File, Paths } from '../../testing/phoneFiles';
import { picture } from '../../testing/phonePictures';
import { draftSharedPosts } from './draftFromShare';
import { createDraftSync } from './draftSync';
import { blankForm } from './form';
import { sharedPosts } from './sharedPosts';

jest.mock('expo-image-manipulator', () => jest.requireActual('../../testing/phonePictures'));

const unanswered = () => new Promise(() => {});

async function run() {
  const draftSync = createDraftSync({ call: unanswered, send: unanswered, upload: unanswered }, () => 'en');
  await draftSharedPosts(draftSync, blankForm({}, 'en'), () => {}).finally(draftSync.close);
}

test('an app ended halfway through a share goes on with the same draft, and doubles nothing', async () => {
  const photos = [];
  for (const width of [201, 202, 203]) {
    const original = new File(Paths.cache, 'original');
    original.write(await picture(width, 100));
    photos.push(await sharedPhotoFiles.copy(original.uri));
  }
  await waitingPosts.write([{ id: 'post', text: 'Robe wax', photos, lostPhotos: false }]);

  const { photoUri } = sharedPosts;
  jest
    .spyOn(sharedPosts, 'photoUri')
    .mockImplementationOnce(photoUri)
    .mockImplementationOnce(() => {
      throw new Error('ended');
    });
  await expect(run()).rejects.toThrow('ended');
  await run();

  expect(await readDrafts()).toMatchObject([{ form: { title: 'Robe wax', photos: [{ width: 201 }, { width: 202 }, { width: 203 }] } }]);
  expect(await waitingPosts.read()).toEqual([]);
});
