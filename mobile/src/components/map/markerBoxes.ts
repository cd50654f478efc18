import type { TileLabelKind } from '@apt/contract/tiles';
import type { LookOf, MarkerLook } from './types';

/** In points from a marker's place. */
export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const PIN = { value: 14, caption: 10.5, name: 11, tagHeight: 38, pointer: 6, nameHeight: 16 };
export const BUBBLE = { name: 11, value: 14, note: 10.5, height: 39, noteHeight: 12 };
export const BADGE = { side: 22, count: 11 };
export const NOTE = { text: 11, height: 24 };
export const LABEL_SIZES: Record<TileLabelKind, number> = {
  province: 12,
  district: 12,
  dong: 12,
  station: 11,
  landmark: 10,
  road: 10,
};
/** Room around a shape for its edge and shadow. */
export const BLEED = 2;

/** Pretendard's widths in ems, a little generous, since text cannot be measured before it is drawn. */
function emsOf(character: string): number {
  if (character > '\u2500') return 0.9;
  if (" ,.·'()/-iljtfr".includes(character)) return 0.33;
  return 'MWmw%₩…'.includes(character) ? 0.93 : character >= 'a' ? 0.57 : 0.66;
}

function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const character of text) ems += emsOf(character);
  // An even width keeps a centred shape on whole points.
  return Math.ceil((ems * fontSize) / 2) * 2;
}

export const tagWidth = ({ value, caption }: LookOf<'pin'>): number =>
  Math.max(textWidth(value, PIN.value), textWidth(caption, PIN.caption), 30) + 14;

const centred = (width: number, height: number): Box => ({
  left: -width / 2,
  top: -height / 2,
  width,
  height,
});

function labelBox({ text, kind, angle }: LookOf<'label'>): Box {
  const [length, thickness] = [textWidth(text, LABEL_SIZES[kind]) + 4, 16];
  if (kind === 'station') return { ...centred(length, 28), top: -6 };
  const [across, down] = [Math.cos, Math.sin].map((of) => Math.abs(of((angle * Math.PI) / 180))) as [
    number,
    number,
  ];
  return centred(
    Math.ceil(length * across + thickness * down),
    Math.ceil(length * down + thickness * across),
  );
}

export function boxOf(look: MarkerLook): Box {
  switch (look.shape) {
    case 'pin': {
      const width = Math.max(tagWidth(look), textWidth(look.name, PIN.name)) + 2 * BLEED;
      const above = PIN.tagHeight + PIN.pointer + BLEED;
      return { left: -width / 2, top: -above, width, height: above + PIN.nameHeight };
    }
    case 'bubble': {
      const lines = (['name', 'value', 'note'] as const).map((line) => textWidth(look[line], BUBBLE[line]));
      const height = BUBBLE.height + (look.note ? BUBBLE.noteHeight : 0);
      return centred(Math.max(...lines, 36) + 10 + 2 * BLEED, height + 1 + 2 * BLEED);
    }
    case 'badge':
      return centred(
        BADGE.side + (look.count ? textWidth(String(look.count), BADGE.count) + 8 : 0),
        BADGE.side,
      );
    case 'note':
      return centred(textWidth(look.text, NOTE.text) + 16 + 2 * BLEED, NOTE.height + 2 * BLEED);
    case 'label':
      return labelBox(look);
  }
}
