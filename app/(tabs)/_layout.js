import { Navigator, TabRouter } from "expo-router";
import { useState } from "react";
import { useSelector } from "react-redux";
import { BottomTabs } from "@/components/shell/BottomTabs";
import { TabScene, TabScenes } from "@/components/shell/TabScenes";
import { useIsKeyboardOpen } from "@/hooks/useIsKeyboardOpen";
import { selectOpenMistakeCount } from "@/store/selectors";

// Android's Back leads to Practice.
const ROUTER_OPTIONS = { backBehavior: "initialRoute" };

function MainTabBar({ selected, onSelect }) {
  const openMistakes = useSelector(selectOpenMistakeCount);
  if (useIsKeyboardOpen()) return null;
  return (
    <BottomTabs
      selected={selected}
      onSelect={onSelect}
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

/** A tab is drawn at its first visit, and then kept. */
function VisitedTabs() {
  const { state, descriptors, navigation, NavigationContent } = Navigator.useContext();
  const selected = state.routes[state.index].name;
  const [visited, setVisited] = useState([selected]);
  if (!visited.includes(selected)) setVisited([...visited, selected]);

  return (
    <NavigationContent>
      <TabScenes>
        {state.routes
          .filter(({ name }) => visited.includes(name))
          .map(({ key, name }) => (
            <TabScene key={key} isShown={name === selected}>
              {descriptors[key].render()}
            </TabScene>
          ))}
      </TabScenes>
      <MainTabBar selected={selected} onSelect={navigation.navigate} />
    </NavigationContent>
  );
}

// The router's ready-made Tabs draws a frame, a header and an animation that this app has no use for.
export default function TabsLayout() {
  return (
    <Navigator router={TabRouter} initialRouteName="practice" routerOptions={ROUTER_OPTIONS}>
      <VisitedTabs />
    </Navigator>
  );
}
