import { StyleSheet, View } from "react-native";
import { colors, layout, sizes, space } from "@/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function EmptyNotice({ icon, title, hint, children }) {
  return (
    <View style={styles.empty}>
      <Icon name={icon} color={colors.outline} size={sizes.largeIcon} />
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="hint" style={styles.text}>
        {hint}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  text: { ...layout.centred, maxWidth: "100%" },
});
