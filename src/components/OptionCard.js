import { StyleSheet, View } from "react-native";
import { colors, effects, layout, radius, sizes, space, tones } from "@/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Touchable } from "./Touchable";

/** A radio option where isChosen is given, and a way to another screen where it is not. */
export function OptionCard({ icon, title, hint, isChosen, onPress }) {
  const isRadio = isChosen !== undefined;
  const radioIcon = isChosen ? "checkmark-circle" : "ellipse-outline";
  return (
    <Touchable
      role={isRadio ? "radio" : "button"}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.card, isChosen && styles.chosen]}
    >
      <IconTile name={icon} />
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="hint">{hint}</AppText>
      </View>
      <Icon
        name={isRadio ? radioIcon : "chevron-forward"}
        color={isChosen ? colors.primary : colors.outline}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...layout.row,
    ...effects.shadow,
    gap: space.md,
    padding: space.md,
    borderWidth: sizes.border,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: tones.primary.tint },
  text: { flex: 1, gap: space.xxs },
});
