import { AUCTION_STATUSES, type AuctionStatus } from '@apt/contract/api/auctions';
import { useState } from 'react';
import { View } from 'react-native';
import { Page, PagedList, PillChoice } from '@/components/ui';
import { useAuctionText } from '@/i18n/auctions';
import { useCommonText } from '@/i18n/common';
import { useNavigationText } from '@/i18n/navigation';
import { useAuctions } from '@/lib/api/auctions';
import { AuctionRow } from './AuctionRow';

export function AuctionsScreen() {
  const t = useAuctionText();
  const common = useCommonText();
  const [status, setStatus] = useState<AuctionStatus>();
  const auctions = useAuctions({ status });
  const statuses = AUCTION_STATUSES.map((value) => ({ value, label: t(value) }));
  const empty = status
    ? { message: t('noMatch'), action: { label: t('showAll'), onPress: () => setStatus(undefined) } }
    : { message: t('notConnected'), action: { label: common('retry'), onPress: auctions.refetch } };

  return (
    <Page title={useNavigationText()('auctions')} scroll={false}>
      <View className="px-5">
        <PillChoice<AuctionStatus | undefined>
          label={t('status')}
          options={[{ value: undefined, label: common('all') }, ...statuses]}
          value={status}
          onChange={setStatus}
        />
      </View>
      <PagedList
        key={status}
        query={auctions}
        renderItem={(auction) => <AuctionRow auction={auction} />}
        empty={{ icon: 'hammer-outline', ...empty }}
      />
    </Page>
  );
}
