import type { PushMessage } from '@apt/contract/api/alerts';
// The package's entry point sets up vendor push, which throws in Expo Go on Android.
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications/build/NotificationPermissions';
import { addNotificationResponseReceivedListener } from 'expo-notifications/build/NotificationsEmitter';
import { setNotificationHandler } from 'expo-notifications/build/NotificationsHandler';
import { scheduleNotificationAsync } from 'expo-notifications/build/scheduleNotificationAsync';
import { setNotificationChannelAsync } from 'expo-notifications/build/setNotificationChannelAsync';
import { useWatchText } from '@/i18n/watch';
import { openInbox } from './openInbox';

const ANDROID_CHANNEL = 'alerts';

export const areNotificationsAllowed = async (): Promise<boolean> => (await getPermissionsAsync()).granted;

async function setUp(): Promise<void> {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  addNotificationResponseReceivedListener(openInbox);
  // Android asks only once the app has a channel.
  await setNotificationChannelAsync(ANDROID_CHANNEL, {
    name: useWatchText.now('alerts'),
    importance: AndroidImportance.HIGH,
  });
  await requestPermissionsAsync();
}

let settingUp: Promise<void> | undefined;

/** Asks once a run at most; after that it follows the phone's settings. */
export async function askForNotifications(): Promise<boolean> {
  await (settingUp ??= setUp());
  return areNotificationsAllowed();
}

export function showNotification({ propertyId, kind, body }: PushMessage): void {
  // A property's newer news replaces its older, so catching up does not fill the shade.
  void scheduleNotificationAsync({
    identifier: `${kind}-${propertyId}`,
    content: { body },
    trigger: { channelId: ANDROID_CHANNEL },
  });
}
