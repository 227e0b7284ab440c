import { StyleSheet, View } from "react-native";
import { layout } from "@/theme";

/** In a browser the router only stacks its tabs, so the keyboard would reach the covered ones. */
export function TabScene({ isShown, children }) {
  return <View style={[layout.fill, !isShown && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({ covered: { visibility: "hidden" } });
