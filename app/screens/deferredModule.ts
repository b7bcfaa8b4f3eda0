// The one module that the website loads after its first screen. Whatever needs zod, libphonenumber, gesture-handler or
// reanimated belongs here. There is no import() for each screen, because Metro puts the code that two lazy modules share
// back into the first download.
import type { ComponentType } from 'react';
import { screenFiles } from './screenFiles';

// Components that a screen of the first download shows later, through `deferredPart`.
export { CallRequestSheet } from './contact/CallRequestSheet';
export { TapBanner } from './contact/seller/TapBanner';
export { DraftSender } from './listings/selling/DraftSender';
export { ProofFields } from './moderation/reports/ProofFields';
export { ZoomablePhoto } from './listings/ZoomablePhoto';
export { NoNumberReminder } from './shops/NoNumberReminder';

/** The screen that the file of the same name exports. */
export function screenNamed(name: string): ComponentType {
  const file = screenFiles.keys().find(path => path.endsWith(`/${name}.tsx`));
  const screen = file && screenFiles<Record<string, ComponentType>>(file)[name];
  if (!screen) throw new Error(`No file under screens/ exports ${name}`);
  return screen;
}
