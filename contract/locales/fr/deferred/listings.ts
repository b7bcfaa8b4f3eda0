import type { listings as english } from '../../en/deferred/listings';
import type { Translation } from '../../types';

export const listings: Translation<typeof english> = {
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  updatingName: 'Article en cours de mise à jour',
};
