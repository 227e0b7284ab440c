import { formatQuantity, formatUnitFact } from "../format";
import { formatAnswer } from "../solve";
import { isOne } from "../work/pieces";
import { STEP } from "../work/plan";
import { writeWork } from "./figures";
import {
  equationText,
  figureText,
  lengthText,
  namesOf,
  numberText,
  placesText,
  reasonFor,
  sumText,
} from "./wording";
import { zerosTip } from "./zeros";

const STEP_TITLES = [
  "Unify the units",
  "Write the formula",
  "Substitute the values",
  "Compute",
  "Convert to the answer unit",
];

const say = (text) => ({ text, kind: "words" });
// A line may break before an operator, but not between it and its number.
const equation = (text) => ({ text: text.replace(/([×÷−]) /g, "$1\u00A0"), kind: "equation" });

/** A step is a list of parts. A part is some lines, and the piece of work that they write out. */
const told = (...lines) => ({ lines });

function sumLines(written, solution) {
  const tip = zerosTip(written);
  return [equation(equationText(written, solution)), ...(tip ? [{ text: tip, kind: "tip" }] : [])];
}

function readingLines(written, solution) {
  const { left: end, right: start, result } = written;
  const what = solution.ruler.isOnBar ? "One segment" : "The route";
  const marks = `${what} runs from ${figureText(start)} to ${figureText(end)} on the ruler`;
  return start.value.eq(0)
    ? [say(`${marks}, so it is ${figureText(result)} long.`)]
    : [say(`${marks}, so`), equation(equationText(written, solution))];
}

function conversionLines(written, solution) {
  const { step, left, operator, result } = written;
  const fact = formatUnitFact(left.unit, result.unit);
  const task = step === STEP.unify ? [say(`Change ${figureText(left)} to ${result.unit}.`)] : [];
  return operator === "×" && left.value.eq(1) && left.isExact
    ? [...task, equation(fact)]
    : [...task, say(`${fact}, so`), ...sumLines(written, solution)];
}

function partOf(written, solution) {
  const write = { read: readingLines, convert: conversionLines }[written.kind] ?? sumLines;
  return { written, lines: write(written, solution) };
}

function alreadyUnified(solution) {
  const { route, isFromMap, known } = solution;
  if (route === "key") return "The units already match the scale’s.";
  if (route === "compare") return `Both distances are already in ${known.unit}.`;
  return isFromMap && known.unit !== "cm"
    ? `A ratio works in any unit, so keep ${lengthText(known)} as it is.`
    : `The ${namesOf(solution).known} is already in ${known.unit}: ${lengthText(known)}.`;
}

/** The formula, with the name of the known distance in it or its number. */
function formulaOf(solution, known) {
  const { route, isFromMap, from, to } = solution;
  const { wanted } = namesOf(solution);
  if (route === "compare") return `N = ${known} ÷ map distance`;
  if (route === "ratio") return `${wanted} = ${known} ${isFromMap ? "×" : "÷"} N`;
  const counted = isOne(from) ? known : `${known} ÷ ${numberText(from)}`;
  return isOne(to)
    ? `${wanted} in ${to.unit} = ${counted}`
    : `${wanted} = ${counted} × ${lengthText(to)}`;
}

function whyNoSum(solution) {
  const { route, known, map, n, from, to } = solution;
  if (route === "compare") {
    return `The map distance is ${lengthText(map)}, so N is just the real distance in ${map.unit}.`;
  }
  if (route === "ratio") {
    return isOne(n)
      ? "At 1:1 the map and the ground are the same size."
      : `The map distance is ${lengthText(known)}, so the real distance is just N\u00A0${known.unit}.`;
  }
  return isOne(to)
    ? `${lengthText(from)} stands for ${lengthText(to)}, so the number stays the same.`
    : `The scale itself says what ${lengthText(from)} stands for.`;
}

function sumSteps(solution, sums, computed) {
  const { route, from, to } = solution;
  const { known, wanted } = namesOf(solution);
  const formula = equation(formulaOf(solution, route === "key" ? `number of ${from.unit}` : known));
  const outcome = equation(`${wanted} = ${figureText(computed)}`);
  if (sums.length === 0) {
    return [
      [told(formula, say(whyNoSum(solution)))],
      [told(say("There is no sum to write."))],
      [told(outcome)],
    ];
  }

  const [first] = sums;
  const needs = { count: from, repeat: to };
  const kinds = route === "key" ? ["count", "repeat"].filter((kind) => !isOne(needs[kind])) : [];
  const reasons = (kinds.length > 0 ? kinds : [first.kind]).map((kind) =>
    reasonFor(kind, solution),
  );
  const isReordered = sums.length === 2 && first.kind === "repeat";
  const parts = sums.map((written) => partOf(written, solution));
  return [
    [told(formula, say(reasons.join(" ")))],
    [told(equation(substituted(solution, first)))],
    [
      ...(isReordered ? [told(say("Multiply first, so that nothing is rounded on the way."))] : []),
      ...parts,
      // A count of exactly 1 leaves nothing to multiply.
      ...(sums[sums.length - 1].result.value.eq(computed.value) ? [] : [told(outcome)]),
    ],
  ];
}

const substituted = (solution, first) =>
  solution.route === "key"
    ? formulaOf(solution, numberText(solution.unified))
    : `${namesOf(solution).wanted} = ${sumText(first)}`;

function lastStep(solution, conversions, last) {
  const { unit, places, shown } = solution;
  const rounding = last.value.eq(shown) ? [] : [say(`Round to ${placesText(places)}.`)];
  if (!unit) {
    const ratio = equation(`The scale is ${formatAnswer(solution)}`);
    return [told(...rounding, ratio, say("A scale has no unit."))];
  }
  return [
    ...(conversions.length > 0 ? conversions : [told(say(`Already in ${unit}.`))]),
    ...rounding.map((line) =>
      told(line, equation(`${figureText(last)} ≈\u00A0${formatQuantity(shown, unit)}`)),
    ),
  ];
}

/** The five steps, each { number, title, parts }. */
export function workingSteps(solution) {
  const { pieces, last } = writeWork(solution);
  const inStep = (step) => pieces.filter((written) => written.step === step);
  const partsOf = (step) => inStep(step).map((written) => partOf(written, solution));
  const unifying = partsOf(STEP.unify);
  return [
    unifying.length > 0 ? unifying : [told(say(alreadyUnified(solution)))],
    ...sumSteps(solution, inStep(STEP.compute), inStep(STEP.finish)[0]?.left ?? last),
    lastStep(solution, partsOf(STEP.finish), last),
  ].map((parts, index) => ({ number: index + 1, title: STEP_TITLES[index], parts }));
}
