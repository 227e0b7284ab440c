import { StyleSheet, View } from "react-native";
import { layout } from "@/theme";

export function TabScenes({ children }) {
  return <View style={layout.fill}>{children}</View>;
}

export function TabScene({ isShown, children }) {
  return (
    <View aria-hidden={!isShown} style={[StyleSheet.absoluteFill, !isShown && styles.covered]}>
      {children}
    </View>
  );
}

// Unlike display: none, this keeps a covered list's layout, so that it need not measure again.
const styles = StyleSheet.create({
  covered: { visibility: "hidden", contentVisibility: "hidden" },
});
