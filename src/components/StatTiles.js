import { StyleSheet, View } from "react-native";
import { formatNumber } from "@/domain/format";
import { accuracyPercent, accuracyTone } from "@/domain/statistics";
import { layout, space } from "@/theme";
import { AppText } from "./AppText";
import { TintedBox } from "./Card";

/** A score's accuracy and, where there was any, the help that it leaves out. */
export function accuracyTiles(score) {
  const tile = {
    value: `${accuracyPercent(score)}%`,
    tone: accuracyTone(score),
    testID: "accuracy",
  };
  if (score.helped === 0) return [{ ...tile, label: "Accuracy" }];
  return [
    { label: "Right with help", value: formatNumber(score.helped), tone: "primary" },
    { ...tile, label: "Accuracy on your own" },
  ];
}

export function StatTiles({ tiles }) {
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, value, tone, testID }) => (
        <TintedBox key={label} tone={tone} accessible style={styles.tile}>
          <AppText variant="title" tone={tone} testID={testID} style={layout.centred}>
            {value}
          </AppText>
          <AppText variant="badge" style={layout.centred}>
            {label}
          </AppText>
        </TintedBox>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { ...layout.wrap, alignItems: "stretch" },
  tile: { flexGrow: 1, maxWidth: "100%", gap: 0, paddingHorizontal: space.sm },
});
