import { isAfter } from "date-fns/isAfter";
import { DRILL_TYPES } from "./questionTypes";
import { isEarned } from "./session";

export const TARGET_PERCENT = 70;
const MIN_ATTEMPTS_TO_JUDGE = 5;
const MOST_WEAK_TYPES = 2;

/**
 * Records made after a reset carry its id, which holds whatever the clock does.
 * Dates decide only where the settings name a reset time and no id.
 */
export function isSinceReset(record, time, resetId, statsResetAt) {
  if (resetId) return record.resetId === resetId;
  return !statsResetAt || isAfter(time, statsResetAt);
}

const TALLY_KEYS = [...DRILL_TYPES, "mixed"];

const emptyTally = () =>
  Object.fromEntries(TALLY_KEYS.map((key) => [key, { answered: 0, correct: 0, helped: 0 }]));

/** Answers, those right alone and those right with help, by type. "mixed" has the totals. */
export function tallyAttempts(attempts, resetId, statsResetAt) {
  const tally = emptyTally();
  const count = (score, attempt) => {
    score.answered += 1;
    if (isEarned(attempt)) score.correct += 1;
    if (attempt.helped) score.helped += 1;
  };
  for (const attempt of attempts) {
    if (!isSinceReset(attempt, attempt.answeredAt, resetId, statsResetAt)) continue;
    count(tally.mixed, attempt);
    if (attempt.type) count(tally[attempt.type], attempt);
  }
  return tally;
}

export function addTallies(tallies) {
  const total = emptyTally();
  for (const tally of tallies) {
    for (const key of TALLY_KEYS) {
      total[key].answered += tally[key].answered;
      total[key].correct += tally[key].correct;
      total[key].helped += tally[key].helped;
    }
  }
  return total;
}

const isBelow = ({ answered, correct }, percent) => correct * 100 < percent * answered;

/** A whole percentage that never rounds up to the target or to 100. */
export function accuracyPercent(score) {
  if (score.answered === 0) return 0;
  const percent = Math.round((score.correct * 100) / score.answered);
  const isMilestone = percent === TARGET_PERCENT || percent === 100;
  return isMilestone && isBelow(score, percent) ? percent - 1 : percent;
}

export const accuracyText = (score) =>
  `${accuracyPercent(score)}% correct${score.helped > 0 ? " on your own" : ""}`;

export const countsText = ({ answered, correct, helped }) =>
  helped > 0
    ? `${answered} answered: ${correct} right on your own, ${helped} with help`
    : `${correct} of ${answered}`;

/** Helped is not wrong, so only wrong answers bring the warning colour. */
export function accuracyTone(score) {
  if (score.answered === 0) return "neutral";
  if (!isBelow(score, TARGET_PERCENT)) return "correct";
  const withHelp = { ...score, correct: score.correct + score.helped };
  return isBelow(withHelp, TARGET_PERCENT) ? "warning" : "primary";
}

export const scoreOfSession = ({ answeredCount, correctCount, helpedCount = 0 }) => ({
  answered: answeredCount,
  correct: correctCount,
  helped: helpedCount,
});

export const findWeakTypes = (tally) =>
  DRILL_TYPES.map((type) => ({ type, ...tally[type] }))
    .filter((score) => score.answered >= MIN_ATTEMPTS_TO_JUDGE && isBelow(score, TARGET_PERCENT))
    .sort((a, b) => a.correct * b.answered - b.correct * a.answered || b.answered - a.answered)
    .slice(0, MOST_WEAK_TYPES);
