import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, layout, radius, sizes, space, tones, typography } from "@/theme";
import { AppText } from "./AppText";
import { ErrorLine } from "./ErrorLine";

function Affix({ text }) {
  if (!text) return null;
  return (
    <AppText variant="question" tone="neutral">
      {text}
    </AppText>
  );
}

export function TextField({
  label,
  prefix,
  suffix,
  hint,
  isHintSpoken,
  error,
  onBlur,
  style,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={layout.tight}>
      <AppText variant="label">{label}</AppText>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        <Affix text={prefix} />
        <TextInput
          {...props}
          aria-label={suffix ? `${label}, in ${suffix}` : label}
          aria-invalid={Boolean(error)}
          autoComplete="off"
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
      {hint && (
        <AppText variant="hint" aria-live={isHintSpoken ? "polite" : undefined}>
          {hint}
        </AppText>
      )}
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
