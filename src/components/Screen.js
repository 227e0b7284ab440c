import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { colors, layout, space } from "@/theme";

export function Screen({ children }) {
  return <View style={styles.screen}>{children}</View>;
}

// Without "handled", the first tap with the keyboard open would only close the keyboard.
export function Body(props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, layout.stack]}
      {...props}
    />
  );
}

// A list measures its rows to know which to draw, and would miss a flex gap.
const RowGap = () => <View style={styles.rowGap} />;

export function ListBody(props) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponentStyle={styles.listHeader}
      initialNumToRender={3}
      maxToRenderPerBatch={5}
      windowSize={7}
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
  content: { ...layout.column, padding: space.lg },
  rowGap: { height: space.md },
  listHeader: { paddingBottom: space.md },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  footerContent: {
    ...layout.column,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
