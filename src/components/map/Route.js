import { Circle, G, Path } from "react-native-svg";
import { FRAME, UNITS_PER_CM } from "@/domain/map/geometry";
import { mapColors, mapText } from "@/theme/map";
import { MapText, textWidth } from "./MapText";
import { Ruler } from "./Ruler";

const RULER_GAP = 9;
const NAME_RISE = 11;
const MARGIN = 4;
const NUMBER_ROOM = 12;

/** The straight line between the two places, and the ruler beside it if there is one. */
export function Route({ route: { near, length, tilt }, rulerStart }) {
  const hasRuler = rulerStart !== undefined;
  const line = `M0 0H${length}`;
  return (
    <G transform={`translate(${near.x} ${near.y}) rotate(${tilt})`}>
      <Path d={line} stroke={mapColors.paper} strokeWidth={4.5} strokeOpacity={0.8} />
      <Path
        testID="map-route"
        d={line}
        stroke={mapColors.route}
        strokeWidth={2}
        strokeDasharray={[5, 2.5]}
      />
      {hasRuler && (
        <>
          <Ruler
            start={rulerStart}
            lengthCm={length / UNITS_PER_CM}
            y={RULER_GAP}
            leftmost={NUMBER_ROOM - near.x}
          />
          <Path
            d={`M-3.5 2h7L0 ${RULER_GAP + 2}zM${length - 3.5} 2h7L${length} ${RULER_GAP + 2}z`}
            fill={mapColors.route}
          />
        </>
      )}
    </G>
  );
}

export function Place({ name, x, y }) {
  const reach = textWidth(name, mapText.name) / 2 + MARGIN;
  const label = {
    x: Math.min(Math.max(x, reach), FRAME.width - reach),
    y: y - NAME_RISE,
    fontSize: mapText.name,
    fontWeight: "700",
    children: name,
  };
  return (
    <>
      <Circle testID="map-place" cx={x} cy={y} r={4.5} fill={mapColors.route} />
      <Circle cx={x} cy={y} r={1.8} fill={mapColors.paper} />
      <MapText
        {...label}
        testID="name-halo"
        stroke={mapColors.paper}
        strokeWidth={mapText.halo}
        strokeLinejoin="round"
      />
      <MapText {...label} testID="place-name" />
    </>
  );
}
