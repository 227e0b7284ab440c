import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, layout, radius, sizes, space, tones, typography } from "@/theme";
import { AppText } from "./AppText";
import { ErrorLine } from "./ErrorLine";
import { useKeptInView } from "./focus/pane";
import { useFieldGuard } from "./presses/guards";

function Affix({ text }) {
  if (!text) return null;
  return (
    <AppText variant="question" tone="neutral">
      {text}
    </AppText>
  );
}

/** While it has the focus, it stays in view with whatever is `above` it and its children. */
export function TextField({
  above,
  children,
  label,
  labelVariant = "label",
  prefix,
  suffix,
  hint,
  error,
  onBlur,
  style,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  const keptInView = useKeptInView(isFocused, Boolean(above) || props.multiline);
  const guarded = useFieldGuard();
  return (
    <View {...keptInView} style={layout.tight}>
      {above}
      <AppText variant={labelVariant}>{label}</AppText>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid, guarded]}>
        <Affix text={prefix} />
        <TextInput
          {...props}
          aria-label={suffix ? `${label}, in ${suffix}` : label}
          aria-invalid={Boolean(error)}
          autoComplete="off"
          // iOS does not lift a field that scrolls by itself above the keyboard.
          scrollEnabled={!props.multiline}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, props.multiline && styles.area, style]}
        />
        <Affix text={suffix} />
      </View>
      <ErrorLine message={error} />
      {hint && <AppText variant="hint">{hint}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...layout.row,
    gap: space.xs,
    paddingHorizontal: space.md,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: tones.wrong.color, boxShadow: "none" },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * sizes.border,
    padding: 0,
    // The box around it shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  area: { minHeight: sizes.textArea, paddingVertical: space.md, textAlignVertical: "top" },
});
