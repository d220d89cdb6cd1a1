const DARK_COLORS = {
  background: '#121212',
  surface: '#1E1E1E',
  surfaceRaised: '#2C2C2C',
  surfaceSelected: '#323232',
  divider: '#323232',
  /** Translucent, so that a control is distinct on the page, on a card and on a sheet. */
  control: '#FFFFFF1C',
  /** Replaces `control` under `danger` text, whose contrast on a sheet would otherwise be below 4.5. */
  dangerControl: '#FF80801F',
  text: '#FFFFFF',
  textSecondary: '#AAAAAA',
  primary: '#22C55E',
  onPrimary: '#06210F',
  warning: '#FFC107',
  info: '#5AA9FF',
  danger: '#FF8080',
  scrim: '#00000080',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;

const LIGHT_COLORS: Colors = {
  background: '#F4F6F4',
  surface: '#FFFFFF',
  surfaceRaised: '#EBEEEB',
  surfaceSelected: '#E1E6E2',
  divider: '#E1E6E2',
  control: '#1B3A2414',
  dangerControl: '#B3261E14',
  text: '#121212',
  textSecondary: '#555C57',
  primary: '#136B35',
  onPrimary: '#FFFFFF',
  warning: '#7A5200',
  info: '#0B57B8',
  danger: '#B3261E',
  scrim: '#00000080',
};

export interface Theme {
  colorScheme: 'dark' | 'light';
  colors: Colors;
}

export const THEMES: Record<Theme['colorScheme'], Theme> = {
  dark: { colorScheme: 'dark', colors: DARK_COLORS },
  light: { colorScheme: 'light', colors: LIGHT_COLORS },
};

/** The colors that convey a state. */
export type Tone = 'primary' | 'warning' | 'info' | 'danger' | 'textSecondary';

/** Returns the six-digit `hexColor` at 16% opacity. */
export function getTint(hexColor: string): string {
  return `${hexColor}29`;
}

export const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export const GUTTER = 20;
export const MIN_TARGET_SIZE = 44;
export const RADIUS = { card: 14, button: 16, sheet: 20, pill: 999 } as const;
export const TAB_BAR = { height: 68, inset: 16, radius: 28 } as const;
export const ACTION_BUTTON_SIZE = 60;
