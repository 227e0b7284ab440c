import { isCorrect } from "@/domain/grading";
import { solveQuestion } from "@/domain/solve";
import { diagnose } from "@/domain/teaching/diagnose";
import { slipsOf } from "@/domain/teaching/slips";
import { valueOf } from "@/domain/work/pieces";
import { grid } from "../support/grid";
import { falseEquations, plain } from "../support/printed";
import { keyIn, mend } from "../support/pupil";
import { bank } from "../support/records";

const QUESTIONS = { "bank question": bank, "question of the grid": grid() };

function wrongAnswers(solution) {
  const { mapValue, realValue, scaleDenominator } = solution.problem;
  const slipped = slipsOf(solution).map(({ work }) => Number(valueOf(work).round(6)));
  const zero = Number(solution.shown.times(10));
  return [...new Set([...slipped, zero, mapValue, realValue, scaleDenominator])].filter(
    (value) => value > 0 && value <= 1e9 && !isCorrect(solution, value),
  );
}

test.each(Object.keys(QUESTIONS))(
  "a pupil who mends just what the advice names is right on every %s",
  (name) => {
    const blame = [];
    let mendedCount = 0;
    for (const question of QUESTIONS[name]) {
      const solution = solveQuestion(question);
      for (const typed of wrongAnswers(solution)) {
        const diagnosis = diagnose(solution, typed);
        const ways = mend(question, typed, diagnosis);
        if (!ways) continue;
        mendedCount += 1;
        const said = `${diagnosis.premise ?? ""} | ${diagnosis.sum}. ${diagnosis.advice}`;
        const isRight = ways.some((value) => isCorrect(solution, keyIn(value, question.prompt)));
        if (!isRight || falseEquations(diagnosis.advice).length > 0)
          blame.push(plain(`${question.prompt} → ${typed}: ${said}`));
      }
    }
    expect(blame).toEqual([]);
    expect(mendedCount / QUESTIONS[name].length).toBeGreaterThan(5);
  },
);
