import { CallFailure } from '../../utils/failure';
import { createDraftStore, newDraft } from './draftStore';
import { blankForm } from './form';
import { uploadPhotos } from './uploads';

jest.mock('../../repositories/draftPhotoFiles', () => ({ draftPhotoFiles: { uriOf: async id => id } }));

const settle = () => new Promise(resolve => setTimeout(resolve));

/** Three photos on their way to a stand-in for the server, whose every step the test decides. */
async function sendThree() {
  const draftStore = createDraftStore();
  await draftStore.loaded;
  const photos = ['a', 'b', 'c'].map(id => ({ id, width: 1, height: 1, onDevice: true }));
  await draftStore.put(newDraft('d', { ...blankForm({ city: 'kinshasa' }, 'fr'), photos }));
  const calls = {};
  const upload = (id, { onProgress }) =>
    new Promise((resolve, reject) => {
      calls[id] = {
        begin: () => onProgress(0.3),
        leave: () => onProgress(0.8),
        answer: () => resolve({ key: id }),
        fail: () => reject(new CallFailure('network')),
      };
    });
  const ended = jest.fn();
  uploadPhotos({ upload }, draftStore, 'd').then(ended, ended);
  await settle();
  /** Gives the photos that have been started by then. */
  async function step(id, what) {
    calls[id][what]();
    await settle();
    return Object.keys(calls).join('');
  }
  return { step, ended, keys: () => draftStore.get('d').form.photos.map(photo => photo.uploaded?.key) };
}

test('a photo starts once the one before has mostly left, and at most two are on their way', async () => {
  const { step, ended, keys } = await sendThree();
  expect(await step('a', 'begin')).toBe('a');
  expect([await step('a', 'leave'), await step('b', 'leave'), await step('a', 'answer')]).toEqual(['ab', 'ab', 'abc']);
  await step('c', 'answer');
  expect(ended).not.toHaveBeenCalled();
  await step('b', 'answer');
  expect([ended.mock.calls, keys()]).toEqual([[[undefined]], ['a', 'b', 'c']]);
});

test('a failure starts no other photo, and is told once the one on its way has been kept', async () => {
  const { step, ended, keys } = await sendThree();
  await step('a', 'leave');
  await step('a', 'fail');
  expect(ended).not.toHaveBeenCalled();
  expect(await step('b', 'answer')).toBe('ab');
  expect([ended.mock.calls[0][0].code, keys()]).toEqual(['network', [undefined, 'b', undefined]]);
});
