import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";
import { FRAME } from "@/domain/map/geometry";
import { radius } from "@/theme";
import { MAP_MAX_WIDTH, mapColors } from "@/theme/map";

/** A framed picture in the map's units, which a screen reader takes as its label. */
export function Drawing({ label, height = FRAME.height, testID, children }) {
  return (
    <View style={styles.cap}>
      <View
        testID={testID}
        role="img"
        accessible
        aria-label={label}
        style={[styles.frame, { aspectRatio: FRAME.width / height }]}
      >
        <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${FRAME.width} ${height}`}>
          {children}
        </Svg>
        <View style={styles.edge} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a phone, a view takes its height from its width before its own maxWidth caps that.
  cap: { width: "100%", maxWidth: MAP_MAX_WIDTH, alignSelf: "center" },
  frame: { width: "100%", borderRadius: radius.badge, overflow: "hidden" },
  // Laid over the map, since a border on the frame would shrink the lettering.
  edge: {
    position: "absolute",
    inset: 0,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: mapColors.edge,
    borderRadius: radius.badge,
  },
});
