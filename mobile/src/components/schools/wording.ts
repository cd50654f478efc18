import type { SchoolDistrict } from '@apt/contract/api/schools';
import { useSchoolText } from '@/i18n/schools';

const t = useSchoolText.now;

export const rankText = ({ rank }: SchoolDistrict): string =>
  rank === null ? t('unranked') : t('rank', { rank });

export const measureText = ({ measure, level }: SchoolDistrict): string => measure ?? t(`${level}Measure`);
