import { describeMap } from "@/domain/map/describe";
import { routeBetween } from "@/domain/map/geometry";
import { rulerOf } from "@/domain/map/ruler";
import { Drawing } from "./Drawing";
import { Legend } from "./Legend";
import { Place, Route } from "./Route";
import { Scenery } from "./Scenery";
import { SCENES } from "./scenes";

/** `marksSegment` picks out the segment that a ruler along the bar measures. */
export function MapPicture({ question, marksSegment = false }) {
  const { scene, from, to } = question.picture;
  const { title, places, layers } = SCENES[scene];
  const ruler = rulerOf(question);
  const [onBar, onRoute] = ruler?.isOnBar ? [ruler, null] : [null, ruler];
  // Where the scale is found from the bar, the question's distances are the bar's own.
  const hasRoute = question.type !== "findScale" || !onBar;
  const route = routeBetween(places[from], places[to], hasRoute ? question.mapValue : undefined);
  return (
    <Drawing testID="map-picture" label={describeMap(question, title)}>
      <Scenery layers={layers} />
      {hasRoute && <Route route={route} rulerStart={onRoute?.start} />}
      <Place name={from} {...route.near} />
      <Place name={to} {...route.far} />
      <Legend question={question} rulerStart={onBar?.start} marksSegment={onBar && marksSegment} />
    </Drawing>
  );
}
