import type { PhotoSource, Picked } from './photoSources';

/** Not expo-image-picker, which drops the whole selection when the browser knows no type for one file, as with HEIC. */
export function pickPhotos(source: PhotoSource): Promise<Picked> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: source === 'gallery',
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map(file => URL.createObjectURL(file)));
      input.remove();
    };
    // Safari reports no choice from an input that is outside the page.
    document.body.append(input);
    input.click();
  });
}

export const photosTakenMeanwhile = async (): Promise<string[]> => [];
