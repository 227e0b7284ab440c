import { TabSlot, useTabsWithTriggers } from "expo-router/ui";
import { useSelector } from "react-redux";
import { BottomTabs } from "@/components/shell/BottomTabs";
import { useIsKeyboardOpen } from "@/hooks/useIsKeyboardOpen";
import { selectOpenMistakeCount } from "@/store/selectors";
import { layout } from "@/theme";

// Android's Back leads to Practice.
export const unstable_settings = { anchor: "practice" };

const TABS = [
  { name: "convert", title: "Convert", icon: "calculator" },
  { name: "practice", title: "Practice", icon: "school" },
  { name: "mistakes", title: "Mistakes", icon: "book" },
  { name: "stats", title: "Stats", icon: "stats-chart" },
  { name: "more", title: "More", icon: "ellipsis-horizontal-circle" },
];

const TRIGGERS = TABS.map(({ name }) => ({ type: "internal", name, href: `/${name}` }));

function MainTabBar(props) {
  const mistakes = useSelector(selectOpenMistakeCount);
  if (useIsKeyboardOpen()) return null;
  return <BottomTabs {...props} tabs={TABS} counts={{ mistakes }} />;
}

export default function TabsLayout() {
  const { state, navigation, NavigationContent } = useTabsWithTriggers({
    triggers: TRIGGERS,
    backBehavior: "initialRoute",
  });
  return (
    <NavigationContent>
      <TabSlot style={layout.fill} />
      <MainTabBar selected={state.routes[state.index].name} onSelect={navigation.navigate} />
    </NavigationContent>
  );
}
