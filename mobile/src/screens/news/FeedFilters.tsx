import { NEWS_TOPICS } from '@apt/contract/api/news';
import { useState } from 'react';
import { View } from 'react-native';
import { RegionPicker } from '@/components/regions/RegionPicker';
import { Pill, PillRow, RoundButton } from '@/components/ui';
import { useNewsText } from '@/i18n/news';
import { MY_AREAS, type ChoicesProps, type NewsChoices } from './newsChoices';
import { SourcePicker } from './SourcePicker';

/** One row of chips. Region and source take a second only when asked for or in use. */
export function FeedFilters({ choices, onChange }: ChoicesProps) {
  const t = useNewsText();
  const [expanded, setExpanded] = useState(false);
  const change = (changed: Partial<NewsChoices>) => onChange({ ...choices, ...changed });
  const isMine = choices.area === MY_AREAS;
  const region = isMine ? undefined : choices.area;
  const inUse = Boolean(region ?? choices.source);
  // A link can set the region. The row then stays, so that clearing it does not pull away an open sheet.
  if (inUse && !expanded) setExpanded(true);

  function toggleSecondRow() {
    setExpanded(!expanded);
    if (inUse) change({ source: undefined, area: isMine ? MY_AREAS : undefined });
  }

  return (
    <View className="px-5 pb-1">
      <View className="flex-row items-center gap-6">
        <View className="flex-1">
          <PillRow>
            <Pill
              icon={isMine ? 'star' : 'star-outline'}
              label={t('myAreas')}
              selected={isMine}
              onPress={() => change({ area: isMine ? undefined : MY_AREAS })}
            />
            {NEWS_TOPICS.map((topic) => (
              <Pill
                key={topic}
                label={t(topic)}
                selected={topic === choices.topic}
                onPress={() => change({ topic: topic === choices.topic ? undefined : topic })}
              />
            ))}
          </PillRow>
        </View>
        <RoundButton
          icon={expanded ? 'close' : 'options-outline'}
          label={t(inUse ? 'clearRegionAndSource' : 'regionAndSource')}
          aria-expanded={expanded}
          onPress={toggleSecondRow}
        />
      </View>
      {expanded && (
        <PillRow>
          <RegionPicker
            value={region}
            onChange={(area) => change({ area })}
            onClear={() => change({ area: undefined })}
          />
          <SourcePicker value={choices.source} onChange={(source) => change({ source })} />
        </PillRow>
      )}
    </View>
  );
}
