import type { PropertyDetail } from '@apt/contract/api/properties';
import { isPricedByArea } from '@apt/contract/sizes';
import type { DealKind } from '@apt/contract/vocabulary';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { DealRow } from '@/components/property/DealRow';
import { Hairline, Pending, Section, WideButton } from '@/components/ui';
import { useReportError } from '@/hooks/useReportError';
import { useCommonText } from '@/i18n/common';
import { useDetailText } from '@/i18n/detail';
import { useFormat } from '@/i18n/format';
import { useTransactions } from '@/lib/api/properties';
import { itemsOf } from '@/lib/api/queries';
import { useIsDemo } from '@/lib/api/system';

const SHOWN_AT_FIRST = 6;
const PAGE_SIZE = 30;

export function DealList({
  property,
  size,
  kind,
}: {
  property: PropertyDetail;
  size?: number;
  kind: DealKind;
}) {
  const t = useDetailText();
  const common = useCommonText();
  const format = useFormat();
  const reportError = useReportError();
  const source = useIsDemo() ? 'demoDealCount' : 'dealCount';
  const [expanded, setExpanded] = useState(false);
  const query = useTransactions(property.id, { kind, size, limit: PAGE_SIZE });
  const total = query.data?.pages[0]?.total;
  const deals = itemsOf(query.data).slice(0, expanded ? undefined : SHOWN_AT_FIRST);
  if (total === 0) return null;
  if (total === undefined) return <Pending query={query} />;

  return (
    <Section title={t('deals')} hint={t(source, { total: format.count(total) })}>
      <View>
        {deals.map((deal) => (
          <Fragment key={deal.id}>
            <Hairline />
            <DealRow
              deal={deal}
              byArea={isPricedByArea(property.type)}
              onReport={() => reportError({ propertyId: property.id, deal })}
            />
          </Fragment>
        ))}
      </View>
      {deals.length < total && (
        <WideButton
          look="quiet"
          label={common('showMore')}
          busy={query.isFetchingNextPage}
          onPress={() => (expanded ? query.fetchNextPage() : setExpanded(true))}
        />
      )}
    </Section>
  );
}
