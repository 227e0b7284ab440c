// Puts a slip's faults into words, so that mending what they name gives the right answer.
import { formatQuantity } from "../format";
import { formatAnswer } from "../solve";
import { conversionIn, isOne, piecesOf, rework, valueOf } from "../work/pieces";
import { STEP } from "../work/plan";
import { statedConversion, writeSum } from "./slipSum";
import { lengthText, meaningOf, numberText, OPERATOR_VERBS, sentences } from "./wording";

/** A route that the steps do not show, from where it went wrong to its answer. */
function finished({ route, faults }) {
  const { work, exact, shown, unit } = route;
  if (work.step === STEP.finish) {
    const [product, answer] = [lengthText(work.left), formatAnswer(route)];
    return faults.every(({ piece }) => piece === work)
      ? `${product} is ${answer}.`
      : `${writeSum(work.left).sum} =\u00A0${product}, which is ${answer}.`;
  }
  const conversion = conversionIn(work);
  const unified = conversion && statedConversion(conversion);
  const { sum } = writeSum(rework(work, (part) => (part === conversion ? unified : part)));
  const equation = `${sum} ${shown.eq(exact) ? "=" : "≈"}\u00A0${formatQuantity(shown, unit)}.`;
  return unified ? `${unified.premise}, and ${equation}` : equation;
}

export function adviceFor(slip) {
  const { route, faults } = slip;
  const named = faults.flatMap(({ fault, ...found }) =>
    [fault.says, !route.aside && fault.fix].map((say) => say && say({ ...found, route, slip })),
  );
  if (!route.aside) return sentences(...named);
  const unstated = route.n?.premise && !writeSum(slip.work).premise;
  const scale = unstated && `The scale is ${formatQuantity(valueOf(route.n))}.`;
  return sentences(...named, scale, finished(slip), route.aside);
}

/** The whole route in one sentence, for a pupil who has done none of it. */
export function directionsFor(route) {
  const moves = piecesOf(route.work)
    .filter(({ kind, right }) => kind !== "read" && !isOne(right))
    .map(({ kind, left, operator, right, unit }) =>
      kind === "convert"
        ? `change ${left.unit} to ${unit}`
        : `${OPERATOR_VERBS[operator]} by ${numberText(right)}`,
    );
  if (moves.length === 0) return meaningOf(route);
  const last = `${moves.length > 1 ? ", then" : " and"} ${moves.pop()}`;
  return `${[`Take ${lengthText(route.known)}`, ...moves].join(", ")}${last}.`;
}
