import { DOUBLE_TAP_MS, isSecondHalf } from "./doubleTap";

const CONTROLS = "button, [role=radio], [role=tab]";

const isPress = ({ key, target }) =>
  key === "Enter" ? !target.matches("textarea") : key === " " && target.matches(CONTROLS);

const keepFocus = (event) => isSecondHalf(event) && event.preventDefault();

/**
 * Drops a held or doubled Enter or Space: anything else in between makes the next one count.
 * It also leaves the focus where the first half of a double tap put it.
 */
export function guardWindow() {
  let pressedAt = -Infinity;
  const forget = () => (pressedAt = -Infinity);
  function onKeyDown(event) {
    if (!isPress(event)) {
      forget();
    } else if (event.repeat || event.timeStamp - pressedAt < DOUBLE_TAP_MS) {
      event.preventDefault();
      event.stopPropagation();
    } else {
      pressedAt = event.timeStamp;
    }
  }

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  window.addEventListener("keydown", onKeyDown, options);
  window.addEventListener("input", forget, options);
  window.addEventListener("mousedown", keepFocus, options);
  return () => listening.abort();
}

/** guardWindow covers the fields too. */
export const useFieldGuard = () => null;
