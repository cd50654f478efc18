import { useState } from 'react';
import { View } from 'react-native';
import { Notice, WideButton } from '@/components/ui';
import { useChartText } from '@/i18n/charts';
import { saveCsv } from '@/lib/saveCsv';

const toFileName = (name: string): string => `${name.replace(/[^\w가-힣]+/g, '-').slice(0, 60)}.csv`;

export function SaveCsvButton({ name, write, quiet }: { name: string; write(): string; quiet?: boolean }) {
  const t = useChartText();
  const [failed, setFailed] = useState(false);
  function save() {
    setFailed(false);
    saveCsv(toFileName(name), write()).catch(() => setFailed(true));
  }
  return (
    <View className="gap-2">
      {failed && <Notice tone="red" message={t('saveFailed')} />}
      <WideButton
        look={quiet ? 'quiet' : 'main'}
        icon="download-outline"
        label={t('saveCsv')}
        onPress={save}
      />
    </View>
  );
}
