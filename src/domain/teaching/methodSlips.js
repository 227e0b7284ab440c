import { Decimal } from "../decimal";
import { formatQuantity } from "../format";
import { fromCm } from "../units";

// A slip lists several values where a pupil may or may not have converted the units too.
const slip = (step, cause, values) => values.map((value) => ({ value, step, cause }));

function scaleKeySlips({ problem: { type, scaleKey }, exact }) {
  if (!scaleKey || type === "findScale") return [];
  const { mapValue, mapUnit } = scaleKey;
  return slip(
    1,
    `You may have read the scale as if it were for 1 ${mapUnit}. It is for ${formatQuantity(mapValue, mapUnit)}.`,
    [type === "findReal" ? exact.times(mapValue) : exact.div(mapValue)],
  );
}

const SLIPS_BY_TYPE = {
  findReal: ({ problem, mapCm, scale, unit }) => [
    ...slip(2, "You may have divided instead of multiplying. The ground is larger than the map.", [
      Decimal(problem.mapValue).div(scale),
      mapCm.div(scale),
      fromCm(mapCm.div(scale), unit),
      fromCm(scale.div(mapCm), unit),
      mapCm.div(fromCm(scale, unit)),
    ]),
    ...slip(4, "You may have stopped halfway. That is what just 1 cm on the map stands for.", [
      fromCm(scale, unit),
    ]),
  ],
  findMap: ({ problem, realCm, scale, unit }) => [
    ...slip(2, "You may have multiplied instead of dividing. The map is smaller than the ground.", [
      scale.times(problem.realValue),
      realCm.times(scale),
      fromCm(realCm.times(scale), unit),
      fromCm(scale, problem.realUnit).times(problem.realValue),
    ]),
    ...slip(2, "You may have the division upside down. Divide the real distance by N.", [
      scale.div(realCm),
      fromCm(scale.div(realCm), unit),
      scale.div(problem.realValue),
    ]),
  ],
  findScale: ({ problem, mapCm, realCm }) => [
    ...slip(2, "You may have multiplied the two distances instead of dividing.", [
      realCm.times(mapCm),
      Decimal(problem.realValue).times(problem.mapValue),
    ]),
    ...slip(
      2,
      "You may have the ratio upside down. Divide the real distance by the map distance.",
      [mapCm.div(realCm), Decimal(problem.mapValue).div(problem.realValue)],
    ),
    ...slip(4, "You may have stopped halfway. That is the real distance in cm, not yet divided.", [
      realCm,
    ]),
  ],
};

/** What each wrong method gives for this question's own numbers, likeliest first. */
export const methodSlips = (solution) => [
  ...SLIPS_BY_TYPE[solution.problem.type](solution),
  ...scaleKeySlips(solution),
];
