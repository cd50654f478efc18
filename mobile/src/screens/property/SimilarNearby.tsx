import { Fragment } from 'react';
import { View } from 'react-native';
import { openCompare } from '@/components/property/comparison';
import { PropertyRow } from '@/components/property/PropertyRow';
import { Hairline, RoundButton, Section } from '@/components/ui';
import { useDetailText } from '@/i18n/detail';
import { useSimilarProperties } from '@/lib/api/properties';

const distanceText = (metres: number): string =>
  metres < 995 ? `${Math.round(metres / 10) * 10} m` : `${(metres / 1000).toFixed(1)} km`;

export function SimilarNearby({ propertyId, size }: { propertyId: string; size: number }) {
  const t = useDetailText();
  const neighbours = useSimilarProperties(propertyId, size).data?.items;
  if (!neighbours?.length) return null;
  return (
    <Section title={t('similar')} hint={t('similarHint')}>
      <View>
        {neighbours.map((neighbour) => {
          const { id, name, headline, distanceM } = neighbour;
          const pair = { a: propertyId, aSize: String(size), b: id, bSize: headline?.size.toString() };
          return (
            <Fragment key={id}>
              <Hairline />
              <PropertyRow
                property={neighbour}
                note={distanceM ? distanceText(distanceM) : undefined}
                aside={
                  <RoundButton
                    icon="git-compare-outline"
                    label={t('compareWith', { name })}
                    onPress={() => openCompare(pair)}
                  />
                }
              />
            </Fragment>
          );
        })}
      </View>
    </Section>
  );
}
