import { View } from 'react-native';
import { RegionPicker } from '@/components/regions/RegionPicker';
import { Pill, PillRow, QueryBox } from '@/components/ui';
import { useNewsText } from '@/i18n/news';
import { MyAreas } from './MyAreas';
import { MY_AREAS, type ChoicesProps, type NewsChoices } from './newsChoices';
import { SourcePicker } from './SourcePicker';

export function FeedFilters({ choices, onChange }: ChoicesProps) {
  const t = useNewsText();
  const change = (changed: Partial<NewsChoices>) => onChange({ ...choices, ...changed });
  const isMine = choices.area === MY_AREAS;
  return (
    <View className="gap-1 pt-1">
      <QueryBox label={t('search')} value={choices.typed} onChangeText={(typed) => change({ typed })} />
      <PillRow>
        <Pill
          icon={isMine ? 'star' : 'star-outline'}
          label={t('myAreas')}
          selected={isMine}
          onPress={() => change({ area: isMine ? undefined : MY_AREAS })}
        />
        <RegionPicker
          value={isMine ? undefined : choices.area}
          onChange={(area) => change({ area })}
          onClear={() => change({ area: undefined })}
        />
        <SourcePicker value={choices.source} onChange={(source) => change({ source })} />
      </PillRow>
      {isMine && <MyAreas />}
    </View>
  );
}
