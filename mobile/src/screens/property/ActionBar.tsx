import type { SizeDetail } from '@apt/contract/api/properties';
import { View } from 'react-native';
import { CallAgentButton } from '@/components/listings/CallAgentButton';
import { openCompare } from '@/components/property/comparison';
import { RoundButton, WideButton } from '@/components/ui';
import { WatchButton } from '@/components/watch/WatchButton';
import { useReportError } from '@/hooks/useReportError';
import { useDetailText } from '@/i18n/detail';

export function ActionBar({ propertyId, figures }: { propertyId: string; figures?: SizeDetail }) {
  const t = useDetailText();
  const reportError = useReportError();
  const compare = {
    icon: 'git-compare-outline',
    label: t('compare'),
    onPress: () => openCompare({ a: propertyId, aSize: figures?.size.toString() }),
  } as const;
  return (
    <View className="min-h-[52px] flex-row items-center gap-2">
      <WatchButton propertyId={propertyId} />
      <RoundButton icon="flag-outline" label={t('report')} onPress={() => reportError({ propertyId })} />
      {figures?.listingCount ? (
        <>
          <RoundButton {...compare} />
          <CallAgentButton propertyId={propertyId} size={figures.size} />
        </>
      ) : (
        <WideButton className="flex-1" {...compare} />
      )}
    </View>
  );
}
