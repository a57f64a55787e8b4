export interface Haptics {
  /** Confirms a save, a completion or a deletion. */
  playImpact(): void;
  /** Confirms a change of selection. */
  playSelection(): void;
}
