import type { SchoolDistrict } from '@apt/contract/api/schools';
import { Figure, FigureGrid } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useSchoolText } from '@/i18n/schools';
import { measureText, rankText } from './wording';

export function DistrictFigures({ district }: { district: SchoolDistrict }) {
  const t = useSchoolText();
  const format = useFormat();
  const { province, rankedCount, metricScore, year } = district;
  const among = t('rankedAmong', { province: province ?? '', count: rankedCount });
  return (
    <FigureGrid>
      <Figure label={t('rankLabel')} value={rankText(district)} note={year ? among : t('noResults')} />
      {year ? (
        <Figure
          label={measureText(district)}
          value={format.percent(metricScore)}
          note={t('year', { year })}
        />
      ) : null}
    </FigureGrid>
  );
}
