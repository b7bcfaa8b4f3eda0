import { DAY } from '../http/allowances';
import type { Area } from '../http/area';
import { deleteAccount } from './accountDeletion';
import { forgetClosedShops } from './shopClosing';
import { clearStrayFiles } from './strayFiles';
import { clearUnusedPhotos } from './unusedPhotos';

export const erasureArea: Area = {
  routes(route) {
    route('DELETE /me', (ctx, { user }) => deleteAccount(ctx, user));
  },
  jobs: [
    { name: 'clear unused photos', everySeconds: DAY, run: clearUnusedPhotos },
    { name: 'clear stray photo files', everySeconds: DAY, run: clearStrayFiles },
    { name: 'forget closed shops', everySeconds: DAY, run: forgetClosedShops },
  ],
};
