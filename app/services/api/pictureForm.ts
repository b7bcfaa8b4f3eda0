export async function pictureForm(uri: string): Promise<FormData> {
  const form = new FormData();
  // React Native streams the file that such an object names.
  form.append('file', { uri, name: 'photo.webp', type: 'image/webp' } as unknown as Blob);
  return form;
}
