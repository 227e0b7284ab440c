import { StyleSheet, View } from "react-native";
import { colors, layout, radius, space, tones } from "@/theme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

/** Options for Segments or Chips, from { value: label } or from values that label themselves. */
const toOptions = (options) =>
  Array.isArray(options) ? options.map((value) => [value, String(value)]) : Object.entries(options);

function RadioGroup({ label, showLabel, options, value, onChange, groupStyle, optionStyle }) {
  const group = (
    <View role="radiogroup" aria-label={label} style={groupStyle}>
      {toOptions(options).map(([option, text]) => {
        const isChosen = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isChosen}
            // A phone's screen reader does not speak the group's label.
            accessibilityHint={label}
            onPress={() => onChange(option)}
            style={[styles.option, optionStyle, isChosen && styles.chosen]}
          >
            <AppText variant="label" tone={isChosen ? "primary" : "neutral"} style={styles.text}>
              {text}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
  if (!showLabel) return group;
  return (
    <View style={layout.tight}>
      <AppText variant="label">{label}</AppText>
      {group}
    </View>
  );
}

export function Segments(props) {
  return <RadioGroup {...props} groupStyle={styles.track} optionStyle={styles.segment} />;
}

export function Chips(props) {
  return <RadioGroup {...props} groupStyle={styles.chips} optionStyle={styles.chip} />;
}

const styles = StyleSheet.create({
  option: {
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    borderWidth: 2,
    borderColor: "transparent",
  },
  chosen: { borderColor: colors.primary, backgroundColor: tones.primary.tint },
  text: layout.centred,
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radius.control,
    backgroundColor: colors.line,
  },
  segment: { flexGrow: 1, borderRadius: radius.control },
  chips: { ...layout.wrap, gap: space.xs },
  chip: { flexGrow: 1, borderRadius: radius.pill, backgroundColor: colors.card },
});
