import { StyleSheet, View } from "react-native";
import { Decimal } from "@/domain/decimal";
import { formatQuantity } from "@/domain/format";
import { colors, layout, sizes, space } from "@/theme";
import { AppText } from "../AppText";

const SEGMENTS = [1, 2, 3];

export function BarScale({ mapValue, mapUnit, realValue, realUnit }) {
  const segment = formatQuantity(mapValue, mapUnit);
  const distanceAt = (count) => formatQuantity(Decimal(realValue).times(count), realUnit);
  return (
    <View
      role="img"
      accessible
      aria-label={`Bar scale: each ${segment} segment stands for ${distanceAt(1)}`}
      style={layout.tight}
    >
      <View style={styles.measure}>
        <AppText variant="label" tone="primary" style={layout.centred}>
          {segment}
        </AppText>
        <View style={styles.bracket} />
      </View>
      <View style={styles.bar}>
        {SEGMENTS.map((count) => (
          <View key={count} style={[layout.fill, count % 2 === 1 && styles.filled]} />
        ))}
      </View>
      <View style={styles.labels}>
        <AppText variant="badge" style={styles.zero}>
          0
        </AppText>
        {SEGMENTS.map((count) => (
          <AppText key={count} variant="badge" style={styles.label}>
            {distanceAt(count)}
          </AppText>
        ))}
      </View>
      <AppText variant="hint">Not drawn to size. Use the numbers.</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  measure: { width: `${100 / SEGMENTS.length}%` },
  bracket: {
    height: space.sm,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderColor: colors.primary,
  },
  bar: {
    flexDirection: "row",
    height: space.md,
    borderWidth: 1,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
  filled: { backgroundColor: colors.text },
  labels: { flexDirection: "row" },
  zero: { position: "absolute" },
  label: { flex: 1, marginLeft: space.lg, textAlign: "right" },
});
