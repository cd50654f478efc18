import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { RegionPicker } from '@/components/regions/RegionPicker';
import { RegionSheet } from '@/components/regions/RegionSheet';
import { Pill } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useStatisticsText } from '@/i18n/statistics';
import { useRegion } from '@/lib/api/regions';
import { REGION_LOOKS } from './metrics';
import { choose } from './useStatisticsChoice';

function ComparedPill({ code, onRemove }: { code: string; onRemove(): void }) {
  const t = useStatisticsText();
  const name = useFormat().region(useRegion(code).data ?? { name: code });
  return <Pill icon="close" label={name} aria-label={t('remove', { name })} onPress={onRemove} />;
}

export function RegionBar({
  code,
  compared,
  children,
}: PropsWithChildren<{ code?: string; compared: string[] }>) {
  const t = useStatisticsText();
  const [adding, setAdding] = useState(false);
  const compare = (codes: string[]) => choose({ compare: codes.join() });
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <RegionPicker value={code} onChange={(region) => choose({ region })} />
      {compared.map((other) => (
        <ComparedPill
          key={other}
          code={other}
          onRemove={() => compare(compared.filter((kept) => kept !== other))}
        />
      ))}
      {code && compared.length + 1 < REGION_LOOKS.length && (
        <Pill icon="add" label={t('compare')} onPress={() => setAdding(true)} />
      )}
      {children}
      <RegionSheet
        value={code}
        open={adding}
        onClose={() => setAdding(false)}
        onChange={(added) => compare([...compared, added])}
      />
    </View>
  );
}
