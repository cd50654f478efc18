import { groups } from 'd3-array';
import { memo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui';
import { useChartText } from '@/i18n/charts';
import { useFormat } from '@/i18n/format';
import { useColors } from '@/theme/useColors';
import { countsPart, isRead, type Bucket } from './buckets';
import { BAND_OPACITY, BAR_OPACITY, bridgeInk, dotInk, GAP_OPACITY, lineInk } from './inks';
import { bridgesIn, indicesIn, isBars, type ChartModel } from './model';
import { DOT_OUTLINES, hatchPath, OFF_SCALE_OUTLINE } from './paths';
import { holds, overlaps, spanOf, type Span } from './time';
import type { Series } from './types';
import { gapText, spanText } from './wording';

const BOX = 'M1 1h14v10H1z';
const MOST_DATED_GAPS = 3;

function Key({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View className="max-w-full shrink flex-row items-center gap-1">
      {children ? (
        <View aria-hidden>
          <Svg width={16} height={12}>
            {children}
          </Svg>
        </View>
      ) : null}
      <Text variant="caption" color="secondary" className="shrink">
        {label}
      </Text>
    </View>
  );
}

function swatchOf(series: Series, color: string) {
  switch (series.type) {
    case 'line':
      return (
        <Path
          d={series.stroke === 'dashed' ? 'M1.5 6h4M10.5 6h4' : 'M1.5 6h13'}
          {...lineInk(series, color)}
        />
      );
    case 'dots': {
      const shape = series.shape ?? 'dot';
      return <Path d={`M8 6${DOT_OUTLINES[shape]}`} {...dotInk(shape, color, 6)} strokeOpacity={0.7} />;
    }
    case 'band':
      return <Path d={BOX} fill={color} fillOpacity={2 * BAND_OPACITY} />;
    case 'bars':
      return (
        <Path
          d={series.below ? 'M3 1h4v6H3zM9 1h4v10H9z' : 'M3 5h4v6H3zM9 1h4v10H9z'}
          fill={color}
          fillOpacity={BAR_OPACITY.whole}
        />
      );
    case 'figure':
      return null;
  }
}

export const SeriesKey = memo(function SeriesKey({ series }: { series: Series }) {
  return <Key label={series.label}>{swatchOf(series, useColors()[series.color])}</Key>;
});

/** Explains whatever is in view and is not named in the readout. */
export const Legend = memo(function Legend({
  model,
  view,
  buckets,
  overflows,
}: {
  model: ChartModel;
  view: Span;
  buckets: Bucket[];
  overflows: boolean;
}) {
  const t = useChartText();
  const format = useFormat();
  const colors = useColors();
  const dots = model.tracks.filter((track) => {
    const [first, past] = indicesIn(track, view);
    return first < past && !isRead(track, model);
  });
  const bridged = model.tracks.find((track) => bridgesIn(track, view).length > 0);
  const partlyCounted = model.tracks.find(
    (track, column) =>
      isBars(track) &&
      buckets.some(
        (bucket) =>
          overlaps(bucket, view) && bucket.readings[column]?.value && countsPart(bucket, track, model),
      ),
  );
  const gaps = model.gaps.filter((gap) => overlaps(gap, view));
  const gapNames = groups(gaps, gapText).map(([name, spans]) =>
    spans.length > MOST_DATED_GAPS
      ? name
      : `${name} (${spans.map((span) => spanText(span, format)).join(', ')})`,
  );
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {[...new Map(dots.map(({ series }) => [series.label, series]))].map(([label, series]) => (
        <SeriesKey key={label} series={series} />
      ))}
      {bridged && (
        <Key label={t('bridge')}>
          <Path d="M1.5 6h14" {...bridgeInk(colors[bridged.series.color])} />
        </Key>
      )}
      {partlyCounted && (
        <Key label={t('partialBar')}>
          <Path
            d="M5 1h6v10H5z"
            fill={colors[partlyCounted.series.color]}
            fillOpacity={BAR_OPACITY.partial}
          />
        </Key>
      )}
      {overflows && (
        <Key label={t('offScale')}>
          <Path d={`M8 6${OFF_SCALE_OUTLINE}`} {...dotInk('cross', colors.secondary, 6)} />
        </Key>
      )}
      {model.marks.some(({ time }) => holds(view, time)) && (
        <Key label={t('marks')}>
          <Path d="M1 3.5h14" stroke={colors.faint} />
          <Path d={`M8 8${DOT_OUTLINES.dot}`} {...dotInk('dot', colors.green, 4)} />
        </Key>
      )}
      {model.provisionalStart < Math.min(view.end, model.present) && (
        <Key label={t('provisional')}>
          <Path d={hatchPath(1, 15, 12)} stroke={colors.faint} />
        </Key>
      )}
      {gapNames.map((name) => (
        <Key key={name} label={name}>
          <Path d={BOX} fill={colors.faint} fillOpacity={2 * GAP_OPACITY} />
        </Key>
      ))}
      {model.notes
        .filter(({ time }) => holds(view, time))
        .map(({ label, date }) => (
          <Key key={label} label={`${label} (${spanText(spanOf(date), format)})`}>
            <Path d="M8 0v12" stroke={colors.secondary} strokeDasharray={[2, 3]} />
          </Key>
        ))}
    </View>
  );
});
