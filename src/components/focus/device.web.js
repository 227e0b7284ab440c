import { useEffect, useEffectEvent } from "react";
import { space } from "@/theme";

/** A browser speaks by role and aria-live. */
export const announce = () => {};

export const moveFocus = (view) => view.focus({ preventScroll: true });

export function scrollIntoView(view) {
  view.style.scrollMargin = `${space.sm}px`;
  view.scrollIntoView({ block: "nearest" });
}

/** A browser lays a view out as soon as it is asked about it, so there is no onLayout to give. */
export function useOnceLaidOut(cue, act) {
  const onCue = useEffectEvent(act);
  useEffect(() => {
    if (cue) onCue();
  }, [cue]);
}
