import { StyleSheet } from "react-native";
import { radius, space, tones } from "@/theme";
import { AppText } from "./AppText";

export function Badge({ tone = "primary", children }) {
  return (
    <AppText
      variant="badge"
      tone={tone}
      style={[styles.badge, { backgroundColor: tones[tone].tint }]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
  },
});
