import type { LotteryOfferingDetail } from '@apt/contract/api/lottery';
import { useLocalSearchParams } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { View } from 'react-native';
import { AmountBars } from '@/components/amounts/AmountBars';
import { joinFacts } from '@/components/property/wording';
import { FactRow, Notice, Page, Panel, QueryView, Section, Text, WideButton } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useLotteryText } from '@/i18n/lottery';
import { useOffering } from '@/lib/api/lottery';
import { Comparables } from './Comparables';
import { StatusLine } from './tags';
import { UnitTypes } from './UnitTypes';
import { gapText, periodText, unitsText } from './wording';

interface Props {
  offering: LotteryOfferingDetail;
}

function PriceGap({ offering }: Props) {
  const t = useLotteryText();
  const format = useFormat();
  const { forSale, size, noticeDate, supplyPrice, marketEstimate, gapPct, belowMarket } = offering;
  if (supplyPrice === null) return <Notice message={t(forSale ? 'noPriceWhy' : 'rentalWhy')} />;
  return (
    <Panel className="gap-3">
      {gapPct === null ? (
        <Notice message={t('noEstimateWhy')} />
      ) : (
        <Text variant="price" color={belowMarket ? 'greenText' : 'body'}>
          {gapText(gapPct, format)}
        </Text>
      )}
      <AmountBars
        bars={[
          { label: t('supplyPrice'), amount: supplyPrice, main: true },
          { label: t('marketEstimate'), amount: marketEstimate },
        ]}
      />
      <Text variant="caption" color="secondary">
        {t('gapBasis', { area: format.area(size), date: format.date(noticeDate) })}
      </Text>
    </Panel>
  );
}

function Schedule({ offering }: Props) {
  const t = useLotteryText();
  const format = useFormat();
  const { url } = offering;
  return (
    <Section title={t('schedule')}>
      <View>
        <FactRow label={t('noticeDate')} value={format.date(offering.noticeDate)} />
        <FactRow label={t('applyPeriod')} value={periodText(offering, format)} />
        <FactRow label={t('resultDate')} value={format.date(offering.resultDate)} />
        <FactRow label={t('moveInMonth')} value={format.month(offering.moveInMonth)} />
      </View>
      {url ? (
        <WideButton
          look="tinted"
          icon="open-outline"
          label={t('openNotice')}
          onPress={() => void openBrowserAsync(url)}
        />
      ) : null}
    </Section>
  );
}

export function OfferingScreen() {
  const t = useLotteryText();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Page title={t('offering')}>
      <QueryView query={useOffering(id)}>
        {(offering) => (
          <>
            <View className="gap-1.5">
              <StatusLine offering={offering} />
              <Text variant="price" role="heading" aria-level={2}>
                {offering.name}
              </Text>
              <Text variant="label" color="secondary">
                {joinFacts(offering.address, unitsText(offering.totalUnits, format))}
              </Text>
            </View>
            <PriceGap offering={offering} />
            <Schedule offering={offering} />
            {offering.supplyPrice !== null && <UnitTypes unitTypes={offering.unitTypes} />}
            {offering.evidence && <Comparables evidence={offering.evidence} />}
          </>
        )}
      </QueryView>
    </Page>
  );
}
