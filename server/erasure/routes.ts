import { DAY } from '../core/rateLimits';
import type { Area } from '../http/area';
import { deleteAccount } from './accountDeletion';
import { clearOldContacts } from './oldContacts';
import { clearOldNotices } from './oldNotices';
import { forgetClosedShops } from './shopClosing';
import { clearStrayFiles } from './strayFiles';
import { clearSupersededRevisions } from './supersededRevisions';
import { clearUnusedPhotos } from './unusedPhotos';

export const erasureArea: Area = {
  routes(route) {
    route('DELETE /me', (ctx, { user }) => deleteAccount(ctx, user));
  },
  jobs: [
    { name: 'clear unused photos', everySeconds: DAY, run: clearUnusedPhotos },
    { name: 'clear stray photo files', everySeconds: DAY, run: clearStrayFiles },
    { name: 'forget closed shops', everySeconds: DAY, run: forgetClosedShops },
    { name: 'clear old taps and call requests', everySeconds: DAY, run: clearOldContacts },
    { name: 'clear old notices', everySeconds: DAY, run: clearOldNotices },
    { name: 'clear superseded revisions', everySeconds: DAY, run: clearSupersededRevisions },
  ],
};
