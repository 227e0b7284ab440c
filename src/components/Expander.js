import { StyleSheet, View } from "react-native";
import { colors, layout, sizes } from "@/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** Shows its children while open. A summary above the cue is part of the same target. */
export function Expander({ subject, summary, isOpen, onToggle, children }) {
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={() => onToggle(!isOpen)} style={styles.target}>
        {summary}
        <View style={layout.row}>
          <AppText variant="label" tone="primary" style={layout.shrink}>
            {`${isOpen ? "Hide" : "Show"} ${subject}`}
          </AppText>
          <Icon
            name={isOpen ? "chevron-up" : "chevron-down"}
            color={colors.primary}
            size={sizes.smallIcon}
          />
        </View>
      </Touchable>
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  target: { ...layout.stack, justifyContent: "center" },
});
