import { StyleSheet, View } from "react-native";
import { numberLine } from "@/domain/teaching/numberLine";
import { colors, layout, sizes, space, tones } from "@/theme";
import { AppText } from "../AppText";
import { TintedBox } from "../Card";

const at = (position) => ({ left: `${position * 100}%` });

// The near and far labels each have a row to themselves, so they can never overlap.
function Side({ name, near, far, position, style }) {
  return (
    <View style={style}>
      <View style={[layout.row, layout.spread]}>
        <AppText variant="badge">{name}</AppText>
        <AppText variant="label" tone="primary" style={styles.farLabel}>
          {far}
        </AppText>
      </View>
      {near && (
        <View style={styles.nearRow}>
          <View style={{ flexGrow: position }} />
          <AppText variant="label" tone="correct" style={layout.shrink}>
            {near}
          </AppText>
          <View style={{ flexGrow: 1 - position }} />
        </View>
      )}
    </View>
  );
}

export function NumberLine({ solution }) {
  const { marks, ticks, description } = numberLine(solution);
  const far = marks[marks.length - 1];
  const near = marks.length > 1 ? marks[0] : null;
  return (
    <TintedBox tone="neutral" style={layout.stack}>
      <View
        role="img"
        accessible
        aria-label="Double number line: map above, ground below"
        style={styles.picture}
      >
        <Side name="Map" near={near?.map} far={far.map} position={near?.position} />
        <View style={styles.lines}>
          <AppText variant="badge" style={styles.zero}>
            0
          </AppText>
          {ticks.map((position) => (
            <View key={position} style={[styles.tick, at(position)]} />
          ))}
          <View style={[styles.mark, at(0)]} />
          {near && <View style={[styles.mark, styles.nearMark, at(near.position)]} />}
          <View style={[styles.mark, styles.farMark, at(1)]} />
        </View>
        <Side
          name="Ground"
          near={near?.ground}
          far={far.ground}
          position={near?.position}
          style={styles.mirrored}
        />
      </View>
      <AppText variant="hint">{description}</AppText>
    </TintedBox>
  );
}

const styles = StyleSheet.create({
  picture: { paddingLeft: space.lg },
  zero: { position: "absolute", left: -space.lg },
  mirrored: { flexDirection: "column-reverse" },
  farLabel: { ...layout.shrink, textAlign: "right" },
  nearRow: {
    flexDirection: "row",
    paddingRight: space.xs,
    borderRightWidth: sizes.border,
    borderRightColor: colors.primary,
  },
  lines: {
    justifyContent: "center",
    height: sizes.marker + space.sm,
    marginVertical: space.sm,
    marginRight: sizes.border,
    borderTopWidth: sizes.border,
    borderBottomWidth: sizes.border,
    borderColor: colors.body,
  },
  tick: { position: "absolute", top: 0, bottom: 0, width: 1, backgroundColor: colors.outline },
  mark: {
    position: "absolute",
    top: -space.sm - sizes.border,
    bottom: -space.sm - sizes.border,
    width: sizes.border,
    backgroundColor: colors.body,
  },
  nearMark: { backgroundColor: tones.correct.color },
  farMark: { backgroundColor: colors.primary },
});
