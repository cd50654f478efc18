export const TONES = {
  neutral: { ground: 'bg-muted', color: 'secondary' },
  accent: { ground: 'bg-accent-tint', color: 'accentText' },
  green: { ground: 'bg-green-tint', color: 'greenText' },
  blue: { ground: 'bg-blue-tint', color: 'blueText' },
  red: { ground: 'bg-red-tint', color: 'redText' },
} as const;

export type Tone = keyof typeof TONES;
