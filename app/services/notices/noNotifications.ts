import type { SystemNotifications } from '../../domain/notices/systemNotifications';

const nothing = async () => {};

/** For the website and Expo Go, which show notices only while they are open. */
export const noNotifications: SystemNotifications = {
  isAllowed: async () => false,
  askPermission: nothing,
  show: nothing,
  clear: nothing,
  onTap: () => () => {},
  setWaking: nothing,
};
