import { DOUBLE_TAP_MS } from "./doubleTap";

const CONTROLS = "button, [role=radio], [role=tab]";

const isPress = ({ key, target }) =>
  key === "Enter" ? !target.matches("textarea") : key === " " && target.matches(CONTROLS);

/** Drops a held or doubled Enter or Space. Anything else in between makes the next one count. */
export function guardKeys() {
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
  return () => listening.abort();
}
