import { createContext, use, useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH, isSecondHalf } from "./doubleTap";
import { guardKeys } from "./guardKeys";

const Guard = createContext(null);

/** Covers the spot just tapped, so that a second tap cannot reach a text field either. */
function Shield({ ref }) {
  const [tap, setTap] = useState(null);
  useImperativeHandle(ref, () => ({ cover: setTap }), []);
  useEffect(() => {
    if (!tap) return undefined;
    const timer = setTimeout(() => setTap(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  if (!tap) return null;
  return (
    <View
      testID="tap-shield"
      collapsable={false}
      // Keeps the focus where the first tap put it.
      onMouseDown={(event) => event.preventDefault()}
      style={[styles.shield, { left: tap.x - DOUBLE_TAP_REACH, top: tap.y - DOUBLE_TAP_REACH }]}
    />
  );
}

/** Drops the second half of a double tap, and the repeats of a held key, for all that is inside. */
export function PressGuard({ children }) {
  const shield = useRef(null);
  const lastTap = useRef(null);
  const [accepts] = useState(() => (event) => {
    // A key or a screen reader presses with no place.
    if (!event?.nativeEvent.pageY) return true;
    const tap = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, timeMs: event.timeStamp };
    // On a busy phone, both halves can land before the shield is drawn.
    if (lastTap.current && isSecondHalf(lastTap.current, tap)) return false;
    lastTap.current = tap;
    shield.current.cover(tap);
    return true;
  });
  useEffect(guardKeys, []);

  return (
    <Guard value={accepts}>
      {children}
      <Shield ref={shield} />
    </Guard>
  );
}

/** Gives a function that says whether a press event is a deliberate one. */
export const useAcceptsPress = () => use(Guard);

const styles = StyleSheet.create({
  shield: {
    position: "absolute",
    width: 2 * DOUBLE_TAP_REACH,
    height: 2 * DOUBLE_TAP_REACH,
    borderRadius: DOUBLE_TAP_REACH,
  },
});
