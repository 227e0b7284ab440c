import { StyleSheet, View } from "react-native";
import { numberLine } from "@/domain/teaching/numberLine";
import { colors, layout, sizes, space, tones } from "@/theme";
import { AppText } from "../AppText";
import { TintedBox } from "../Card";

// About how much of a row a side's name takes.
const CAPTION_SHARE = 0.14;

const percent = (position) => `${position * 100}%`;

/** Pushes what follows it towards a position, as far as there is room. */
const Indent = ({ to }) => <View style={[styles.indent, { maxWidth: percent(Math.max(to, 0)) }]} />;

/** A side's name, and the arrow from the scale's length to the question's. */
function Caption({ name, marks: [near], times }) {
  const isLeftwards = near.tone === "primary";
  return (
    <View style={styles.row}>
      <AppText variant="badge">{name}</AppText>
      <Indent to={times ? near.position - CAPTION_SHARE : 1} />
      {times && (
        <View style={[styles.arrow, isLeftwards && styles.leftwards]}>
          <View style={styles.shaft} />
          <AppText variant="label" style={[layout.shrink, styles.times]}>
            {times}
          </AppText>
          <View style={styles.shaft} />
          <View style={[styles.head, isLeftwards && styles.turned]} />
        </View>
      )}
    </View>
  );
}

/** The labels share a row, which wraps, so they never overlap. */
function Lengths({ side, marks }) {
  return (
    <View style={styles.row}>
      <Indent to={marks[0].position} />
      {marks.map((mark, index) => (
        <AppText
          key={mark.tone}
          variant="label"
          tone={mark.tone}
          style={[layout.shrink, index > 0 && styles.far]}
        >
          {mark[side]}
        </AppText>
      ))}
    </View>
  );
}

export function NumberLine({ solution, hidesAnswer }) {
  const { base, own, times, ticks, description } = numberLine(solution, { hidesAnswer });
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
      <Caption name="Map" marks={marks} times={times} />
      <Lengths side="map" marks={marks} />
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
      <Lengths side="ground" marks={marks} />
      <Caption name="Ground" marks={marks} times={times} />
    </TintedBox>
  );
}

const styles = StyleSheet.create({
  picture: { gap: 0, paddingVertical: space.sm },
  row: { ...layout.wrap, justifyContent: "flex-end", gap: 0 },
  indent: { flexGrow: 1000 },
  arrow: {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    flexShrink: 1,
    marginLeft: space.xs,
    marginRight: space.md,
  },
  times: { paddingHorizontal: space.xs },
  far: { flexGrow: 1, marginLeft: space.md, textAlign: "right" },
  leftwards: { flexDirection: "row-reverse" },
  shaft: { flexGrow: 1, minWidth: space.sm, height: 1, backgroundColor: colors.body },
  head: {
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
