// How hard a question is, and how far a pupil has come. Neither is stored or shown.
import { DRILL_TYPES } from "./questionTypes";
import { isEarned } from "./session";
import { workedPieces } from "./work/pieces";
import { planWork } from "./work/plan";

/** The difficulty at which each level above the lowest begins. */
const LEVEL_STARTS = [3, 6];
const RIGHT_TO_RISE = 3;
const WRONG_TO_FALL = 2;

export const TOP_LEVEL = LEVEL_STARTS.length;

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

const arrivedAt = (level) => ({ level, right: 0, wrong: 0 });

/**
 * The pupil's level in each type after these attempts, oldest first. `bankLevels` maps an id
 * to its level. Any other question counts as at the pupil's own.
 */
export function pupilLevels(attempts, bankLevels) {
  const runs = new Map(DRILL_TYPES.map((type) => [type, arrivedAt(0)]));
  for (const attempt of attempts) {
    const run = runs.get(attempt.type);
    if (!run) continue;
    const gap = (bankLevels.get(attempt.questionId) ?? run.level) - run.level;
    run.right = isEarned(attempt) ? run.right + (gap >= 0 ? 1 : 0) : 0;
    run.wrong = attempt.correct ? 0 : run.wrong + (gap <= 0 ? 1 : 0);
    if (run.right === RIGHT_TO_RISE && run.level < TOP_LEVEL) {
      runs.set(attempt.type, arrivedAt(run.level + 1));
    } else if (run.wrong === WRONG_TO_FALL && run.level > 0) {
      runs.set(attempt.type, arrivedAt(run.level - 1));
    }
  }
  return Object.fromEntries(DRILL_TYPES.map((type) => [type, runs.get(type).level]));
}
