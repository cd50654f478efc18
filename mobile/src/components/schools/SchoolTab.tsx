import { DISTRICT_LEVELS, type AssignedDistrict } from '@apt/contract/api/schools';
import { useState } from 'react';
import { View } from 'react-native';
import { FactRow, Notice, Pill, QueryView, Section, StateMessage } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useFormat } from '@/i18n/format';
import { useSchoolText } from '@/i18n/schools';
import { usePropertySchools } from '@/lib/api/schools';
import { DistrictFigures } from './DistrictFigures';
import { openDistrict } from './openDistrict';

const SCHOOLS_AT_FIRST = 3;

function District({ district }: { district: AssignedDistrict }) {
  const t = useSchoolText();
  const common = useCommonText();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const { id, name, level, schools, nearestSchool } = district;
  const isNearest = (school: { name: string }) => school.name === nearestSchool?.name;
  const shown = schools.filter((school, at) => showsAll || at < SCHOOLS_AT_FIRST || isNearest(school));
  const nearestNote = t('nearest', { distance: format.count(nearestSchool?.distanceM) });
  return (
    <Section title={name} hint={t(`${level}District`)}>
      <DistrictFigures district={district} />
      <View>
        {shown.map((school) => (
          <FactRow
            key={school.id}
            label={school.name}
            value={format.percent(school.metricScore)}
            note={isNearest(school) ? nearestNote : undefined}
          />
        ))}
        <View className="flex-row flex-wrap gap-x-2">
          {shown.length < schools.length && (
            <Pill label={common('showMore')} onPress={() => setShowsAll(true)} />
          )}
          <Pill icon="business-outline" label={t('apartments')} onPress={() => openDistrict(id)} />
        </View>
      </View>
    </Section>
  );
}

export function SchoolTab({ propertyId }: { propertyId: string }) {
  const t = useSchoolText();
  return (
    <QueryView query={usePropertySchools(propertyId)}>
      {(assigned) => {
        const districts = DISTRICT_LEVELS.flatMap((level) => assigned[level] ?? []);
        if (districts.length === 0)
          return (
            <StateMessage
              icon="school-outline"
              message={t(assigned.located ? 'noneInRegion' : 'notLocated')}
            />
          );
        return (
          <View className="gap-5">
            {districts.some(({ basis }) => basis === 'nearestSchool') && (
              <Notice message={t('byNearestSchool')} />
            )}
            {districts.map((district) => (
              <District key={district.id} district={district} />
            ))}
          </View>
        );
      }}
    </QueryView>
  );
}
