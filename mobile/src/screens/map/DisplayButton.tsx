import { MAP_LAYERS, PIN_METRICS } from '@apt/contract/api/map';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { PillChoice, RoundButton, Section, Sheet, SwitchRow, Text, WideButton } from '@/components/ui';
import { useMapText } from '@/i18n/map';
import { showLayer, useMapSettings } from '@/store/map';
import { LayerIcon } from './LayerIcon';

/** Opens the choice of what pins say, and of the layers. */
export const DisplayButton = memo(function DisplayButton() {
  const t = useMapText();
  const metric = useMapSettings((settings) => settings.metric);
  const layers = useMapSettings((settings) => settings.layers);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const active = layers.length > 0 || metric !== 'price';

  return (
    <>
      <RoundButton
        raised
        active={active}
        icon={active ? 'layers' : 'layers-outline'}
        label={t('display')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t('display')}
        onClose={close}
        footer={<WideButton label={t('showMap')} onPress={close} />}
      >
        <Section title={t('metric')}>
          <PillChoice
            wrap
            label={t('metric')}
            options={PIN_METRICS.map((value) => ({ value, label: t(value) }))}
            value={metric}
            onChange={(chosen) => useMapSettings.setState({ metric: chosen })}
          />
          <Text variant="caption" color="secondary">
            {t('howToRead')}
          </Text>
        </Section>
        <Section title={t('layers')}>
          <View>
            {MAP_LAYERS.map((layer) => (
              <View key={layer} className="flex-row items-center gap-3">
                <LayerIcon layer={layer} side={28} />
                <View className="flex-1">
                  <SwitchRow
                    label={t(layer)}
                    value={layers.includes(layer)}
                    onChange={(shown) => showLayer(layer, shown)}
                  />
                </View>
              </View>
            ))}
          </View>
        </Section>
      </Sheet>
    </>
  );
});
