import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { colors, layout, space } from "@/theme";

export function Screen({ children }) {
  return <View style={styles.screen}>{children}</View>;
}

export function Body(props) {
  return <ScrollView {...scrolling} {...props} />;
}

export function ListBody(props) {
  return (
    <FlatList
      {...scrolling}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={5}
      {...props}
    />
  );
}

export function Footer({ children }) {
  return (
    <View style={styles.footer}>
      <View style={styles.footerContent}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { ...layout.column, ...layout.stack, padding: space.lg },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  footerContent: {
    ...layout.column,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});

// Without this, the first tap with the keyboard open would only close the keyboard.
const scrolling = { contentContainerStyle: styles.content, keyboardShouldPersistTaps: "handled" };
