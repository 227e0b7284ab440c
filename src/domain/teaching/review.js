import { formatQuantity } from "../format";
import { isCorrect } from "../grading";
import { formatAnswer, solveQuestion } from "../solve";
import { diagnose } from "./diagnose";

/** Everything that the screens say about one answer to one question. */
export function reviewAnswer(question, answeredValue) {
  const solution = solveQuestion(question);
  const correct = isCorrect(solution, answeredValue);
  return {
    solution,
    correct,
    isExact: solution.shown.eq(answeredValue),
    given: formatQuantity(answeredValue, solution.unit),
    expected: formatAnswer(solution),
    diagnosis: correct ? null : diagnose(solution, answeredValue),
  };
}
