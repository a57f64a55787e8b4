export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

export interface SystemAppearance {
  /** Applies `appearance` to what the system draws: the keyboard, pickers and the window. */
  apply(appearance: Appearance, backgroundColor: string): Promise<void>;
}
