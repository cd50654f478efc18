import type { PropertyDetail } from '@apt/contract/api/properties';
import { DEAL_KINDS, type DealKind } from '@apt/contract/vocabulary';
import { View } from 'react-native';
import { SizePicker } from '@/components/property/SizePicker';
import { Toggle } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useFormat } from '@/i18n/format';
import { usePropertyText } from '@/i18n/property';
import { useFontScale } from '@/theme/useFontScale';
import { changeView } from './usePropertyView';

const NARROWEST_TOGGLE = { ko: 150, en: 200 };

interface ViewControlsProps {
  property: PropertyDetail;
  size: number;
  /** Left out where there is no kind to choose. */
  kind?: DealKind;
}

export function ViewControls({ property, size, kind }: ViewControlsProps) {
  const t = usePropertyText();
  const common = useCommonText();
  const flexBasis = NARROWEST_TOGGLE[useFormat().language] * useFontScale();
  return (
    <View className="flex-row flex-wrap items-center gap-2 py-2.5">
      <View className="max-w-full grow">
        <SizePicker
          label={t('size')}
          property={property}
          value={size}
          kind={kind}
          onChange={(chosen) => changeView({ size: chosen })}
        />
      </View>
      <View className="shrink grow-[4]" style={kind && { flexBasis }}>
        {kind && (
          <Toggle
            label={common('dealKind')}
            options={DEAL_KINDS.map((value) => ({ value, label: common(value) }))}
            value={kind}
            onChange={(chosen) => changeView({ kind: chosen })}
          />
        )}
      </View>
    </View>
  );
}
