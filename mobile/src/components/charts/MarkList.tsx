import { View } from 'react-native';
import { Icon, Tap, Text } from '@/components/ui';
import { useChartText } from '@/i18n/charts';
import type { ChartMark } from './types';

const MOST_LISTED = 3;
const ROW = 'min-h-11 flex-row items-center gap-2 py-1';

/** The latest marks of the selected bucket. */
export function MarkList({ marks }: { marks: ChartMark[] }) {
  const t = useChartText();
  if (marks.length === 0) return null;
  return (
    <View className="rounded-card bg-muted px-3.5 py-1">
      {marks
        .slice(-MOST_LISTED)
        .reverse()
        .map(({ label, onPress }, index) => {
          const content = (
            <>
              <Icon name="newspaper-outline" size={16} color="green" />
              <Text variant="label" className="flex-1">
                {label}
              </Text>
            </>
          );
          return onPress ? (
            <Tap key={index} role="link" label={label} onPress={onPress} className={ROW}>
              {content}
            </Tap>
          ) : (
            <View key={index} className={ROW}>
              {content}
            </View>
          );
        })}
      {marks.length > MOST_LISTED && (
        <Text variant="caption" color="secondary" className="pb-2">
          {t('moreMarks', { count: marks.length - MOST_LISTED })}
        </Text>
      )}
    </View>
  );
}
