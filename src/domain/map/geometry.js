/** Every part of a drawn map shares these units, so its ruler, route and bar always agree. */
export const FRAME = { width: 256, height: 192 };
export const UNITS_PER_CM = 24;

/**
 * The straight line between two places, as its near end, far end, length and tilt in degrees.
 * Given `lengthCm`, it is exactly that long: each end gives a little to make it so.
 */
export function routeBetween([fromX, fromY], [toX, toY], lengthCm) {
  const [across, down] = [toX - fromX, toY - fromY];
  const gap = Math.hypot(across, down);
  const length = lengthCm ? lengthCm * UNITS_PER_CM : gap;
  const slack = (1 - length / gap) / 2;
  const at = (share) => ({ x: fromX + across * share, y: fromY + down * share });
  return {
    near: at(slack),
    far: at(1 - slack),
    length,
    tilt: (Math.atan2(down, across) * 180) / Math.PI,
  };
}

/** A ruler's half-centimetre marks, from 0 to past what it measures. x is 0 at `start`. */
export const rulerMarks = (start, lengthCm) =>
  Array.from({ length: Math.ceil(start + lengthCm) * 2 + 1 }, (_, index) => ({
    cm: index / 2,
    x: (index / 2 - start) * UNITS_PER_CM,
  }));
