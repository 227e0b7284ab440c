import { formatAnswer } from "../solve";
import { formatNumber, formatQuantity, formatUnitFact, printable } from "../format";
import { CM_PER_UNIT, toCm } from "../units";

const STEP_TITLES = [
  "Unify the units",
  "Write the formula",
  "Substitute the values",
  "Compute",
  "Convert to the answer unit",
];

const say = (text) => ({ text, isEquation: false });
const equation = (text) => ({ text, isEquation: true });

const cm = (value) => formatQuantity(value, "cm");
const prints = (value) => printable(value).eq(value);
const equalsSign = (isExact) => (isExact ? "=" : "≈");

/** One change of unit, to or from cm, always by a whole factor. */
function unitChange({ value, from, to, result, isExact = true }) {
  const otherUnit = from === "cm" ? to : from;
  const factor = otherUnit === "mm" ? 10 : CM_PER_UNIT[otherUnit];
  const operator = CM_PER_UNIT[from] > CM_PER_UNIT[to] ? "×" : "÷";
  const sum = `${formatNumber(value)} ${operator} ${formatNumber(factor)}`;
  return equation(
    `${formatUnitFact(otherUnit)}, so ${sum} ${equalsSign(isExact)} ${formatQuantity(result, to)}`,
  );
}

const changeToCm = (value, unit) =>
  unit === "cm" ? [] : [unitChange({ value, from: unit, to: "cm", result: toCm(value, unit) })];

function unify(name, value, unit) {
  const given = formatQuantity(value, unit);
  return unit === "cm"
    ? [say(`The ${name} is already in cm: ${given}.`)]
    : [say(`Change the ${name}, ${given}, to cm.`), ...changeToCm(value, unit)];
}

const unifyMap = ({ mapValue, mapUnit }) => unify("map distance", mapValue, mapUnit);
const unifyReal = ({ realValue, realUnit }) => unify("real distance", realValue, realUnit);

function scaleAsRatio({ scaleGivenAs, scaleKey, scaleDenominator }) {
  const ratio = formatQuantity(scaleDenominator);
  const n = formatNumber(scaleDenominator);
  if (scaleGivenAs === "fraction") return [say(`The fraction 1/${n} is the scale ${ratio}.`)];
  if (!scaleKey) return [];

  const { mapValue, mapUnit, realValue, realUnit } = scaleKey;
  const key = `${formatQuantity(mapValue, mapUnit)} stands for ${formatQuantity(realValue, realUnit)}`;
  return [
    say(`First write the scale as 1:N. On this map, ${key}.`),
    ...changeToCm(mapValue, mapUnit),
    ...changeToCm(realValue, realUnit),
    equation(
      `${cm(toCm(realValue, realUnit))} ÷ ${cm(toCm(mapValue, mapUnit))} = ${n}, so the scale is ${ratio}`,
    ),
  ];
}

function toAnswerUnit({ unit, exact, shown }, resultCm) {
  const isExact = shown.eq(exact) && prints(resultCm);
  if (unit !== "cm") {
    return [unitChange({ value: resultCm, from: "cm", to: unit, result: shown, isExact })];
  }
  const answer = formatAnswer({ unit, exact, shown });
  return [say(`The answer is wanted in cm, so there is nothing to convert: ${answer}.`)];
}

function distanceSteps(solution, { unknown, formula, why, unifyKnown, sum, resultCm }) {
  const { problem, scale } = solution;
  return [
    [...scaleAsRatio(problem), ...unifyKnown(problem)],
    [
      equation(`${unknown} = ${formula}`),
      say(scale.eq(1) ? "At 1:1 the map and the ground are the same size." : why),
    ],
    [equation(`${unknown} = ${sum}`)],
    [equation(`${unknown} ${equalsSign(prints(resultCm))} ${cm(resultCm)}`)],
    toAnswerUnit(solution, resultCm),
  ];
}

const LINES_BY_TYPE = {
  findReal(solution) {
    const n = formatNumber(solution.scale);
    return distanceSteps(solution, {
      unknown: "real distance",
      formula: "map distance × N",
      why: `The ground is ${n} times larger than the map, so multiply.`,
      unifyKnown: unifyMap,
      sum: `${cm(solution.mapCm)} × ${n}`,
      resultCm: solution.realCm,
    });
  },
  findMap(solution) {
    const n = formatNumber(solution.scale);
    return distanceSteps(solution, {
      unknown: "map distance",
      formula: "real distance ÷ N",
      why: `The map is ${n} times smaller than the ground, so divide.`,
      unifyKnown: unifyReal,
      sum: `${cm(solution.realCm)} ÷ ${n}`,
      resultCm: solution.mapCm,
    });
  },
  findScale: (solution) => [
    [...unifyMap(solution.problem), ...unifyReal(solution.problem)],
    [
      equation("N = real distance ÷ map distance"),
      say("N is how many times the map distance fits into the real distance, so divide."),
    ],
    [equation(`N = ${cm(solution.realCm)} ÷ ${cm(solution.mapCm)}`)],
    [equation(`N ${equalsSign(prints(solution.scale))} ${formatNumber(solution.scale)}`)],
    [
      ...(solution.shown.eq(solution.exact) ? [] : [say("Round N to a whole number.")]),
      equation(`The scale is ${formatAnswer(solution)}`),
      say("A scale has no unit, because both distances were in cm and the cm cancel."),
    ],
  ],
};

export const workingSteps = (solution) =>
  LINES_BY_TYPE[solution.problem.type](solution).map((lines, index) => ({
    number: index + 1,
    title: STEP_TITLES[index],
    lines,
  }));
