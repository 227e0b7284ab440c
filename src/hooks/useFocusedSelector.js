import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import { useSelector, useStore } from "react-redux";

/** Like useSelector, but holds still while the screen is hidden, so it costs a drill nothing. */
export function useFocusedSelector(selector) {
  const store = useStore();
  const isFocused = useIsFocused();
  const select = useMemo(() => {
    if (isFocused) return selector;
    const held = selector(store.getState());
    return () => held;
  }, [isFocused, selector, store]);
  return useSelector(select);
}
