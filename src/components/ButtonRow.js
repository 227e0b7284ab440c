import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/theme";

/** Buttons side by side, or one above the other where large text leaves no room. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: layout.wrap,
  cell: { flexGrow: 1, maxWidth: "100%" },
});
