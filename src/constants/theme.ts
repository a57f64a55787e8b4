import type { CategoryColor } from '@domain/records';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 12, card: 14, sheet: 24, full: 999 } as const;

export const ICON_SIZES = { xs: 14, sm: 16, md: 20, lg: 24, xl: 48 } as const;

/** Icons follow the text size up to these factors, beyond which they would crowd out the text. */
export const MAX_ICON_SCALES = { xs: 1.75, sm: 1.75, md: 1.5, lg: 1.25, xl: 1 } as const;

export const SIZES = {
  touchTarget: 44,
  button: 48,
  field: 48,
  codeBox: 56,
  searchField: 44,
  chip: 34,
  tag: 22,
  dot: 8,
  largeDot: 14,
  tileButton: 62,
  iconTileSmall: 28,
  iconTileMedium: 40,
  iconTileLarge: 88,
  progressBar: 6,
  chartHeight: 104,
  chartBar: 13,
  /** The narrowest column of the weekly chart. */
  chartColumn: 41,
  border: 1,
  selectedBorder: 1.5,
  ringBorder: 2,
  urgencyEdge: 4,
  header: 56,
  tabBar: 60,
  addButton: 56,
  /** The bottom padding that lets a list's last row scroll clear of the + button. */
  addButtonClearance: 88,
  /** From this window width, a list and its detail show side by side. */
  wideLayoutMinWidth: 600,
  /** Below this window height, bars and headers are compact. */
  tallLayoutMinHeight: 480,
  listPaneMinWidth: 300,
  listPaneMaxWidth: 400,
  dialogMaxWidth: 360,
  messageMaxWidth: 340,
  heroActionMinWidth: 160,
  formMaxWidth: 400,
  sheetMaxWidth: 560,
  contentMaxWidth: 680,
} as const;

export const OPACITY = { pressed: 0.65, disabled: 0.45 } as const;

export const ANIMATION_DURATION_MS = 200;

export const TYPOGRAPHY = {
  screenTitle: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  sheetTitle: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  titleInput: { fontSize: 20, lineHeight: 26, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyMedium: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  secondaryMedium: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  section: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  chartValue: { fontSize: 10, lineHeight: 14, fontWeight: '500' },
  captionMedium: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** A colour that has a tint. */
export type AccentColor =
  'primary' | 'danger' | 'warning' | 'neutral' | 'event' | 'thought' | 'success' | 'premium';

export type ColorName =
  | AccentColor
  | 'background'
  | 'surface'
  | 'fill'
  | 'border'
  | 'text'
  | 'textSecondary'
  | 'onPrimary'
  | 'highlight'
  | 'scrim';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** Each accent colour at 10% over `surface`. */
  tints: Record<AccentColor, string>;
  categoryColors: Record<CategoryColor, string>;
  shadows: Record<'card' | 'floating' | 'addButton', string>;
}

const CATEGORY_DOT_COLORS: Record<CategoryColor, string> = {
  green: '#1a9e75',
  blue: '#527ac2',
  pink: '#e0368c',
  purple: '#a64fd6',
  orange: '#e8731a',
  teal: '#1499b0',
  red: '#dc4437',
  yellow: '#c99700',
  brown: '#9c6b4a',
  gray: '#7d8594',
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    background: '#f6f7f9',
    surface: '#ffffff',
    fill: '#eceef2',
    border: '#e1e4ea',
    text: '#1b1d21',
    textSecondary: '#596170',
    primary: '#1766d3',
    onPrimary: '#ffffff',
    danger: '#c92a20',
    warning: '#ab4e06',
    neutral: '#636b78',
    event: '#0a756b',
    thought: '#7139d9',
    success: '#187a35',
    premium: '#8f6200',
    highlight: '#fde293',
    scrim: 'rgba(0, 0, 0, 0.42)',
  },
  tints: {
    primary: '#e8f0fb',
    danger: '#faeae9',
    warning: '#f7ede6',
    neutral: '#eff0f2',
    event: '#e7f1f0',
    thought: '#f1ebfb',
    success: '#e8f2eb',
    premium: '#f4efe6',
  },
  categoryColors: CATEGORY_DOT_COLORS,
  shadows: {
    card: '0 1px 2px rgba(27, 29, 33, 0.07)',
    floating: '0 6px 20px rgba(27, 29, 33, 0.2)',
    addButton: '0 6px 14px rgba(23, 102, 211, 0.35)',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#121316',
    surface: '#1e2025',
    fill: '#2a2d34',
    border: '#2f333b',
    text: '#e9ebef',
    textSecondary: '#a2a9b5',
    primary: '#8ab4f8',
    onPrimary: '#0b1f3d',
    danger: '#f58e85',
    warning: '#fbad60',
    neutral: '#a2a9b5',
    event: '#4fd6c4',
    thought: '#b79dfb',
    success: '#81c995',
    premium: '#fdd663',
    highlight: '#5c4a12',
    scrim: 'rgba(0, 0, 0, 0.64)',
  },
  tints: {
    primary: '#292f3a',
    danger: '#342b2f',
    warning: '#342e2b',
    neutral: '#2b2e33',
    event: '#233235',
    thought: '#2d2d3a',
    success: '#283130',
    premium: '#34322b',
  },
  categoryColors: CATEGORY_DOT_COLORS,
  shadows: {
    card: '0 1px 2px rgba(0, 0, 0, 0.2)',
    floating: '0 6px 20px rgba(0, 0, 0, 0.5)',
    addButton: '0 6px 14px rgba(23, 102, 211, 0.3)',
  },
};
