import { Decimal } from "../decimal";
import { formatUnitFact } from "../format";
import { CM_PER_UNIT } from "../units";

/** The two unit changes of a question. The answer is times the first factor, over the second. */
function conversionsOf({ type, mapUnit, realUnit, answerUnit }) {
  const isScale = type === "findScale";
  return [
    { unit: type === "findReal" ? mapUnit : realUnit, step: 1, multiplies: true },
    { unit: isScale ? mapUnit : answerUnit, step: isScale ? 1 : 5, multiplies: false },
  ].filter(({ unit }) => unit !== "cm");
}

function withFactor(answer, { unit, multiplies }, wrongFactor) {
  const error = Decimal(wrongFactor).div(CM_PER_UNIT[unit]);
  return multiplies ? answer.times(error) : answer.div(error);
}

function skippedCause({ unit, step }) {
  if (unit === "mm") return "You may have taken mm as cm.";
  return step === 1
    ? `You may have forgotten to change ${unit} to cm.`
    : `You may have forgotten to change cm to ${unit}.`;
}

function kilometreSlips({ unit, step }) {
  if (unit !== "km") return [];
  return [
    { factor: 1000, cause: "You may have taken 1 km as 1000 cm." },
    {
      factor: 100,
      cause:
        step === 5
          ? "You may have stopped at metres."
          : "You may have used 100, which only works for metres.",
    },
  ];
}

function neverConverted({ problem, exact }, [first, second]) {
  if (!second) return [];
  return [
    {
      value: withFactor(withFactor(exact, first, 1), second, 1),
      step: problem.type === "findReal" ? 5 : 1,
      cause: `You may have forgotten to convert the units: ${first.unit} and ${second.unit} are different sizes.`,
    },
  ];
}

/** What each way of mishandling this question's units gives, likeliest first. */
export function unitSlips(solution) {
  const conversions = conversionsOf(solution.problem);
  const eachConversion = (slipsOf) =>
    conversions.flatMap((conversion) =>
      slipsOf(conversion).map(({ factor, cause }) => ({
        value: withFactor(solution.exact, conversion, factor),
        step: conversion.step,
        cause: `${cause} Remember: ${formatUnitFact(conversion.unit)}.`,
      })),
    );
  return [
    ...eachConversion((conversion) => [{ factor: 1, cause: skippedCause(conversion) }]),
    ...neverConverted(solution, conversions),
    ...eachConversion(kilometreSlips),
    ...eachConversion(({ unit }) => [
      {
        factor: Decimal(1).div(CM_PER_UNIT[unit]),
        cause: "You may have converted the wrong way round.",
      },
    ]),
  ];
}
