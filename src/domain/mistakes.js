import { matchesKind } from "./questionTypes";
import { isEarned } from "./session";

const STREAK_TO_MASTER = 2;

export const DEFAULT_MISTAKE_FILTER = { status: "open", type: "mixed", source: "both" };

/** The question's mistake once the attempt is counted, or null where it has none. */
export function mistakeAfter(mistakes, attempt) {
  const previous = mistakes.find(({ questionId }) => questionId === attempt.questionId);
  if (isEarned(attempt) && !previous) return null;

  const touched = {
    ...previous,
    questionId: attempt.questionId,
    lastAttemptAt: attempt.answeredAt,
    // Dates cannot order the list, since the clock can be changed.
    order: mistakes.reduce((highest, { order }) => Math.max(highest, order ?? 0), 0) + 1,
  };
  if (attempt.helped) {
    return { wrongCount: 0, ...touched, consecutiveCorrect: 0, neededHelp: true, status: "open" };
  }
  if (attempt.correct) {
    const consecutiveCorrect = previous.consecutiveCorrect + 1;
    const status = consecutiveCorrect >= STREAK_TO_MASTER ? "mastered" : previous.status;
    return { ...touched, consecutiveCorrect, status };
  }
  return {
    ...touched,
    wrongCount: (previous?.wrongCount ?? 0) + 1,
    consecutiveCorrect: 0,
    lastWrongAnswer: attempt.answeredValue,
    neededHelp: undefined,
    questionChanged: false,
    status: "open",
  };
}

/** The last wrong answer, and any run of right ones, belong to the old numbers. */
export const mistakeAfterEdit = (mistake) => ({
  ...mistake,
  questionChanged: true,
  consecutiveCorrect: 0,
  status: "open",
});

const isOpen = ({ mistake }) => mistake.status === "open";

/** The rows whose mistake has been opened or reopened since the earlier ones. */
export function openedSince(earlier, rows) {
  const wereOpen = new Set(earlier.filter(isOpen).map(({ question }) => question.id));
  return rows.filter((row) => isOpen(row) && !wereOpen.has(row.question.id));
}

export const newestMistakeFirst = (a, b) =>
  (b.order ?? 0) - (a.order ?? 0) || Date.parse(b.lastAttemptAt) - Date.parse(a.lastAttemptAt);

export const matchesMistakeFilter = ({ mistake, question }, filter) =>
  (filter.status === "all" || mistake.status === filter.status) && matchesKind(question, filter);

export const masteryProgress = ({ status, consecutiveCorrect }) =>
  `${status === "open" ? consecutiveCorrect : STREAK_TO_MASTER} of ${STREAK_TO_MASTER} correct in a row`;

/** What an answer has just done to its question's mistake. */
export function mistakeNote(mistake) {
  if (!mistake || mistake.consecutiveCorrect > STREAK_TO_MASTER) return null;
  if (mistake.consecutiveCorrect === 0) {
    return `Added to Mistakes, so you can try it ${mistake.neededHelp ? "on your own" : "again"}.`;
  }
  return `${mistake.status === "open" ? "On the way" : "Mastered"}: ${masteryProgress(mistake)}.`;
}
