import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, layout, sizes } from "@/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** Shows its children once opened. A summary above the cue is part of the same target. */
export function Expander({ subject, summary, ignoresPress, children }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isOpen}

        onPress={() => ignoresPress || setIsOpen(!isOpen)}
        style={styles.target}
      >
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
