import { useState } from 'react';
import { View } from 'react-native';
import { Page, PagedList, Pill, PillChoice, Text } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useFormat } from '@/i18n/format';
import { useLotteryText } from '@/i18n/lottery';
import { useNavigationText } from '@/i18n/navigation';
import { useOfferings, useQuarters } from '@/lib/api/lottery';
import { OfferingRow } from './OfferingRow';

export function LotteryScreen() {
  const t = useLotteryText();
  const common = useCommonText();
  const format = useFormat();
  const [filters, setFilters] = useState<{ quarter?: string; belowMarket?: boolean }>({});
  const { quarter, belowMarket = false } = filters;
  const offerings = useOfferings({ quarter, belowMarket });
  const count = offerings.data?.pages[0]?.total;
  const quarters = useQuarters().map((value) => ({
    value,
    label: t('quarter', { year: value.slice(0, 4), quarter: value.slice(-1) }),
  }));
  const empty =
    quarter || belowMarket
      ? { message: t('noMatch'), action: { label: t('showAll'), onPress: () => setFilters({}) } }
      : { message: t('notConnected'), action: { label: common('retry'), onPress: offerings.refetch } };

  return (
    <Page title={useNavigationText()('lottery')} scroll={false}>
      <View className="px-5">
        <PillChoice<string | undefined>
          label={t('quarters')}
          options={[{ value: undefined, label: common('all') }, ...quarters]}
          value={quarter}
          onChange={(chosen) => setFilters({ ...filters, quarter: chosen })}
        />
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Pill
            label={t('belowMarket')}
            icon={belowMarket ? 'pricetag' : 'pricetag-outline'}
            selected={belowMarket}
            onPress={() => setFilters({ ...filters, belowMarket: !belowMarket })}
          />
          <Text variant="label" color="secondary" className="ml-auto">
            {count ? t('total', { count, total: format.count(count) }) : null}
          </Text>
        </View>
      </View>
      <PagedList
        key={JSON.stringify(filters)}
        query={offerings}
        renderItem={(offering) => <OfferingRow offering={offering} />}
        empty={{ icon: 'ticket-outline', ...empty }}
      />
    </Page>
  );
}
