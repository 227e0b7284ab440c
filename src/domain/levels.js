// How hard a question is, and how far a pupil has come. Neither is stored or shown.
import { isEarned } from "./session";
import { workedPieces } from "./work/pieces";
import { planWork } from "./work/plan";

/** The difficulty at which each level above the lowest begins. */
const LEVEL_STARTS = [3, 6];
const RIGHT_TO_RISE = 3;
const WRONG_TO_FALL = 2;

export const TOP_LEVEL = LEVEL_STARTS.length;
export const ANSWERS_FOR_LEVEL = 20;

const sizeOf = ({ dividend, divisor }) => dividend.toNumber() / divisor.toNumber();

/** A point for each piece of work, a ruler's reading included, and more for awkward figures. */
export function difficultyOf(question) {
  const pieces = workedPieces(planWork(question).work);
  const figures = pieces.flatMap((part) => [part.left, part.right, part]).map(sizeOf);
  const largest = Math.max(0, ...figures);
  return (
    pieces.length +
    (figures.every(Number.isInteger) ? 0 : 1) +
    (largest >= 1e5 ? 2 : 0) +
    (largest >= 1e6 ? 3 : 0) +
    (question.answerDecimals === undefined ? 0 : 5)
  );
}

/** From 0 to TOP_LEVEL. */
export function levelOf(question) {
  const difficulty = difficultyOf(question);
  return LEVEL_STARTS.filter((start) => difficulty >= start).length;
}

/** How many levels a question is above the pupil's. A custom or deleted one is never any. */
export const levelsAbove = (question, level) =>
  question?.source === "bank" ? levelOf(question) - level : 0;

/** The pupil's level after these attempts at one type, oldest first. */
export function pupilLevel(attempts, questionsById) {
  let [level, right, wrong] = [0, 0, 0];
  for (const attempt of attempts) {
    const above = levelsAbove(questionsById.get(attempt.questionId), level);
    right = isEarned(attempt) ? right + (above >= 0 ? 1 : 0) : 0;
    wrong = attempt.correct ? 0 : wrong + (above <= 0 ? 1 : 0);
    if (right === RIGHT_TO_RISE) [level, right] = [Math.min(level + 1, TOP_LEVEL), 0];
    if (wrong === WRONG_TO_FALL) [level, wrong] = [Math.max(level - 1, 0), 0];
  }
  return level;
}
