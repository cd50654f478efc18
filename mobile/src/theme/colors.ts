/** The one source of colour: class names, CSS variables and `useColors` all come from here. */
const light = {
  surface: '#FFFFFF',
  /** Whatever floats above the page. */
  raised: '#FFFFFF',
  muted: '#F5F6F8',
  hairline: '#ECECEC',
  body: '#1A1A1A',
  secondary: '#646B78',
  faint: '#A9AFB9',

  accent: '#FF5A1F',
  green: '#2EAD6B',
  blue: '#2F80ED',
  red: '#E5484D',

  accentTint: '#FFF1EC',
  greenTint: '#E9F7F0',
  blueTint: '#EAF2FE',
  redTint: '#FDEDED',

  // Darker twins that keep small text at 4.5:1 on every ground.
  accentText: '#CE3300',
  greenText: '#187A47',
  blueText: '#1A63C9',
  redText: '#C62A30',
  /** The accent as a ground for small text. */
  action: '#DE3700',
  onAction: '#FFFFFF',
};

const dark: Colors = {
  surface: '#17181C',
  raised: '#24262C',
  muted: '#1F2126',
  hairline: '#2C2F35',
  body: '#F2F3F5',
  secondary: '#9BA1AA',
  faint: '#5C626C',

  accent: '#FF6B35',
  green: '#3DBF7C',
  blue: '#4D94F2',
  red: '#F0565B',

  accentTint: '#3A2318',
  greenTint: '#172E23',
  blueTint: '#18273C',
  redTint: '#391D20',

  accentText: '#FF7C4C',
  greenText: '#3DBF7C',
  blueText: '#69A6F5',
  redText: '#F7787C',
  action: '#FF6B35',
  onAction: '#17181C',
};

export type Colors = typeof light;
export type ColorRole = keyof Colors;

export const colorSchemes = { light, dark };
