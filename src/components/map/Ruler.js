import { G, Path, Rect } from "react-native-svg";
import { rulerMarks } from "@/domain/map/geometry";
import { mapColors } from "@/theme/map";
import { MapText } from "./MapText";

export const RULER_HEIGHT = 26;
/** The room after the last mark, which holds the unit. */
export const RULER_TAIL = 29;

const HEAD = 9;
const TICK = { whole: 10, half: 6 };
const BASELINE = 22;

/** Its `start` mark lies at x = 0. Numbers left of `leftmost` would be cut by the frame. */
export function Ruler({ start, lengthCm, y, leftmost = -Infinity }) {
  const marks = rulerMarks(start, lengthCm);
  const [first, last] = [marks[0].x, marks[marks.length - 1].x];
  const ticks = marks.map(({ cm, x }) => `M${x} ${y}v${cm % 1 ? TICK.half : TICK.whole}`);
  return (
    <G>
      <Rect
        x={first - HEAD}
        y={y}
        width={HEAD + last - first + RULER_TAIL}
        height={RULER_HEIGHT}
        rx={2}
        fill={mapColors.ruler}
        fillOpacity={0.94}
        stroke={mapColors.rulerEdge}
      />
      <Path testID="ruler-ticks" d={ticks.join("")} stroke={mapColors.ink} strokeWidth={1.2} />
      {marks
        .filter(({ cm, x }) => cm % 1 === 0 && x >= leftmost)
        .map(({ cm, x }) => (
          <MapText key={cm} testID="ruler-number" x={x} y={y + BASELINE}>
            {String(cm)}
          </MapText>
        ))}
      <MapText x={last + RULER_TAIL - 3} y={y + BASELINE} textAnchor="end" fontWeight="400">
        cm
      </MapText>
    </G>
  );
}
