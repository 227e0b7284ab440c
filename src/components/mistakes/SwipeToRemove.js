import { useMemo, useState } from "react";
import { Animated, PanResponder, StyleSheet, View } from "react-native";
import { radius, space, tones } from "@/theme";
import { Icon } from "../Icon";

const SWIPE_BEGINS_AT = 12;
const SWIPE_REMOVES_AT = 64;

const isLeftSwipe = (_, { dx, dy }) => -dx > SWIPE_BEGINS_AT && -dx > 2 * Math.abs(dy);

/**
 * children is called with whether a swipe is under way. onRemove asks first, so the row
 * slides back either way.
 *
 * Not gesture-handler's swipeable: with Reanimated it adds 1 MB and slows every row.
 */
export function SwipeToRemove({ onRemove, children }) {
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const { panHandlers } = useMemo(() => {
    const slideBack = () =>
      Animated.timing(offset, { toValue: 0, duration: 150, useNativeDriver: false }).start(
        ({ finished }) => finished && setIsSwiping(false),
      );
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: isLeftSwipe,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => setIsSwiping(true),
      onPanResponderMove: (_, { dx }) => offset.setValue(Math.min(dx, 0)),
      onPanResponderTerminate: slideBack,
      onPanResponderRelease(_, { dx }) {
        if (-dx > SWIPE_REMOVES_AT) onRemove();
        slideBack();
      },
    });
  }, [offset, onRemove]);

  return (
    <View {...panHandlers} style={styles.row}>
      {isSwiping && (
        <View style={styles.bin}>
          <Icon name="trash-outline" color={tones.wrong.color} />
        </View>
      )}
      <Animated.View style={{ transform: [{ translateX: offset }] }}>
        {children(isSwiping)}
      </Animated.View>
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
