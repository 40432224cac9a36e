export type HapticEffect = 'tap' | 'selection' | 'boundary' | 'success';

export interface Haptics {
  play(effect: HapticEffect): void;
}
