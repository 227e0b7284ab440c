import { StyleSheet, View } from "react-native";
import { formatUnitFact } from "@/domain/format";
import { UNITS } from "@/domain/units";
import { layout, radius, space, tones } from "@/theme";
import { AppText } from "../AppText";

export function UnitLadder() {
  return (
    <View style={layout.tight}>
      {UNITS.map((unit, rung) => (
        <View key={unit} accessible style={[layout.wrap, { paddingLeft: rung * space.lg }]}>
          <AppText variant="strong" tone="primary" style={styles.unit}>
            {unit}
          </AppText>
          <AppText style={layout.shrink}>
            {rung === 0 ? "the smallest" : formatUnitFact(unit, UNITS[rung - 1])}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  unit: {
    ...layout.centred,
    minWidth: space.xxl,
    padding: space.xs,
    borderRadius: radius.badge,
    backgroundColor: tones.primary.tint,
  },
});
