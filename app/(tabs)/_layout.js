import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { useSelector } from "react-redux";
import { BottomTabs } from "@/components/shell/BottomTabs";
import { TabScene } from "@/components/shell/TabScene";
import { useIsKeyboardOpen } from "@/hooks/useIsKeyboardOpen";
import { selectOpenMistakeCount } from "@/store/selectors";

const SCREEN_OPTIONS = { headerShown: false };

function MainTabBar({ state, navigation }) {
  const openMistakes = useSelector(selectOpenMistakeCount);
  if (useIsKeyboardOpen()) return null;
  return (
    <BottomTabs
      selected={state.routes[state.index].name}
      onSelect={navigation.navigate}
      tabs={[
        { name: "convert", title: "Convert", icon: "calculator" },
        { name: "practice", title: "Practice", icon: "school" },
        { name: "mistakes", title: "Mistakes", icon: "book", count: openMistakes },
        { name: "stats", title: "Stats", icon: "stats-chart" },
        { name: "more", title: "More", icon: "ellipsis-horizontal-circle" },
      ]}
    />
  );
}

function Scene({ children }) {
  return <TabScene isShown={useIsFocused()}>{children}</TabScene>;
}

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(props) => <MainTabBar {...props} />}
    >
      {/* The first route is where Android Back leads. */}
      <Tabs.Screen name="practice" />
    </Tabs>
  );
}
