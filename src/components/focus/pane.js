import { createContext, use, useEffect, useRef, useState } from "react";
import { moveFocus, scrollIntoView, useOnceLaidOut } from "./device";

/** The scrolling part of the screen, for whatever inside it has to be seen. */
export const Pane = createContext(null);

/** For Body and ListBody: the value for Pane, and the props for their scroll view. */
export function usePane() {
  const scroller = useRef(null);
  const onResize = useRef(null);
  const [pane] = useState(() => ({
    show: (view, prefersEnd) => scrollIntoView(view, scroller.current, prefersEnd),
    follow(listener) {
      onResize.current = listener;
      return () => {
        if (onResize.current === listener) onResize.current = null;
      };
    },
  }));
  return [pane, { ref: scroller, onLayout: () => onResize.current?.() }];
}

/** Props for a view that stays in sight while it grows, or while the keyboard shrinks the pane. */
export function useKeptInView(isKept, prefersEnd) {
  const pane = use(Pane);
  const ref = useRef(null);
  useEffect(() => {
    if (!isKept) return undefined;
    const show = () => ref.current && pane.show(ref.current, prefersEnd);
    show();
    return pane.follow(show);
  }, [isKept, pane, prefersEnd]);
  // A browser watches the size only of a view that had an onLayout from the start.
  const onLayout = () => isKept && ref.current && pane.show(ref.current, prefersEnd);
  return { ref, collapsable: false, onLayout };
}

/**
 * Each time that `cue` takes a new, true value, the pupil is taken to a part of the screen.
 * Gives props for the block to scroll to, and for what in it takes the focus. Either will do alone.
 */
export function useArrival(cue) {
  const pane = use(Pane);
  const block = useRef(null);
  const start = useRef(null);
  const onLayout = useOnceLaidOut(cue, () => {
    pane.show(block.current ?? start.current);
    if (start.current) moveFocus(start.current);
  });
  return [
    { ref: block, onLayout, collapsable: false },
    { ref: start, onLayout, accessible: true, tabIndex: -1 },
  ];
}
