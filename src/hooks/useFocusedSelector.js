import { useIsFocused } from "expo-router";
import { useSelector } from "react-redux";

/** Like useSelector, but holds still while the screen is hidden, so it costs a drill nothing. */
export function useFocusedSelector(selector) {
  const isFocused = useIsFocused();
  return useSelector(selector, (held, fresh) => !isFocused || held === fresh);
}
