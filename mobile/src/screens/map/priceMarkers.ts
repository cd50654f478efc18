import type { MapBubble, MapFigure, MapLevel, MapPin, MapPrices, PinMetric } from '@apt/contract/api/map';
import { roundToTenth } from '@apt/contract/ratios';
import { DEAL_KINDS } from '@apt/contract/vocabulary';
import { shortPropertyName, shortRegionName } from '@/components/map/names';
import type { MapMarker, MapPosition } from '@/components/map/types';
import { openProperty } from '@/components/property/openProperty';
import { joinFacts } from '@/components/property/wording';
import { useCommonText } from '@/i18n/common';
import { DASH, type Format } from '@/i18n/format';
import { useMapText } from '@/i18n/map';
import { usePropertyText } from '@/i18n/property';
import type { ColorRole, Colors } from '@/theme/colors';

export type UnplacedDong = MapPrices['unplaced'][number];

interface MarkerContext {
  format: Format;
  colors: Colors;
  moveTo(position: MapPosition): void;
  listUnplaced(dong: UnplacedDong): void;
}

/** A tap on a bubble goes to where the next level reads well. */
const ZOOM_INTO: Partial<Record<MapLevel, number>> = { province: 11, district: 13, dong: 15.3 };

export const isMoney = (metric: PinMetric): boolean => metric === 'price' || metric === 'pricePerArea';

function changeInk(percent: number | null): ColorRole {
  const rounded = roundToTenth(percent ?? 0);
  return rounded === 0 ? 'secondary' : rounded > 0 ? 'redText' : 'blueText';
}

function describe(
  figure: MapFigure | null,
  metric: PinMetric,
  format: Format,
  style: 'pin' | 'short' | 'exact',
): string {
  if (!figure || figure.value === null) return DASH;
  const { value, monthlyRent, perArea } = figure;
  if (metric === 'leaseRatio') return format.percent(value);
  if (!isMoney(metric)) return format.change(value);
  if (monthlyRent) return format.rent(value, monthlyRent, style);
  return format.money(value, style) + (perArea ? (format.language === 'ko' ? '/㎡' : '/m²') : '');
}

function inkOf(figure: MapFigure | null, metric: PinMetric): ColorRole {
  if (!figure || figure.old || figure.value === null) return 'secondary';
  if (metric === 'yearChange' || metric === 'fromPeak') return changeInk(figure.value);
  return isMoney(metric) && figure.kind !== 'sale' ? 'blueText' : 'body';
}

/** Hundreds of pins share a few words, and looking each up anew would take most of the time. */
function remembered<Key extends string>(translate: (key: Key) => string): (key: Key) => string {
  const words: Partial<Record<Key, string>> = {};
  return (key) => (words[key] ??= translate(key));
}

const spoken = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(', ');

export function priceMarkers(
  { level, metric, pins, bubbles, unplaced }: MapPrices,
  { format, colors, moveTo, listUnplaced }: MarkerContext,
): MapMarker[] {
  const [t, common] = [remembered(useMapText.now), remembered(useCommonText.now)];
  const marks = remembered(usePropertyText.now);
  // A deposit among sale prices would be read as one of them.
  const shownKind = DEAL_KINDS.find((kind) => pins.some(({ deal }) => deal?.kind === kind));
  const dotColor = (figure: MapFigure | null) =>
    !figure || figure.old ? colors.faint : figure.kind === 'sale' ? colors.accent : colors.blue;
  /** An apartment sale goes without saying. */
  const unusual = ({ type, kind }: MapFigure) =>
    [type !== 'apartment' && common(type), kind !== 'sale' && isMoney(metric) && common(kind)]
      .filter(Boolean)
      .join(' ');

  function pinMarker({ id, name, lat, lng, deal }: MapPin): MapMarker {
    const size = deal?.size ? format.area(deal.size) : null;
    const mark = deal?.offMarket && isMoney(metric) && marks(deal.kind === 'sale' ? 'direct' : 'renewal');
    const caption = deal
      ? joinFacts(unusual(deal), size, mark, deal.old && deal.dealDate.slice(0, 4))
      : t('noDeal');
    return {
      key: `property ${id}`,
      lat,
      lng,
      label: deal
        ? spoken(
            name,
            describe(deal, metric, format, 'exact'),
            unusual(deal),
            size,
            mark,
            format.month(deal.dealDate),
            deal.old && t('oldDeal'),
          )
        : spoken(name, caption),
      look: {
        shape: 'pin',
        name: shortPropertyName(name),
        value: describe(deal, metric, format, 'pin'),
        caption,
        ink: inkOf(deal, metric),
        faded: deal?.old ?? true,
      },
      color: dotColor(deal),
      minor: deal?.kind !== shownKind || deal?.value === null,
      onPress: () => openProperty(id, deal),
    };
  }

  function bubbleMarker({ code, lat, lng, focus, typical, yearChangePct, ...region }: MapBubble): MapMarker {
    const name = format.region(region);
    const value = describe(typical, metric, format, 'short');
    const change = isMoney(metric) && yearChangePct !== null ? format.change(yearChangePct) : '';
    const subject = typical && unusual(typical);
    return {
      key: `region ${code}`,
      lat,
      lng,
      label: spoken(name, value, subject, change, t('zoomIn')),
      look: {
        shape: 'bubble',
        name: joinFacts(shortRegionName(name), subject),
        value,
        ink: inkOf(typical, metric),
        note: change,
        noteInk: changeInk(yearChangePct),
        faded: typical?.old ?? true,
      },
      color: dotColor(typical),
      isArea: true,
      onPress: () => moveTo({ ...focus, zoom: ZOOM_INTO[level]! }),
    };
  }

  function unplacedMarker(dong: UnplacedDong): MapMarker {
    const values = { dong: format.region(dong), total: format.count(dong.count) };
    return {
      key: `unplaced ${dong.code}`,
      lat: dong.lat,
      lng: dong.lng,
      label: useMapText.now('unplacedTitle', values),
      look: { shape: 'note', text: useMapText.now('unplaced', values) },
      color: colors.faint,
      isArea: true,
      onPress: () => listUnplaced(dong),
    };
  }

  return [...bubbles.map(bubbleMarker), ...pins.map(pinMarker), ...unplaced.map(unplacedMarker)];
}
