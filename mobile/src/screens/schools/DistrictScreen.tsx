import type { PropertySort } from '@apt/contract/api/properties';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { PropertyRow } from '@/components/property/PropertyRow';
import { DistrictFigures } from '@/components/schools/DistrictFigures';
import { Page, PagedList, PillChoice, Section } from '@/components/ui';
import { useSchoolText } from '@/i18n/schools';
import { useSortText } from '@/i18n/sorts';
import { useDistrictApartments, useSchoolDistrict } from '@/lib/api/schools';

const PRICE_SORTS: PropertySort[] = ['highPrice', 'lowPrice', 'lowPricePerArea'];

export function DistrictScreen() {
  const t = useSchoolText();
  const sortText = useSortText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [sort, setSort] = useState<PropertySort>('highPrice');
  const district = useSchoolDistrict(id).data;
  const sorts = PRICE_SORTS.map((value) => ({ value, label: sortText(value) }));
  return (
    <Page title={district?.name ?? t('district')} scroll={false}>
      <PagedList
        query={useDistrictApartments(id, sort)}
        header={
          <View className="gap-5 pt-1">
            {district && <DistrictFigures district={district} />}
            <Section title={t('apartments')} hint={t('apartmentsHint')}>
              <PillChoice label={sortText('sort')} options={sorts} value={sort} onChange={setSort} />
            </Section>
          </View>
        }
        renderItem={(property) => <PropertyRow property={property} />}
        empty={{ icon: 'business-outline', message: t('noApartments') }}
      />
    </Page>
  );
}
