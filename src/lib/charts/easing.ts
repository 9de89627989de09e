/**
 * A cubic ease-out that stays within 0–1. Reanimated passes a negative `progress` when a frame's
 * timestamp precedes the start of the animation, and its own easings then leave that range.
 */
export function calculateEaseOut(progress: number): number {
  'worklet';
  return 1 - (1 - Math.max(progress, 0)) ** 3;
}
