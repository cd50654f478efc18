import type { PushMessage } from '@apt/contract/api/alerts';
import { isRunningInExpoGo } from 'expo';
import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { useWatchText } from '@/i18n/watch';
import { openInbox } from './openInbox';
import { showInApp } from './showInApp';

const ANDROID_CHANNEL = 'alerts';

/** Null in Expo Go on Android, where SDK 56's package throws as it loads. A push then shows within the app. */
function systemNotifications(): typeof ExpoNotifications | null {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return isRunningInExpoGo() && Platform.OS === 'android' ? null : require('expo-notifications');
}

export const areNotificationsAllowed = async (): Promise<boolean> =>
  (await systemNotifications()?.getPermissionsAsync())?.granted ?? true;

async function setUp(): Promise<void> {
  const Notifications = systemNotifications();
  if (!Notifications) return;
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  Notifications.addNotificationResponseReceivedListener(openInbox);
  if (Platform.OS === 'android') {
    // Android asks only once the app has a channel.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
      name: useWatchText.now('alerts'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.requestPermissionsAsync();
}

let settingUp: Promise<void> | undefined;

/** Asks once a run at most; after that it follows the phone's settings. */
export async function askForNotifications(): Promise<boolean> {
  await (settingUp ??= setUp());
  return areNotificationsAllowed();
}

export function showNotification(message: PushMessage): void {
  const Notifications = systemNotifications();
  if (!Notifications) return showInApp(message);
  // A property's newer news replaces its older, so catching up does not fill the shade.
  void Notifications.scheduleNotificationAsync({
    identifier: `${message.kind}-${message.propertyId}`,
    content: { body: message.body },
    trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL } : null,
  });
}
