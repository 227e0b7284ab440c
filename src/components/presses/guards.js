import { useEffect, useState } from "react";
import { DOUBLE_TAP_MS } from "./doubleTap";

/** A phone's return key does not repeat, and it presses no button. */
export const guardWindow = () => {};

/** A phone focuses a text field without asking, so a new one lets a double tap's touch pass. */
export function useFieldGuard() {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isNew && { pointerEvents: "none" };
}
