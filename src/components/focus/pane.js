import { createContext, use, useEffect, useMemo, useRef } from "react";
import { moveFocus, scrollIntoView } from "./device";

/** The scrolling part of the screen, for whatever inside it has to be seen. */
export const Pane = createContext(null);

/** For Body and ListBody: the value for Pane, and the props for their scroll view. */
export function usePane() {
  const scroller = useRef(null);
  const onResize = useRef(null);
  const pane = useMemo(
    () => ({
      show: (view, prefersEnd) => scrollIntoView(view, scroller.current, prefersEnd),
      follow(listener) {
        onResize.current = listener;
        return () => {
          if (onResize.current === listener) onResize.current = null;
        };
      },
    }),
    [],
  );
  return [pane, { ref: scroller, onLayout: () => onResize.current?.() }];
}

/** Props for a view that stays in sight while it grows, or while the keyboard shrinks the pane. */
export function useKeptInView(isKept, prefersEnd) {
  const pane = use(Pane);
  const ref = useRef(null);
  const show = useMemo(
    () => () => ref.current && pane.show(ref.current, prefersEnd),
    [pane, prefersEnd],
  );
  useEffect(() => {
    if (!isKept) return undefined;
    show();
    return pane.follow(show);
  }, [isKept, pane, show]);
  return { ref, collapsable: false, onLayout: isKept ? show : undefined };
}

/**
 * Each time that `cue` takes a new, true value, the pupil is taken to a part of the screen.
 * Gives props for the block to scroll to, and for what in it takes the focus.
 */
export function useArrival(cue) {
  const pane = use(Pane);
  const block = useRef(null);
  const start = useRef(null);
  useEffect(() => {
    if (!cue) return;
    pane.show(block.current ?? start.current);
    moveFocus(start.current);
  }, [cue, pane]);
  return [
    { ref: block, collapsable: false },
    { ref: start, accessible: true, tabIndex: -1 },
  ];
}
