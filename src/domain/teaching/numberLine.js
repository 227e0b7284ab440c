import { Decimal } from "../decimal";
import { formatResult } from "../format";
import { fromCm } from "../units";

const MOST_CM_TICKS = 30;

/** The double number line: its marks (nearest first, at 0 to 1), ticks and text equivalent. */
export function numberLine({ problem, mapCm, realCm, scale }) {
  const longestCm = Math.max(1, mapCm.toNumber());
  const mark = (onMapCm, mapUnit, onGroundCm) => ({
    position: onMapCm.toNumber() / longestCm,
    map: formatResult(fromCm(onMapCm, mapUnit), mapUnit),
    ground: formatResult(fromCm(onGroundCm, problem.realUnit), problem.realUnit),
  });
  const oneCm = mark(Decimal(1), "cm", scale);
  const own = mark(mapCm, problem.mapUnit, realCm);
  const marks = mapCm.eq(1) ? [oneCm] : [oneCm, own];
  const tickCount = longestCm > MOST_CM_TICKS ? 0 : Math.floor(longestCm);

  return {
    description: `${marks
      .map(({ map, ground }) => `${map} on the map stands for ${ground} on the ground`)
      .join(", so ")}.`,
    marks: mapCm.lt(1) ? [own, oneCm] : marks,
    ticks: Array.from({ length: tickCount }, (_, index) => (index + 1) / longestCm),
  };
}
