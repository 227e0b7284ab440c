import { StyleSheet, View } from "react-native";
import { layout, space } from "@/theme";
import { AppText } from "./AppText";
import { TintedBox } from "./Card";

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
