/** A second press this soon after the first is part of a double tap. */
export const DOUBLE_TAP_MS = 350;

/** How far a finger drifts between the two halves, in points. */
const REACH = 30;

let lastTap = { timeStamp: -Infinity };

/** True of a quick tap on the same control, or on what the last tap put under the finger. */
export function isSecondHalf({ pageX, pageY, timeStamp, control }) {
  const isNear = Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < REACH;
  const isSoon = timeStamp - lastTap.timeStamp < DOUBLE_TAP_MS;
  return isSoon && (control === lastTap.control || (isNear && !lastTap.staysPut));
}

/** A control that `staysPut` is still there after its tap, so a tap beside it is a correction. */
export function acceptsPress(event, control, staysPut) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  // A key or a screen reader presses with no place.
  if (!pageY) return true;
  const tap = { pageX, pageY, timeStamp: event.timeStamp, control, staysPut };
  if (isSecondHalf(tap)) return false;
  lastTap = tap;
  return true;
}
