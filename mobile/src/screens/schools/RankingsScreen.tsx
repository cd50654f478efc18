import { DISTRICT_LEVELS, type DistrictLevel, type SchoolDistrict } from '@apt/contract/api/schools';
import { useState } from 'react';
import { View } from 'react-native';
import { RegionPicker } from '@/components/regions/RegionPicker';
import { measureText } from '@/components/schools/wording';
import { Notice, Page, PagedList, Toggle } from '@/components/ui';
import { useNavigationText } from '@/i18n/navigation';
import { useSchoolText } from '@/i18n/schools';
import { itemsOf } from '@/lib/api/queries';
import { useSchoolDistricts } from '@/lib/api/schools';
import { DistrictRow } from './DistrictRow';

function RankingBasis({ districts }: { districts: SchoolDistrict[] }) {
  const t = useSchoolText();
  if (districts.length === 0) return null;
  const named = districts.flatMap((district) =>
    district.year ? `${measureText(district)} (${t('year', { year: district.year })})` : [],
  );
  const measures = [...new Set(named)].join(', ');
  return <Notice message={measures ? t('rankedBy', { measures }) : t('noneRanked')} />;
}

export function RankingsScreen() {
  const t = useSchoolText();
  const [level, setLevel] = useState<DistrictLevel>('middle');
  const [regionCode, setRegionCode] = useState<string>();
  const districts = useSchoolDistricts({ level, regionCode });
  const levels = DISTRICT_LEVELS.map((value) => ({ value, label: t(value) }));
  const clearRegion = () => setRegionCode(undefined);
  const empty = regionCode
    ? { message: t('noneInRegion'), action: { label: t('allRegions'), onPress: clearRegion } }
    : { message: t('notConnected') };

  return (
    <Page title={useNavigationText()('schools')} scroll={false}>
      <View className="gap-1 px-5 pb-1">
        <Toggle label={t('level')} options={levels} value={level} onChange={setLevel} />
        <View className="flex-row">
          <RegionPicker
            deepest="district"
            value={regionCode}
            onChange={setRegionCode}
            onClear={clearRegion}
          />
        </View>
      </View>
      <PagedList
        key={`${level} ${regionCode}`}
        query={districts}
        header={<RankingBasis districts={itemsOf(districts.data)} />}
        renderItem={(district) => <DistrictRow district={district} />}
        empty={{ icon: 'school-outline', ...empty }}
      />
    </Page>
  );
}
