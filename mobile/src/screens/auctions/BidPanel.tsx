import type { Auction } from '@apt/contract/api/auctions';
import { View } from 'react-native';
import { Notice, Panel, Tag, Text } from '@/components/ui';
import { useAuctionText } from '@/i18n/auctions';
import { useFormat } from '@/i18n/format';

export function BidPanel({ auction }: { auction: Auction }) {
  const t = useAuctionText();
  const format = useFormat();
  const { bidBasis, suggestedBid, suggestedLow, suggestedHigh, marketPrice, assumedDeposit } = auction;
  if (!bidBasis) return <Notice message={t('withdrawnWhy')} />;

  const { ratio, pastResults, limit, rangeLimited } = bidBasis;
  const hasUnpricedRights = auction.rights.some((right) => !right.extinguished && !right.assumedDeposit);
  const method = [
    t(marketPrice === null ? 'fromAppraisal' : 'fromBoth', { ratio: format.percent(ratio * 100) }),
    pastResults > 0 ? t('fromResults', { count: pastResults }) : t('fromPrior'),
    ...(rangeLimited ? [t('rangeLimit')] : []),
  ];
  return (
    <Panel className="gap-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" weight="strong" color="accentText">
            {t('suggestedBid')}
          </Text>
          <Tag label={t('estimate')} />
        </View>
        <Text variant="title" testID="suggested-bid">
          {format.money(suggestedBid)}
        </Text>
        {suggestedLow !== suggestedHigh && (
          <Text variant="label" color="secondary">
            {t('range', { low: format.money(suggestedLow), high: format.money(suggestedHigh) })}
          </Text>
        )}
      </View>
      {assumedDeposit > 0 && (
        <Notice tone="accent" message={t('lessDeposit', { amount: format.money(assumedDeposit) })} />
      )}
      {limit && <Notice tone="accent" message={t(`${limit}Limit`)} />}
      {hasUnpricedRights && <Notice tone="accent" message={t('unpricedRights')} />}
      <Text variant="caption" color="secondary">
        {method.join(' ')}
      </Text>
    </Panel>
  );
}
