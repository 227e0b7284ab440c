import { formatQuantity } from "../format";
import { isCorrect } from "../grading";
import { formatAnswer, solveQuestion } from "../solve";
import { diagnose } from "./diagnose";

/** What the screens say about a question where there is no answer to look back on. */
export function reviewQuestion(question) {
  const solution = solveQuestion(question);
  return { solution, expected: formatAnswer(solution) };
}

/**
 * What they say about one answer. It is `given` only where it differs from the right one.
 * `helpStep` is the step that help had reached, if it was asked for.
 */
export function reviewAnswer(question, answeredValue, helpStep) {
  const { solution, expected } = reviewQuestion(question);
  const correct = isCorrect(solution, answeredValue);
  return {
    solution,
    expected,
    correct,
    given: solution.shown.eq(answeredValue) ? null : formatQuantity(answeredValue, solution.unit),
    diagnosis: correct ? null : diagnose(solution, answeredValue, helpStep),
  };
}
