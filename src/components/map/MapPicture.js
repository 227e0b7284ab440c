import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";
import { describeMap } from "@/domain/map/describe";
import { FRAME, routeBetween } from "@/domain/map/geometry";
import { radius } from "@/theme";
import { MAP_MAX_WIDTH, mapColors } from "@/theme/map";
import { Legend } from "./Legend";
import { Place, Route } from "./Route";
import { Scenery } from "./Scenery";
import { SCENES } from "./scenes";

// Memoised, since the drill renders again at every keystroke.
export const MapPicture = memo(function MapPicture({ question }) {
  const { scene, from, to, ruler } = question.picture;
  const { title, places, layers } = SCENES[scene];
  const rulerStartOn = (part) => (ruler?.along === part ? ruler.start : undefined);
  // Where the scale is found from the bar, the question's distances are the bar's own.
  const hasRoute = question.type !== "findScale" || ruler.along === "route";
  const route = routeBetween(places[from], places[to], hasRoute ? question.mapValue : undefined);
  return (
    <View
      testID="map-picture"
      role="img"
      accessible
      aria-label={describeMap(question, title)}
      style={styles.frame}
    >
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${FRAME.width} ${FRAME.height}`}>
        <Scenery layers={layers} />
        {hasRoute && <Route route={route} rulerStart={rulerStartOn("route")} />}
        <Place name={from} {...route.near} />
        <Place name={to} {...route.far} />
        <Legend question={question} rulerStart={rulerStartOn("bar")} />
      </Svg>
      <View style={styles.edge} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    maxWidth: MAP_MAX_WIDTH,
    alignSelf: "center",
    aspectRatio: FRAME.width / FRAME.height,
    borderRadius: radius.badge,
    overflow: "hidden",
  },
  // Laid over the map, since a border on the frame would shrink the lettering.
  edge: {
    position: "absolute",
    inset: 0,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: mapColors.edge,
    borderRadius: radius.badge,
  },
});
