import { useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { space } from "@/theme";

/** Queued, or iOS would cut it off with whatever takes the focus. */
export const announce = (message) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });

/** Moves the screen reader. On a phone, focus() only works on a text field. */
export const moveFocus = (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus");

/** Scrolls as little as shows the view. Of one too tall, it shows the start, or the end if asked. */
export function scrollIntoView(view, scroller, prefersEnd) {
  const pane = scroller.getNativeScrollRef();
  view.measureInWindow((_x, top, _width, height) =>
    pane.measureInWindow((_paneX, paneTop, _paneWidth, paneHeight) => {
      const toStart = top - space.sm - paneTop;
      const toEnd = top + height + space.sm - (paneTop + paneHeight);
      const by = prefersEnd
        ? Math.max(toEnd, Math.min(toStart, 0))
        : Math.min(toStart, Math.max(toEnd, 0));
      if (by !== 0) pane.scrollTo({ y: pane.scrollTop + by, animated: false });
    }),
  );
}

/**
 * Calls `act` for each new, true cue, once the view that takes the returned onLayout is on the
 * screen. An effect alone is too early: its scroll is cut short and its focus is lost.
 */
export function useOnceLaidOut(cue, act) {
  const [isLaidOut, setIsLaidOut] = useState(false);
  const onFrame = useEffectEvent(act);
  useEffect(() => {
    if (!cue || !isLaidOut) return undefined;
    // What came with a later cue is mounted by the next frame.
    const frame = requestAnimationFrame(() => onFrame());
    return () => cancelAnimationFrame(frame);
  }, [cue, isLaidOut]);
  return () => setIsLaidOut(true);
}
