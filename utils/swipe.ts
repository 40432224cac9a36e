const SWIPE_DISTANCE = 80;
/** How far ahead a release's velocity is projected. */
const PROJECTION_SECONDS = 0.12;

/** Returns 1 for a swipe towards the negative axis (next page), -1 for the opposite, and 0 for a short drag. */
export function getSwipeStep(translation: number, velocity: number): number {
  'worklet';
  const projectedTranslation = translation + velocity * PROJECTION_SECONDS;
  const isReversed = projectedTranslation * translation < 0;
  if (isReversed || Math.abs(projectedTranslation) < SWIPE_DISTANCE) return 0;
  return projectedTranslation < 0 ? 1 : -1;
}
