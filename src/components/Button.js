import { StyleSheet } from "react-native";
import { colors, layout, radius, sizes, space, tones } from "@/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

function paint(kind, tone, disabled) {
  if (disabled) return { ground: colors.line, ink: colors.quiet };
  const { color, tint } = tones[tone];
  if (kind === "filled") return { ground: color, ink: colors.onPrimary };
  return { ground: kind === "tinted" ? tint : undefined, ink: color };
}

/** kind is "filled", "tinted" or "plain". */
export function Button({
  title,
  icon,
  kind = "filled",
  tone = "primary",
  disabled = false,
  style,
  ...props
}) {
  const { ground, ink } = paint(kind, tone, disabled);
  const isPlain = kind === "plain";
  return (
    <Touchable
      {...props}
      disabled={disabled}
      style={[styles.button, !isPlain && styles.solid, { backgroundColor: ground }, style]}
    >
      {icon && <Icon name={icon} color={ink} size={isPlain ? sizes.smallIcon : sizes.icon} />}
      <AppText variant={isPlain ? "label" : "heading"} style={[styles.title, { color: ink }]}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  solid: { minHeight: sizes.control, paddingHorizontal: space.lg, paddingVertical: space.sm },
  title: { ...layout.shrink, ...layout.centred },
});
