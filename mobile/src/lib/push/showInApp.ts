import type { PushMessage } from '@apt/contract/api/alerts';
import { useWatchText } from '@/i18n/watch';
import { showToast } from '@/store/toast';
import { openInbox } from './openInbox';

/** Of a batch only the last shows, since it leads to the inbox that has them all. */
export const showInApp = ({ body }: PushMessage): void =>
  showToast(body, { subject: 'alert', action: { label: useWatchText.now('view'), onPress: openInbox } });
