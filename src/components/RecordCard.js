import { StyleSheet, View } from "react-native";
import { colors, layout, space } from "@/theme";
import { Button } from "./Button";
import { Card } from "./Card";

/** A saved record in a list. Its foot holds one thing of its own and the way to delete it. */
export function RecordCard({ foot, onDelete, children, ...props }) {
  return (
    <Card {...props} style={styles.card}>
      {children}
      <View style={styles.foot}>
        {foot}
        <Button kind="plain" tone="wrong" icon="trash-outline" title="Delete" onPress={onDelete} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xxs },
  foot: { ...layout.wrap, ...layout.spread, borderTopWidth: 1, borderTopColor: colors.line },
});
