import { deviceValue, personalValue } from './storedValue';

export const localPushToken = deviceValue<string>('pushToken');

export const wasAskedToNotify = deviceValue<true>('askedToNotify');

/** The latest notices that this device has shown, as a toast or a notification. */
export const shownNoticeIds = personalValue<string[]>('shownNotices');
