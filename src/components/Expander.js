import { colors, layout, sizes } from "@/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** Shows its children while open. */
export function Expander({ subject, isOpen, onToggle, children }) {
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={() => onToggle(!isOpen)} style={layout.row}>
        <AppText variant="label" tone="primary" style={layout.shrink}>
          {`${isOpen ? "Hide" : "Show"} ${subject}`}
        </AppText>
        <Icon
          name={isOpen ? "chevron-up" : "chevron-down"}
          color={colors.primary}
          size={sizes.smallIcon}
        />
      </Touchable>
      {isOpen && children}
    </>
  );
}
