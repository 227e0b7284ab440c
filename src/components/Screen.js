import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { colors, layout, space } from "@/theme";
import { roomForKeyboard } from "./focus/device";
import { Pane, usePane } from "./focus/pane";

export function Screen({ children }) {
  return <View style={styles.screen}>{children}</View>;
}

// Without "handled", the first tap with the keyboard open would only close the keyboard.
export function Body({ hasFields, ...props }) {
  const [pane, scrollerProps] = usePane();
  return (
    <Pane value={pane}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, layout.stack, hasFields && roomForKeyboard]}
        {...scrollerProps}
        {...props}
      />
    </Pane>
  );
}

// A list measures its rows to know which to draw, and would miss a flex gap.
const RowGap = () => <View style={styles.rowGap} />;

/** Give it an initialNumToRender that fills a phone's screen, and no more. */
export function ListBody(props) {
  const [pane, scrollerProps] = usePane();
  return (
    <Pane value={pane}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={RowGap}
        maxToRenderPerBatch={3}
        windowSize={5}
        ListHeaderComponentStyle={styles.listHeader}
        {...scrollerProps}
        {...props}
      />
    </Pane>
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
  rowGap: { height: space.sm },
  listHeader: { paddingBottom: space.md },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  footerContent: {
    ...layout.column,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
