import type { Auction } from '@apt/contract/api/auctions';
import { router } from 'expo-router';
import { View } from 'react-native';
import { joinFacts } from '@/components/property/wording';
import { Tag, Tap, Text } from '@/components/ui';
import { useAuctionText } from '@/i18n/auctions';
import { useFormat } from '@/i18n/format';
import { useRightsText } from '@/i18n/rights';
import { CaseHeading } from './CaseHeading';

export function AuctionRow({ auction }: { auction: Auction }) {
  const t = useAuctionText();
  const rightsText = useRightsText();
  const format = useFormat();
  const { id, name, caseNo, status, saleDate, minBid, winningBid, rights } = auction;
  const labelled = (field: 'minBid' | 'appraisal' | 'winningBid') =>
    `${t(field)} ${format.money(auction[field])}`;
  const warning = rights.some(({ risk }) => risk === 'high') && rightsText('high');
  return (
    <Tap
      label={joinFacts(name, caseNo, t(status), format.date(saleDate), labelled('minBid'), warning)}
      onPress={() => router.push({ pathname: '/auctions/[id]', params: { id } })}
      className="gap-2 py-4"
    >
      <CaseHeading auction={auction} />
      <View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" color="secondary">
            {t('minBid')}
          </Text>
          <Text variant="price" className="mr-auto">
            {format.money(minBid)}
          </Text>
          {warning ? <Tag label={warning} tone="red" icon="warning-outline" /> : null}
        </View>
        <Text variant="label" color="secondary">
          {joinFacts(labelled('appraisal'), winningBid !== null && labelled('winningBid'))}
        </Text>
      </View>
    </Tap>
  );
}
