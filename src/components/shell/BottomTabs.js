import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, space, tones } from "@/theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { useIsKeyboardOpen } from "../useIsKeyboardOpen";

function Tab({ title, icon, count, isSelected, onPress }) {
  const tone = isSelected ? "primary" : "neutral";
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={count ? `${title} ${count} open` : title}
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
        <AppText variant="badge" aria-hidden style={styles.count}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
}

/** Unlike the router's own bar, this one wraps where large text would be cut short. */
export function BottomTabs({ tabs, selected, onSelect }) {
  if (useIsKeyboardOpen()) return null;
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => (
        <Tab
          key={tab.name}
          {...tab}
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
    top: space.xxs,
    right: "12%",
    minWidth: sizes.smallIcon,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    textAlign: "center",
    color: colors.onPrimary,
    backgroundColor: tones.wrong.color,
  },
});
