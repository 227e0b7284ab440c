import { StyleSheet, View } from "react-native";
import { colors, effects, radius, space, tones } from "@/theme";

export function Card({ style, ...props }) {
  return <View {...props} style={[styles.card, style]} />;
}

export function TintedBox({ tone = "primary", style, ...props }) {
  return <View {...props} style={[styles.box, { backgroundColor: tones[tone].tint }, style]} />;
}

const styles = StyleSheet.create({
  card: {
    ...effects.shadow,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  box: { gap: space.xs, padding: space.md, borderRadius: radius.control },
});
