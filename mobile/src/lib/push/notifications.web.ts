import type { PushMessage } from '@apt/contract/api/alerts';
import { useWatchText } from '@/i18n/watch';
import { showToast } from '@/store/toast';
import { openInbox } from './openInbox';

export const areNotificationsAllowed = async (): Promise<boolean> =>
  globalThis.Notification?.permission !== 'denied';

/** A push shows within the open page, so there is nothing to ask; a site that is blocked stays quiet. */
export const askForNotifications = areNotificationsAllowed;

export const showNotification = ({ body }: PushMessage): void =>
  showToast(body, { label: useWatchText.now('view'), onPress: openInbox });
