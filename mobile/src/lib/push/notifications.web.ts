export const areNotificationsAllowed = async (): Promise<boolean> =>
  globalThis.Notification?.permission !== 'denied';

/** A push shows within the open page, so there is nothing to ask; a site that is blocked stays quiet. */
export const askForNotifications = areNotificationsAllowed;

export { showInApp as showNotification } from './showInApp';
