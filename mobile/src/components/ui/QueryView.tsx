import { DAY_MS, koreanDate } from '@apt/contract/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCommonText } from '@/i18n/common';
import { useFormat } from '@/i18n/format';
import { GhostRows } from './Ghost';
import { StateMessage } from './StateMessage';
import { Tag } from './Tag';

export interface Loadable<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  isError: boolean;
  isPaused: boolean;
  refetch(): unknown;
}

/** Gives the date of data that is over 24 hours old. */
export function AgeMark({ updatedAt }: { updatedAt: number }) {
  const t = useCommonText();
  const format = useFormat();
  if (updatedAt === 0 || Date.now() - updatedAt <= DAY_MS) return null;
  return (
    <View className="flex-row py-1">
      <Tag
        icon="time-outline"
        label={t('updatedOn', { date: format.date(koreanDate(new Date(updatedAt))) })}
      />
    </View>
  );
}

/** What stands in for a query that has no data: offline, failed or loading. */
export function Pending({ query, ghost = <GhostRows /> }: { query: Loadable<unknown>; ghost?: ReactNode }) {
  const t = useCommonText();
  if (query.isPaused) return <StateMessage icon="cloud-offline-outline" message={t('offlineNoData')} />;
  if (!query.isError) return ghost;
  return (
    <StateMessage
      icon="alert-circle-outline"
      message={t('loadFailed')}
      action={{ label: t('retry'), onPress: () => query.refetch() }}
    />
  );
}

interface QueryViewProps<Data> {
  query: Loadable<Data>;
  ghost?: ReactNode;
  children(data: Data): ReactNode;
}

export function QueryView<Data>({ query, ghost, children }: QueryViewProps<Data>) {
  if (query.data === undefined) return <Pending query={query} ghost={ghost} />;
  return (
    <>
      <AgeMark updatedAt={query.dataUpdatedAt} />
      {children(query.data)}
    </>
  );
}
