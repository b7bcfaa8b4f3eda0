import type { NoticeEvent } from '@marketplace/contract/api/notices';
import { markup } from '@marketplace/contract/site/markup';
import { isRunningInExpoGo } from 'expo';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { t } from 'i18next';
import { Platform } from 'react-native';
import notifee, { AndroidImportance, AuthorizationStatus, EventType, type Event, type Notification } from 'react-native-notify-kit';
import type { SystemNotifications } from '../../domain/notices/systemNotifications';
import { wasAskedToNotify } from '../../repositories/notices';
import { log } from '../../utils/log';
import { noNotifications } from './noNotifications';

const TASK = 'notices';
const CHANNEL = 'notices';
// The least that Android allows.
const WAKE_EVERY_MINUTES = 15;

let tapListener: ((event: NoticeEvent) => void) | undefined;
let earlyTap: Notification | undefined;
const tappedIds = new Set<string | undefined>();

function takeTap(notification: Notification | undefined) {
  if (!tapListener) return void (earlyTap = notification);
  // Android tells of the tap that started the app in two ways.
  if (typeof notification?.data?.event !== 'string' || tappedIds.has(notification.id)) return;
  tappedIds.add(notification.id);
  tapListener(JSON.parse(notification.data.event));
}

const onEvent = async ({ type, detail }: Event) => void (type === EventType.PRESS && takeTap(detail.notification));

/** On Android the library reads a notification as HTML, and a notice may quote what a stranger typed. */
const asText = (text: string) => (Platform.OS === 'android' ? markup`${text}`.text.replace(/\n/g, '<br>') : text);

const phoneNotifications: SystemNotifications = {
  isAllowed: async () => (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,

  async askPermission() {
    if (await wasAskedToNotify.read()) return;
    await wasAskedToNotify.write(true);
    await notifee.requestPermission();
  },

  async show(id, event, { text, detail }) {
    const channelId = await notifee.createChannel({
      id: CHANNEL,
      name: t('notices.title'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      body: asText(detail ? `${text}\n${detail}` : text),
      data: { event: JSON.stringify(event) },
      android: { channelId, smallIcon: 'notification' },
      ios: { sound: 'default' },
    });
  },

  clear: () => notifee.cancelAllNotifications(),

  onTap(listener) {
    tapListener = listener;
    notifee.getInitialNotification().then(initial => takeTap(earlyTap ?? initial?.notification), log.warn);
    const unsubscribe = notifee.onForegroundEvent(onEvent);
    return () => {
      tapListener = undefined;
      unsubscribe();
    };
  },

  setWaking: isWanted => (isWanted ? registerTaskAsync(TASK, { minimumInterval: WAKE_EVERY_MINUTES }) : unregisterTaskAsync(TASK)),
};

/** Expo Go lacks the library's native half. */
export const systemNotifications = (): SystemNotifications => (isRunningInExpoGo() ? noNotifications : phoneNotifications);

/** Must be called as the bundle loads, since the system wakes the app without drawing it. */
export function whenWoken(task: () => Promise<void>): void {
  notifee.onBackgroundEvent(onEvent);
  defineTask(TASK, async () => {
    try {
      await task();
      return BackgroundTaskResult.Success;
    } catch (error) {
      log.warn(error);
      return BackgroundTaskResult.Failed;
    }
  });
}
