import { Circle, G, Path } from "react-native-svg";
import { FRAME } from "@/domain/map/geometry";
import { mapColors, mapInks } from "@/theme/map";
import { MapText } from "./MapText";

function NorthArrow() {
  return (
    <G transform={`translate(${FRAME.width - 18} 18)`}>
      <Circle r={14} fill={mapColors.paper} stroke={mapColors.edge} strokeWidth={0.7} />
      <Path d="M0 -12l4.5 11L0 -3.5L-4.5 -1z" fill={mapColors.ink} />
      <MapText y={10}>N</MapText>
    </G>
  );
}

/** The ground itself. Each layer holds every feature of one kind in a single path. */
export function Scenery({ layers }) {
  return (
    <G strokeLinejoin="round">
      {layers.flatMap(([kind, outline], layer) =>
        mapInks[kind].map((ink, pass) => <Path key={`${layer} ${pass}`} d={outline} {...ink} />),
      )}
      <NorthArrow />
    </G>
  );
}
