import type { Auction } from '@apt/contract/api/auctions';
import { View } from 'react-native';
import { floorText, joinFacts } from '@/components/property/wording';
import { Tag, Text } from '@/components/ui';
import { useAuctionText } from '@/i18n/auctions';
import { useCommonText } from '@/i18n/common';
import { useFormat } from '@/i18n/format';

const STATUS_TONES = { scheduled: 'accent', failed: 'blue', sold: 'green', withdrawn: 'neutral' } as const;
const PAGE_HEADING = { variant: 'price', role: 'heading', 'aria-level': 2 } as const;

export function CaseHeading({ auction, large }: { auction: Auction; large?: boolean }) {
  const t = useAuctionText();
  const common = useCommonText();
  const format = useFormat();
  const { status, saleDate, round, name, address, type, areaM2, floor } = auction;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Tag label={t(status)} tone={STATUS_TONES[status]} />
        <Text variant="caption" color="secondary" className="shrink">
          {joinFacts(format.date(saleDate), t('round', { round }), auction.caseNo)}
        </Text>
      </View>
      <View>
        <Text {...(large ? PAGE_HEADING : { weight: 'strong' })}>{name}</Text>
        <Text variant="label" color="secondary">
          {address}
        </Text>
        <Text variant="label" color="secondary">
          {joinFacts(
            common(type),
            areaM2 !== null && format.area(areaM2),
            floorText(floor),
            large && `${auction.court} ${t('itemNo', { itemNo: auction.itemNo })}`,
          )}
        </Text>
      </View>
    </View>
  );
}
