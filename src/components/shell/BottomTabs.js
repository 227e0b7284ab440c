import { Platform, StyleSheet, View } from "react-native";
import { colors, radius, sizes, space, tones } from "@/theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";

const MOST_COUNTED = 99;

// iOS has no trait for a tab, only for the bar, so there a tab is a button.
const ROLES = Platform.select({
  ios: { bar: { accessibilityRole: "tabbar" }, tab: "button" },
  default: { bar: { role: "tablist" }, tab: "tab" },
});

function Tab({ title, icon, count, isSelected, onPress }) {
  const tone = isSelected ? "primary" : "neutral";
  const counted = count > MOST_COUNTED ? `${MOST_COUNTED}+` : count;
  return (
    <Touchable
      role={ROLES.tab}
      aria-selected={isSelected}
      aria-label={count ? `${title} ${counted} open` : title}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.icon, isSelected && styles.selected]}>
        <Icon name={isSelected ? icon : `${icon}-outline`} color={tones[tone].color} />
      </View>
      <AppText variant="badge" tone={tone}>
        {title}
      </AppText>
      {count > 0 && (
        <AppText
          variant="badge"
          aria-hidden
          testID="tab-count"
          maxFontSizeMultiplier={1.4}
          style={styles.count}
        >
          {counted}
        </AppText>
      )}
    </Touchable>
  );
}

/** Unlike the router's own bar, this one wraps where large text would be cut short. */
export function BottomTabs({ tabs, counts, selected, onSelect }) {
  return (
    <View {...ROLES.bar} style={styles.bar}>
      {tabs.map((tab) => (
        <Tab
          key={tab.name}
          {...tab}
          count={counts[tab.name]}
          isSelected={tab.name === selected}
          onPress={() => onSelect(tab.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    maxWidth: sizes.column / 5,
    padding: space.xs,
    gap: space.xxs,
  },
  icon: { paddingHorizontal: space.md, paddingVertical: space.xxs, borderRadius: radius.pill },
  selected: { backgroundColor: tones.primary.tint },
  count: {
    position: "absolute",
    top: 0,
    // It starts at the icon's right edge and grows away from it.
    left: "50%",
    marginLeft: sizes.icon / 2 + space.xs,
    minWidth: sizes.smallIcon,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    textAlign: "center",
    color: colors.onPrimary,
    backgroundColor: tones.wrong.color,
  },
});
