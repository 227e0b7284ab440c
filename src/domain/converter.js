import { formatQuantity, formatResult } from "./format";
import { MAX_SCALE } from "./limits";
import { solve } from "./solve";
import { changeUnit, CM_PER_UNIT, UNITS } from "./units";

/** Gives { solution }, or { error } where the two distances make no valid scale. */
export function deriveScale(distances) {
  const solution = solve({ ...distances, type: "findScale" });
  const { dividend: real, divisor: map } = solution.work;
  if (map.gt(real)) {
    return {
      error: "Scale out of range. The map distance is longer than the real one. Check the units.",
    };
  }
  if (real.gt(map.times(MAX_SCALE))) {
    return {
      error: `Scale out of range. The limit is ${formatQuantity(MAX_SCALE)}. Check the units.`,
    };
  }
  return { solution };
}

export function scaleInWords({ exact }) {
  const inUnit = (unit) => formatResult(changeUnit(exact, "cm", unit), unit);
  const metres = exact.lt(CM_PER_UNIT.km) ? ` (${inUnit("m")})` : "";
  return `${formatQuantity(1, "cm")} represents ${inUnit("km")}${metres}`;
}

/**
 * The other distance, worked in the unit that reads best and listed in the rest.
 * scale is { scaleDenominator }, or { scaleKey } for a bar, which is used as it stands.
 */
export function convertDistance({ known, value, unit, ...scale }) {
  const problem =
    known === "map"
      ? { ...scale, type: "findReal", mapValue: value, mapUnit: unit }
      : { ...scale, type: "findMap", realValue: value, realUnit: unit };
  const cm = solve({ ...problem, answerUnit: "cm" }).exact;
  const largerUnits = known === "map" ? ["km", "m"] : [];
  const answerUnit = largerUnits.find((larger) => cm.gte(CM_PER_UNIT[larger])) ?? "cm";
  return {
    solution: solve({ ...problem, answerUnit }),
    alsoWrittenAs: UNITS.filter((other) => other !== answerUnit).map((other) =>
      formatResult(changeUnit(cm, "cm", other), other),
    ),
  };
}
