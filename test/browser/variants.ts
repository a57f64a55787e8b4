export interface SafeAreaInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Variant {
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  locale: string;
  insets: SafeAreaInsets;
  fontScale?: number;
}

export const PHONE: Variant = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'light',
  locale: 'en-GB',
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export const VARIANTS: Record<string, Variant> = {
  light: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  small: {
    ...PHONE,
    viewport: { width: 320, height: 568 },
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
  },
  tablet: {
    ...PHONE,
    viewport: { width: 1024, height: 768 },
    insets: { top: 24, right: 0, bottom: 20, left: 0 },
  },
  landscape: {
    ...PHONE,
    viewport: { width: 844, height: 390 },
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
  },
  german: { ...PHONE, viewport: { width: 360, height: 780 }, locale: 'de-DE' },
  'large-text': { ...PHONE, fontScale: 2 },
};
