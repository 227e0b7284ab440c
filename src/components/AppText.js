import { StyleSheet, Text } from "react-native";
import { tones, typography } from "@/theme";

export function AppText({ variant = "body", tone, style, ...props }) {
  return <Text {...props} style={[variants[variant], tone && inks[tone], style]} />;
}

export function Heading({ level = 2, variant = "heading", ...props }) {
  return <AppText {...props} variant={variant} role="heading" aria-level={level} />;
}

const variants = StyleSheet.create(typography);

const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(tones).map(([name, { color }]) => [name, { color }])),
);
