import { DEVELOPMENT_KINDS, type DevelopmentKind } from '@apt/contract/api/development';
import { useState } from 'react';
import { PagedList, PillChoice } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useDevelopmentText } from '@/i18n/development';
import { useZones } from '@/lib/api/development';
import { ZoneRow } from './ZoneRow';

/** Fills a `Page` with `scroll={false}`. */
export function DevelopmentList() {
  const t = useDevelopmentText();
  const common = useCommonText();
  const [kind, setKind] = useState<DevelopmentKind>();
  const options = [
    { value: undefined, label: common('all') },
    ...DEVELOPMENT_KINDS.map((value) => ({ value, label: t(value) })),
  ];
  return (
    <PagedList
      query={useZones({ kind })}
      header={
        <PillChoice<DevelopmentKind | undefined>
          label={t('kind')}
          options={options}
          value={kind}
          onChange={setKind}
        />
      }
      renderItem={(zone) => <ZoneRow zone={zone} />}
      empty={{ icon: 'construct-outline', message: t(kind ? 'noMatch' : 'notConnected') }}
    />
  );
}
