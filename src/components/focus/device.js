import { useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { scrollToShow } from "./scrolling";

/** Queued, or iOS would cut it off with whatever takes the focus. */
export const announce = (message) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });

/** Moves the screen reader. On a phone, focus() only works on a text field. */
export const moveFocus = (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus");

/** On a phone the keyboard shrinks the pane, so a page needs no room to scroll above it. */
export const roomForKeyboard = null;

const boxOf = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

export async function scrollIntoView(views, pane, { prefersEnd } = {}) {
  const by = scrollToShow(await Promise.all(views.map(boxOf)), await boxOf(pane), prefersEnd);
  if (by !== 0) pane.scrollTo({ y: pane.scrollTop + by, animated: false });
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
