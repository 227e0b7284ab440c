import { useState } from "react";
import { PanResponder, StyleSheet, View } from "react-native";
import { radius, space, tones } from "@/theme";
import { Icon } from "../Icon";

const SWIPE_BEGINS_AT = 12;
const SWIPE_REMOVES_AT = 64;

const isLeftSwipe = (_, { dx, dy }) => -dx > SWIPE_BEGINS_AT && -dx > 2 * Math.abs(dy);

/**
 * onRemove asks first, so the row goes back to its place either way.
 *
 * Not gesture-handler's swipeable: with Reanimated it adds 1 MB and slows every row.
 */
export function SwipeToRemove({ onRemove, style, ...props }) {
  // Null unless a swipe is under way.
  const [offset, setOffset] = useState(null);
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: isLeftSwipe,
    onPanResponderTerminationRequest: () => false,
    onPanResponderMove: (_, { dx }) => setOffset(Math.min(dx, 0)),
    onPanResponderTerminate: () => setOffset(null),
    onPanResponderRelease(_, { dx }) {
      setOffset(null);
      if (-dx > SWIPE_REMOVES_AT) onRemove();
    },
  });

  const isSwiping = offset !== null;
  return (
    <View {...panHandlers} style={styles.row}>
      {isSwiping && (
        <View style={styles.bin}>
          <Icon name="trash-outline" color={tones.wrong.color} />
        </View>
      )}
      <View
        {...props}
        collapsable={false}
        style={[style, isSwiping && { transform: [{ translateX: offset }] }]}
      />
      {/* A mouse drag ends in a click, which must not press anything. */}
      {isSwiping && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps a browser from taking the drag for a scroll or a text selection.
  row: { touchAction: "pan-y", userSelect: "none" },
  bin: {
    position: "absolute",
    inset: 0,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
    backgroundColor: tones.wrong.tint,
  },
});
