import { StyleSheet, View } from "react-native";
import { radius, sizes, tones } from "@/theme";
import { Icon } from "./Icon";

export function IconTile({ name, tone = "primary" }) {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Icon name={name} color={tones[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.control,
    alignItems: "center",
    justifyContent: "center",
  },
});
