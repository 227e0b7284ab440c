import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { radius, space, tones } from "@/theme";
import { Icon } from "../Icon";

const renderBin = () => (
  <View style={styles.bin}>
    <Icon name="trash-outline" color={tones.wrong.color} />
  </View>
);

/** onRemove asks first, so the row slides back once it has its answer. */
export function SwipeToRemove({ onRemove, onSwiping, children }) {
  const row = useRef(null);

  return (
    <GestureHandlerRootView style={styles.root}>
      <ReanimatedSwipeable
        ref={row}
        containerStyle={styles.row}
        renderRightActions={renderBin}
        onSwipeableOpenStartDrag={() => onSwiping(true)}
        onSwipeableClose={() => onSwiping(false)}
        onSwipeableOpen={async () => {
          await onRemove();
          row.current?.close();
        }}
      >
        {children}
      </ReanimatedSwipeable>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  row: { borderRadius: radius.card },

  bin: {
    justifyContent: "center",
    marginLeft: space.sm,
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
    backgroundColor: tones.wrong.tint,
  },
});
