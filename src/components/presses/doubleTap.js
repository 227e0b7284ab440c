/** A second press this soon after the first is part of a double tap. */
export const DOUBLE_TAP_MS = 350;

/** How far a finger drifts between the two halves, in points. */
export const DOUBLE_TAP_REACH = 30;

/** Taps are { x, y, timeMs }. One somewhere else is deliberate, however quick. */
export const isSecondHalf = (first, second) =>
  second.timeMs - first.timeMs < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_REACH;
