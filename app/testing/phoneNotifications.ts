// Stands in for the native halves of react-native-notify-kit, expo-background-task and expo-task-manager.
import { EventType } from 'react-native-notify-kit/dist/types/Notification';

export { AuthorizationStatus, EventType } from 'react-native-notify-kit/dist/types/Notification';
export { AndroidImportance } from 'react-native-notify-kit/dist/types/NotificationAndroid';

const fresh = () => ({ permission: -1, answer: 1, questions: 0, shown: [], tasks: new Set(), launchedBy: null });
export const phone = fresh();
beforeEach(() => void Object.assign(phone, fresh()));

const listeners = { foreground: undefined, background: undefined };
const definedTasks = new Map();

export const defineTask = (name, task) => void definedTasks.set(name, task);
export const registerTaskAsync = async name => void phone.tasks.add(name);
export const unregisterTaskAsync = async name => void phone.tasks.delete(name);
export const BackgroundTaskResult = { Success: 'success', Failed: 'failed' };

export const wake = () => Promise.all([...phone.tasks].map(name => definedTasks.get(name)()));

export function tap(notification) {
  if (!listeners.foreground) phone.launchedBy = { notification };
  return (listeners.foreground ?? listeners.background)({ type: EventType.PRESS, detail: { notification } });
}

export default {
  getNotificationSettings: async () => ({ authorizationStatus: phone.permission }),
  requestPermission: async () => void Object.assign(phone, { permission: phone.answer, questions: phone.questions + 1 }),
  createChannel: async ({ id }) => id,
  async displayNotification(notification) {
    const { default: validate } = jest.requireActual('react-native-notify-kit/dist/validators/validateNotification');
    phone.shown.push(validate(notification));
  },
  cancelAllNotifications: async () => void (phone.shown = []),
  getInitialNotification: async () => phone.launchedBy,
  onBackgroundEvent: listener => void (listeners.background = listener),
  onForegroundEvent(listener) {
    listeners.foreground = listener;
    return () => (listeners.foreground = undefined);
  },
};
