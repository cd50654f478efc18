import { memo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect, Text as SvgText, type TextProps } from 'react-native-svg';
import { shallow } from 'zustand/shallow';
import { Icon, Text } from '@/components/ui';
import { useMapColors, type MapColors } from '@/theme/mapColors';
import { fontFamilies, type FontWeight } from '@/theme/typography';
import { useColors } from '@/theme/useColors';
import { BADGE, BLEED, boxOf, BUBBLE, LABEL_SIZES, NOTE, PIN, tagWidth, type Box } from './markerBoxes';
import type { LookOf, MarkerLook } from './types';

interface ShapeProps<Shape extends MarkerLook['shape']> {
  look: LookOf<Shape>;
  box: Box;
  selected: boolean;
}

type LineProps = PropsWithChildren<TextProps & { weight?: FontWeight }>;

const Line = ({ weight = 'strong', ...props }: LineProps) => (
  <SvgText textAnchor="middle" fontFamily={fontFamilies[weight]} {...props} />
);

/** Text that lies straight on the map. */
function HaloLine(props: LineProps) {
  const { land } = useMapColors();
  return (
    <>
      <Line {...props} fill={land} stroke={land} strokeWidth={3} strokeLinejoin="round" />
      <Line {...props} />
    </>
  );
}

/** A rounded tag whose pointer ends at (0, `tip`). */
function tagPath(width: number, tip: number): string {
  const [radius, { pointer, tagHeight }] = [10, PIN];
  const corner = (right: number, down: number) =>
    `a${radius} ${radius} 0 0 1 ${right * radius} ${down * radius}`;
  const side = tagHeight - 2 * radius;
  return (
    `M0 ${tip}l${-pointer} ${-pointer}H${radius - width / 2}${corner(-1, -1)}v${-side}${corner(1, -1)}` +
    `H${width / 2 - radius}${corner(1, 1)}v${side}${corner(-1, 1)}H${pointer}z`
  );
}

const inside = ({ left, top, width, height }: Box) => ({
  x: left + BLEED,
  y: top + BLEED,
  width: width - 2 * BLEED,
  height: height - 2 * BLEED,
});

const OLD_DASHES = '3 2';

function Pin({ look, selected }: ShapeProps<'pin'>) {
  const [colors, map] = [useColors(), useMapColors()];
  const width = tagWidth(look);
  const [ground, valueInk, captionInk] = selected
    ? [colors.action, colors.onAction, colors.onAction]
    : [look.faded ? colors.muted : colors.raised, colors[look.ink], colors.secondary];
  return (
    <>
      {!look.faded && <Path d={tagPath(width + 1, BLEED)} fill={map.shadow} />}
      <Path
        d={tagPath(width, 0)}
        fill={ground}
        stroke={selected ? ground : look.faded ? colors.faint : map.tagEdge}
        strokeDasharray={look.faded ? OLD_DASHES : undefined}
      />
      <Line y={-26} fontSize={PIN.value} weight={look.faded ? 'regular' : 'heavy'} fill={valueInk}>
        {look.value}
      </Line>
      <Line y={-12.5} fontSize={PIN.caption} weight="regular" fill={captionInk}>
        {look.caption}
      </Line>
      <HaloLine y={12} fontSize={PIN.name} fill={look.faded ? colors.secondary : colors.body}>
        {look.name}
      </HaloLine>
    </>
  );
}

function Bubble({ look, box, selected }: ShapeProps<'bubble'>) {
  const [colors, map] = [useColors(), useMapColors()];
  const card = inside(box);
  return (
    <>
      <Rect {...card} y={card.y + BLEED} rx={14} fill={map.shadow} />
      <Rect
        {...card}
        rx={14}
        fill={selected ? colors.accentTint : colors.raised}
        stroke={look.faded ? colors.faint : colors.accent}
        strokeWidth={1.25}
        strokeDasharray={look.faded ? OLD_DASHES : undefined}
      />
      <Line y={card.y + 15.5} fontSize={BUBBLE.name} fill={colors.secondary}>
        {look.name}
      </Line>
      <Line
        y={card.y + 31.5}
        fontSize={BUBBLE.value}
        weight={look.faded ? 'regular' : 'heavy'}
        fill={colors[look.ink]}
      >
        {look.value}
      </Line>
      <Line y={card.y + 45} fontSize={BUBBLE.note} fill={colors[look.noteInk]}>
        {look.note}
      </Line>
    </>
  );
}

function Note({ look, box }: ShapeProps<'note'>) {
  const [colors, map] = [useColors(), useMapColors()];
  return (
    <>
      <Rect {...inside(box)} rx={NOTE.height / 2} fill={colors.muted} stroke={map.tagEdge} />
      <Line y={4} fontSize={NOTE.text} fill={colors.secondary}>
        {look.text}
      </Line>
    </>
  );
}

const LABEL_INKS: Partial<Record<LookOf<'label'>['kind'], keyof MapColors>> = {
  station: 'stationName',
  landmark: 'landmarkName',
  road: 'roadName',
};

function Label({ look: { text, kind, angle } }: ShapeProps<'label'>) {
  const map = useMapColors();
  const ink = map[LABEL_INKS[kind] ?? 'regionName'];
  const isStation = kind === 'station';
  return (
    <>
      {isStation && <Circle r={3.5} fill={map.land} stroke={ink} strokeWidth={2.25} />}
      <HaloLine
        y={isStation ? 17 : 4}
        fontSize={LABEL_SIZES[kind]}
        weight={kind === 'road' || kind === 'landmark' ? 'regular' : 'strong'}
        fill={ink}
        transform={angle ? `rotate(${angle})` : undefined}
      >
        {text}
      </HaloLine>
    </>
  );
}

function Badge({ look, selected, scale }: Omit<ShapeProps<'badge'>, 'box'> & { scale: number }) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      className="flex-1 flex-row items-center justify-center gap-0.5 rounded-full border-[1.5px]"
      style={{ backgroundColor: selected ? colors.body : look.color, borderColor: colors.surface }}
    >
      <Icon name={look.icon} size={12 * scale} color="surface" />
      {look.count !== undefined && (
        <Text
          variant="caption"
          weight="heavy"
          color="surface"
          allowFontScaling={false}
          style={{ fontSize: BADGE.count * scale }}
        >
          {look.count}
        </Text>
      )}
    </View>
  );
}

interface MarkerShapeProps {
  look: MarkerLook;
  selected: boolean;
  scale: number;
}

function Shape({ look, selected, scale }: MarkerShapeProps) {
  if (look.shape === 'badge') return <Badge look={look} selected={selected} scale={scale} />;
  const box = boxOf(look);
  const state = { box, selected };
  return (
    <Svg
      aria-hidden
      width={box.width * scale}
      height={box.height * scale}
      viewBox={`${box.left} ${box.top} ${box.width} ${box.height}`}
    >
      {look.shape === 'pin' && <Pin look={look} {...state} />}
      {look.shape === 'bubble' && <Bubble look={look} {...state} />}
      {look.shape === 'note' && <Note look={look} {...state} />}
      {look.shape === 'label' && <Label look={look} {...state} />}
    </Svg>
  );
}

export const MarkerShape = memo(
  Shape,
  (before, after) =>
    before.selected === after.selected && before.scale === after.scale && shallow(before.look, after.look),
);
