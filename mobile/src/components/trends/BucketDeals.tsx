import type { FloorBand, Trend } from '@apt/contract/api/trends';
import { Fragment } from 'react';
import { View } from 'react-native';
import type { ChartSelection } from '@/components/charts';
import { DealRow } from '@/components/property/DealRow';
import { GhostRows, Hairline, Icon, QueryView, Tap, Text } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useTrendText } from '@/i18n/trends';
import { useTransactions } from '@/lib/api/properties';
import { itemsOf } from '@/lib/api/queries';
import { floorLimits } from './floors';

const PAGE_ROWS = 6;

interface BucketDealsProps {
  propertyId: string;
  trend: Trend;
  floor: FloorBand | undefined;
  bucket: ChartSelection;
}

/** The deals behind the bucket that was chosen on the chart. */
export function BucketDeals({ propertyId, trend: { kind, size, floors }, floor, bucket }: BucketDealsProps) {
  const t = useTrendText();
  const common = useCommonText();
  const { from, to, label } = bucket;
  const deals = useTransactions(propertyId, {
    kind,
    size,
    from,
    to,
    ...floorLimits(floors, floor),
    limit: PAGE_ROWS,
  });
  const title = t('bucketDeals', { period: label, kind: common(kind) });
  const listed = itemsOf(deals.data);
  return (
    <View role="region" aria-label={title} className="mb-2 rounded-card border border-hairline px-4">
      <View className="flex-row items-center">
        <Text variant="label" weight="strong" role="heading" aria-level={3} className="flex-1 py-3">
          {title}
        </Text>
        <Tap
          label={common('close')}
          onPress={bucket.clear}
          className="-mr-3 h-11 w-11 items-center justify-center"
        >
          <Icon name="close" size={18} color="secondary" />
        </Tap>
      </View>
      <QueryView query={deals} ghost={<GhostRows count={2} />}>
        {({ pages }) => (
          <>
            {listed.length === 0 && (
              <Text variant="label" color="secondary" className="pb-3">
                {t('noBucketDeals')}
              </Text>
            )}
            {listed.map((deal) => (
              <Fragment key={deal.id}>
                <Hairline />
                <DealRow deal={deal} byArea={size === 0} />
              </Fragment>
            ))}
            {deals.hasNextPage && (
              <Tap
                label={common('showMore')}
                disabled={deals.isFetching}
                onPress={() => void deals.fetchNextPage()}
                className="min-h-11 items-center justify-center border-t border-hairline"
              >
                <Text variant="label" weight="strong" color="accentText">
                  {common('showMore')} ({listed.length}/{pages[0]?.total})
                </Text>
              </Tap>
            )}
          </>
        )}
      </QueryView>
    </View>
  );
}
