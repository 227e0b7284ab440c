import { StyleSheet, View } from "react-native";
import { colors, sizes, space, tones } from "@/theme";

/** With a target, it is drawn as a rounded gauge with a tick at that percentage. */
export function Meter({ label, percent, target, tone = "primary" }) {
  const shape = target ? styles.gauge : styles.strip;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, shape]}
    >
      <View style={[shape, { width: `${percent}%`, backgroundColor: tones[tone].color }]} />
      {target && <View style={[styles.tick, { left: `${target}%` }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.line },
  strip: { height: sizes.progress },
  gauge: { height: sizes.bar, borderRadius: sizes.bar },
  tick: {
    position: "absolute",
    top: -space.xs,
    bottom: -space.xs,
    width: sizes.border,
    backgroundColor: colors.text,
  },
});
