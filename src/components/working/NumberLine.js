import { StyleSheet, View } from "react-native";
import { numberLine } from "@/domain/teaching/numberLine";
import { colors, layout, sizes, space, tones } from "@/theme";
import { AppText } from "../AppText";
import { TintedBox } from "../Card";

const percent = (position) => `${position * 100}%`;

/** One side's lengths, and the arrow from the scale's length to the question's. */
function Side({ side, marks, times }) {
  const [near, far] = marks.length > 1 ? marks : [null, marks[0]];
  const label = (mark) => (
    <AppText variant="label" tone={mark.tone} style={layout.shrink}>
      {mark[side]}
    </AppText>
  );
  // The labels share a row, which wraps, so they never overlap.
  return (
    <View style={styles.side}>
      <View style={[styles.indent, near && { maxWidth: percent(near.position) }]} />
      {near && label(near)}
      {near && (
        <View style={[styles.arrow, near.tone === "primary" && styles.leftwards]}>
          <View style={styles.shaft} />
          <AppText variant="label" style={layout.shrink}>
            {times}
          </AppText>
          <View style={styles.shaft} />
          <View style={[styles.head, near.tone === "primary" && styles.turned]} />
        </View>
      )}
      {label(far)}
    </View>
  );
}

/** hidden is passed on to numberLine. */
export function NumberLine({ solution, ...hidden }) {
  const { base, own, times, ticks, description } = numberLine(solution, hidden);
  const marks = [base && { ...base, tone: "correct" }, { ...own, tone: "primary" }]
    .filter(Boolean)
    .sort((a, b) => a.position - b.position);
  return (
    <TintedBox
      testID="number-line"
      tone="neutral"
      role="img"
      accessible
      aria-label={`Number line. ${description}`}
      style={styles.picture}
    >
      <AppText variant="badge">Map</AppText>
      <Side side="map" marks={marks} times={times} />
      <View style={styles.lines}>
        <AppText variant="badge" style={styles.zero}>
          0
        </AppText>
        {ticks.map((position) => (
          <View key={position} style={[styles.tick, { left: percent(position) }]} />
        ))}
        {marks.map(({ position, tone }) => (
          <View
            key={tone}
            style={[styles.mark, { left: percent(position), backgroundColor: tones[tone].color }]}
          />
        ))}
      </View>
      <Side side="ground" marks={marks} times={times} />
      <AppText variant="badge">Ground</AppText>
    </TintedBox>
  );
}

const styles = StyleSheet.create({
  picture: { gap: 0, paddingVertical: space.sm },
  side: { ...layout.wrap, justifyContent: "flex-end", gap: 0 },
  indent: { flexGrow: 1000 },
  arrow: {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.xs,
    gap: space.xxs,
  },
  leftwards: { flexDirection: "row-reverse" },
  shaft: { flexGrow: 1, height: 1, backgroundColor: colors.body },
  head: {
    marginHorizontal: -space.xxs,
    borderWidth: space.xs,
    borderLeftWidth: space.sm,
    borderRightWidth: 0,
    borderColor: "transparent",
    borderLeftColor: colors.body,
  },
  turned: { transform: [{ scaleX: -1 }] },
  lines: {
    justifyContent: "center",
    height: sizes.marker,
    marginVertical: space.xs,
    marginLeft: space.lg,
    marginRight: space.md,
    borderWidth: sizes.border,
    borderRightWidth: 0,
    borderColor: colors.body,
  },
  zero: { position: "absolute", left: -space.lg - sizes.border },
  tick: { position: "absolute", top: 0, bottom: 0, width: 1, backgroundColor: colors.outline },
  mark: {
    position: "absolute",
    top: -space.xs - sizes.border,
    bottom: -space.xs - sizes.border,
    width: sizes.border,
  },
});
