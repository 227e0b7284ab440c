import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { DOUBLE_TAP_MS } from "@/domain/session";

/** False while a tap may be the second half of the one that brought this view up. */
export function useSettled() {
  const [isSettled, setIsSettled] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsSettled(true), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setIsSettled(false);
      };
    }, []),
  );
  return isSettled;
}
