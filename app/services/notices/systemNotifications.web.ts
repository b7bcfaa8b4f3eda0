import { noNotifications } from './noNotifications';

export const systemNotifications = () => noNotifications;
