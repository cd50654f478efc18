import type { Auction } from '@apt/contract/api/auctions';
import { isPricedByArea, sizeOf } from '@apt/contract/sizes';
import { useLocalSearchParams } from 'expo-router';
import { AmountBars } from '@/components/amounts/AmountBars';
import { openProperty } from '@/components/property/openProperty';
import { joinFacts } from '@/components/property/wording';
import { Page, QueryView, WideButton } from '@/components/ui';
import { useAuctionText } from '@/i18n/auctions';
import { useFormat } from '@/i18n/format';
import { useAuction } from '@/lib/api/auctions';
import { BidPanel } from './BidPanel';
import { CaseHeading } from './CaseHeading';
import { RightsAnalysis } from './RightsAnalysis';

function Prices({ auction }: { auction: Auction }) {
  const t = useAuctionText();
  const format = useFormat();
  const { propertyId, type, areaM2, minBid, appraisal, winningBid, marketPrice, marketMonth } = auction;
  const view = areaM2 && marketPrice && !isPricedByArea(type) ? { size: sizeOf(areaM2) } : null;
  return (
    <>
      <AmountBars
        bars={[
          ...(winningBid === null ? [] : [{ label: t('winningBid'), amount: winningBid, main: true }]),
          { label: t('minBid'), amount: minBid, main: winningBid === null },
          { label: t('appraisal'), amount: appraisal },
          {
            label: joinFacts(t('marketPrice'), marketMonth && format.month(marketMonth)),
            amount: marketPrice,
          },
        ]}
      />
      {propertyId ? (
        <WideButton look="quiet" label={t('openProperty')} onPress={() => openProperty(propertyId, view)} />
      ) : null}
    </>
  );
}

export function CaseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Page title={useAuctionText()('case')}>
      <QueryView query={useAuction(id)}>
        {(auction) => (
          <>
            <CaseHeading auction={auction} large />
            <BidPanel auction={auction} />
            <Prices auction={auction} />
            <RightsAnalysis rights={auction.rights} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
