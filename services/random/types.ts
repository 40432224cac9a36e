export interface RandomSource {
  /** Returns a version 4 UUID. */
  createId(): string;
  /** Returns a uniform number in [0, 1). */
  getFraction(): number;
}
