import { useDeferredValue } from "react";

/** For content below the fold: it is drawn just after the rest, and does not hold it up. */
export function Deferred({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
