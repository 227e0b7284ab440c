import { formatQuantity, formatResult } from "./format";
import { MAX_SCALE } from "./limits";
import { solve } from "./solve";
import { CM_PER_UNIT, fromCm, UNITS } from "./units";

/** Gives { solution }, or { error } where the two distances make no valid scale. */
export function deriveScale(distances) {
  const solution = solve({ ...distances, type: "findScale" });
  if (solution.mapCm.gt(solution.realCm)) {
    return {
      error: "Scale out of range. The map distance is longer than the real one. Check the units.",
    };
  }
  if (solution.realCm.gt(solution.mapCm.times(MAX_SCALE))) {
    return {
      error: `Scale out of range. The limit is ${formatQuantity(MAX_SCALE)}. Check the units.`,
    };
  }
  return { solution };
}

export function scaleInWords({ scale }) {
  const inUnit = (unit) => formatResult(fromCm(scale, unit), unit);
  const metres = scale.lt(CM_PER_UNIT.km) ? ` (${inUnit("m")})` : "";
  return `1 cm represents ${inUnit("km")}${metres}`;
}

/** The other distance, worked in the unit that reads best and listed in the rest. */
export function convertDistance({ scaleDenominator, known, value, unit }) {
  const problem =
    known === "map"
      ? { type: "findReal", scaleDenominator, mapValue: value, mapUnit: unit }
      : { type: "findMap", scaleDenominator, realValue: value, realUnit: unit };
  const cm = solve({ ...problem, answerUnit: "cm" }).exact;
  const largerUnits = known === "map" ? ["km", "m"] : [];
  const answerUnit = largerUnits.find((larger) => cm.gte(CM_PER_UNIT[larger])) ?? "cm";
  return {
    solution: solve({ ...problem, answerUnit }),
    alsoWrittenAs: UNITS.filter((other) => other !== answerUnit).map((other) =>
      formatResult(fromCm(cm, other), other),
    ),
  };
}
