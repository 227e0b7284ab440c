import { G, Path, Rect } from "react-native-svg";
import { formatNumber, formatQuantity } from "@/domain/format";
import { FRAME, rulerMarks, UNITS_PER_CM } from "@/domain/map/geometry";
import { barValues, legendForm, legendText } from "@/domain/map/legend";
import { mapColors, mapText } from "@/theme/map";
import { MapText, textWidth } from "./MapText";
import { Ruler, RULER_HEIGHT, RULER_TAIL } from "./Ruler";

const INSET = 5;
const PADDING = 4;
const LINE_HEIGHT = 22;
const BAR = { left: 13, top: 19, height: 6 };
const BRACKET_HEIGHT = 18;

/** A white panel in the bottom left corner. Its children are placed from its own top left. */
function Panel({ width, height, children }) {
  return (
    <G transform={`translate(${INSET} ${FRAME.height - INSET - height})`}>
      <Rect
        testID="map-legend"
        width={width}
        height={height}
        rx={5}
        fill={mapColors.paper}
        stroke={mapColors.edge}
        strokeWidth={0.7}
      />
      {children}
    </G>
  );
}

function WrittenScale({ text }) {
  const width = textWidth(text, mapText.name) + PADDING * 2;
  return (
    <Panel width={width} height={LINE_HEIGHT}>
      <MapText testID="legend-text" x={width / 2} y={15.5} fontSize={mapText.name}>
        {text}
      </MapText>
    </Panel>
  );
}

function SegmentLength({ scaleKey: { mapValue, mapUnit } }) {
  const width = mapValue * UNITS_PER_CM;
  return (
    <>
      <Path d={`M0 ${BAR.height + 1}v3H${width}v-3`} fill="none" stroke={mapColors.route} />
      <MapText testID="segment-length" x={width / 2} y={BAR.height + 16} fill={mapColors.route}>
        {formatQuantity(mapValue, mapUnit)}
      </MapText>
    </>
  );
}

function Bar({ scaleKey, rulerStart, marksSegment }) {
  const hasRuler = rulerStart !== undefined;
  const values = barValues(scaleKey);
  const count = values.length - 1;
  const segment = scaleKey.mapValue * UNITS_PER_CM;
  const lengthCm = scaleKey.mapValue * count;
  const labels = values.map((value, index) => ({
    text: index === count ? formatQuantity(value, scaleKey.realUnit) : formatNumber(value),
    // The number is centred on its boundary, whether or not a unit follows it.
    x: index * segment - textWidth(formatNumber(value), mapText.figure) / 2,
  }));
  const left = BAR.left + (rulerStart ?? 0) * UNITS_PER_CM;
  const right = Math.max(
    labels[count].x + textWidth(labels[count].text, mapText.figure) + PADDING,
    hasRuler ? rulerMarks(rulerStart, lengthCm).pop().x + RULER_TAIL : 0,
  );
  const height = BAR.top + BAR.height + (hasRuler ? RULER_HEIGHT : BRACKET_HEIGHT) + PADDING;
  return (
    <Panel width={left + right + PADDING} height={height}>
      <G transform={`translate(${left} ${BAR.top})`}>
        {hasRuler ? (
          <Ruler start={rulerStart} lengthCm={lengthCm} y={BAR.height} />
        ) : (
          <SegmentLength scaleKey={scaleKey} />
        )}
        {values.slice(1).map((_, index) => (
          <Rect
            key={index}
            testID="bar-segment"
            x={index * segment}
            width={segment}
            height={BAR.height}
            fill={index % 2 ? mapColors.paper : mapColors.ink}
            stroke={mapColors.ink}
          />
        ))}
        {marksSegment && (
          <Rect
            testID="marked-segment"
            width={segment}
            height={BAR.height}
            fill={mapColors.route}
            stroke={mapColors.route}
            strokeWidth={2}
          />
        )}
        {labels.map(({ text, x }) => (
          <MapText key={text} testID="bar-number" x={x} y={-4} textAnchor="start">
            {text}
          </MapText>
        ))}
      </G>
    </Panel>
  );
}

/** The map's scale, unless it is what the question asks for. */
export function Legend({ question, ...ruler }) {
  const form = legendForm(question);
  if (form === "bar") return <Bar scaleKey={question.scaleKey} {...ruler} />;
  return form && <WrittenScale text={legendText(question)} />;
}
