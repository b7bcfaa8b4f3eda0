import { DAY } from '../http/allowances';
import type { Area } from '../http/area';
import { deleteAccount } from './accountDeletion';
import { forgetClosedShops } from './shopClosing';
import { clearUnusedPhotos } from './unusedPhotos';

export const erasureArea: Area = {
  routes(route) {
    route('DELETE /me', (ctx, { user }) => deleteAccount(ctx, user));
  },
  jobs: [
    { name: 'clear unused photos', everySeconds: DAY, run: clearUnusedPhotos },
    { name: 'forget closed shops', everySeconds: DAY, run: forgetClosedShops },
  ],
};
