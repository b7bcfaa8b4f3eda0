import path from 'node:path';
import { screenNamed } from '../screens/deferredModule';
import { screenFiles } from '../screens/screenFiles';
import { ROUTES } from './routes';

test('every route leads to the screen of one file, and every screen file has a route', () => {
  const screens = Object.values(ROUTES).map(({ screen }) => (screen.deferredName ? screenNamed(screen.deferredName) : screen));
  const names = screenFiles.keys().map(file => path.basename(file, '.tsx'));

  expect(names).toEqual([...new Set(names)]);
  expect(screens).toEqual(expect.arrayContaining(names.map(screenNamed)));
});

test('a screen that no file exports is named in the error', () => {
  expect(() => screenNamed('MisspeltScreen')).toThrow('MisspeltScreen');
});
