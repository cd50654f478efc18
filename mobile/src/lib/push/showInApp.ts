import type { PushMessage } from '@apt/contract/api/alerts';
import { useWatchText } from '@/i18n/watch';
import { showToast } from '@/store/toast';
import { openInbox } from './openInbox';

export const showInApp = ({ body }: PushMessage): void =>
  showToast(body, { label: useWatchText.now('view'), onPress: openInbox });
