import type { Alert } from '@apt/contract/api/alerts';
import { koreanDateTime } from '@apt/contract/dates';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Icon, PagedList, Pill, Tag, Tap, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useFormat } from '@/i18n/format';
import { useWatchText } from '@/i18n/watch';
import { useAlerts, useMarkRead, useUnreadCount } from '@/lib/api/alerts';

function AlertRow({ alert: { kind, body, read, createdAt }, onPress }: { alert: Alert; onPress(): void }) {
  const t = useWatchText();
  const format = useFormat();
  const [date, time] = koreanDateTime(new Date(createdAt)).split(' ');
  return (
    <Tap label={read ? body : `${t('unread')}, ${body}`} className="flex-row gap-3 py-3.5" onPress={onPress}>
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${read ? 'bg-muted' : 'bg-accent-tint'}`}
      >
        <Icon
          name={kind === 'deal' ? 'receipt-outline' : 'pricetags-outline'}
          color={read ? 'secondary' : 'accent'}
        />
      </View>
      <View className="flex-1 gap-1">
        <Text weight={read ? 'regular' : 'strong'}>{body}</Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="caption" color="secondary">
            {format.date(date)} {time}
          </Text>
          {!read && <Tag tone="accent" label={t('unread')} />}
        </View>
      </View>
    </Tap>
  );
}

export function Inbox() {
  const t = useWatchText();
  const online = useIsOnline();
  const markRead = useMarkRead();
  const unread = useUnreadCount();

  function open({ id, propertyId, deal, read }: Alert) {
    if (!read && online) markRead.mutate(id);
    router.push({ pathname: '/property/[id]', params: { id: propertyId, ...(deal ?? { tab: 'listings' }) } });
  }

  return (
    <PagedList
      query={useAlerts()}
      renderItem={(alert) => <AlertRow alert={alert} onPress={() => open(alert)} />}
      empty={{ icon: 'notifications-outline', message: t('noAlerts') }}
      header={
        unread > 0 && (
          <View className="items-end pt-2">
            <Pill icon="checkmark-done" label={t('markAllRead')} onPress={() => markRead.mutate()} />
          </View>
        )
      }
    />
  );
}
