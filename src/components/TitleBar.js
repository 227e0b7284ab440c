import { StyleSheet, View } from "react-native";
import { colors, layout, sizes, space } from "@/theme";
import { Heading } from "./AppText";
import { IconTile } from "./IconTile";
import { Touchable } from "./Touchable";

export function TitleBar({ title, onBack, backLabel = "Back", backIcon = "arrow-back", children }) {
  return (
    <View style={styles.header}>
      <View style={[styles.content, children && styles.wrapping]}>
        {onBack && (
          <Touchable aria-label={backLabel} onPress={onBack}>
            <IconTile name={backIcon} tone="neutral" />
          </Touchable>
        )}
        <Heading level={1} variant="title" style={children ? styles.beside : layout.fill}>
          {title}
        </Heading>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: "wrap", rowGap: 0 },
  beside: { flexGrow: 1 },
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.line },
  content: {
    ...layout.column,
    ...layout.row,
    gap: space.md,
    minHeight: sizes.target + space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
