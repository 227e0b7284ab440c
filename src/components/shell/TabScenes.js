import { StyleSheet } from "react-native";
import { Screen, ScreenContainer } from "react-native-screens";
import { layout } from "@/theme";

const [DETACHED, ON_TOP] = [0, 2];

export function TabScenes({ children }) {
  return (
    <ScreenContainer hasTwoStates style={layout.fill}>
      {children}
    </ScreenContainer>
  );
}

/** A covered tab keeps its state and its place in a list, and leaves the window. */
export function TabScene({ isShown, children }) {
  return (
    <Screen
      activityState={isShown ? ON_TOP : DETACHED}
      aria-hidden={!isShown}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Screen>
  );
}
