import { createSelector, lruMemoize, weakMapMemoize } from "@reduxjs/toolkit";
import bank from "@/data/bank.json";
import { ANSWERS_FOR_LEVEL, levelsAbove, pupilLevel } from "@/domain/levels";
import { newestMistakeFirst } from "@/domain/mistakes";
import { LIST_NAMES } from "@/domain/records/shapes";
import { DEFAULT_SESSION_LENGTH } from "@/domain/session";
import { addTallies, isSinceReset, tallyAttempts } from "@/domain/statistics";

const RECENT_SESSION_COUNT = 10;

const flatList = (list) => {
  const flatten = lruMemoize((pages) => [].concat(...pages));
  return (state) => flatten(state.records[list]);
};

export const selectSessions = flatList("sessions");
export const selectMistakes = flatList("mistakes");
const selectCustomQuestions = flatList("customQuestions");
export const selectFeedback = flatList("feedback");

export const selectHasRecords = ({ records }) =>
  LIST_NAMES.some((list) => records[list].some((page) => page.length > 0));

export const selectDrill = (state) => state.drill;
export const selectResetId = (state) => state.records.settings.resetId;
const selectResetAt = (state) => state.records.settings.statsResetAt;
export const selectLastLength = (state) =>
  state.records.settings.lastSessionLength ?? DEFAULT_SESSION_LENGTH;

export const selectNewestCustomQuestions = createSelector([selectCustomQuestions], (questions) =>
  [...questions].reverse(),
);

export const selectQuestions = createSelector([selectNewestCustomQuestions], (custom) => [
  ...custom,
  ...bank,
]);

export const selectQuestionsById = createSelector(
  [selectQuestions],
  (questions) => new Map(questions.map((question) => [question.id, question])),
);

/** Newest first. A mistake whose question is gone cannot be shown or practised. */
export const selectMistakeRows = createSelector(
  [selectMistakes, selectQuestionsById],
  (mistakes, questions) =>
    mistakes
      .filter(({ questionId }) => questions.has(questionId))
      .sort(newestMistakeFirst)
      .map((mistake) => ({ mistake, question: questions.get(mistake.questionId) })),
);

export const selectMistakeOf = (state, id) =>
  selectMistakes(state).find(({ questionId }) => questionId === id);

export const selectCurrentMistake = (state) =>
  selectMistakeOf(state, state.drill.questions[state.drill.index]?.id);

export const selectOpenMistakeCount = createSelector(
  [selectMistakes, selectQuestionsById],
  (mistakes, questions) =>
    mistakes.filter(({ status, questionId }) => status === "open" && questions.has(questionId))
      .length,
);

export const selectFeedbackRows = createSelector(
  [selectFeedback, selectQuestionsById],
  (entries, questions) =>
    entries.map((entry) => ({ entry, question: questions.get(entry.questionId) })).reverse(),
);

// A full page of attempts never changes, so an answer recounts one page only.
const tallyPage = weakMapMemoize(tallyAttempts);

export const selectTally = createSelector(
  [(state) => state.records.attempts, selectResetId, selectResetAt],
  (pages, resetId, resetAt) => addTallies(pages.map((page) => tallyPage(page, resetId, resetAt))),
);

/** A function from a question to how often it was ever answered, resets included. */
export function selectTimesAnswered(state) {
  const counts = new Map();
  for (const page of state.records.attempts) {
    for (const { questionId } of page) counts.set(questionId, (counts.get(questionId) ?? 0) + 1);
  }
  return ({ id }) => counts.get(id) ?? 0;
}

/** The latest attempts at a type since the reset. It reads no further back than it must. */
function selectRecentAttempts(state, type) {
  const [resetId, resetAt] = [selectResetId(state), selectResetAt(state)];
  const counts = (attempt) =>
    attempt.type === type && isSinceReset(attempt, attempt.answeredAt, resetId, resetAt);
  return state.records.attempts
    .reduceRight(
      (found, page) =>
        found.length < ANSWERS_FOR_LEVEL ? [...page.filter(counts), ...found] : found,
      [],
    )
    .slice(-ANSWERS_FOR_LEVEL);
}

/** A function from a question to how many levels it is from the pupil's. */
export function selectLevelGap(state) {
  const levelIn = weakMapMemoize((type) =>
    pupilLevel(selectRecentAttempts(state, type), selectQuestionsById(state)),
  );
  return (question) => Math.abs(levelsAbove(question, levelIn(question.type)));
}

export const selectSessionHistory = createSelector(
  [selectSessions, selectResetId, selectResetAt],
  (sessions, resetId, resetAt) => {
    const listed = sessions.filter(
      (session) =>
        session.answeredCount > 0 && isSinceReset(session, session.startedAt, resetId, resetAt),
    );
    return {
      completedCount: listed.filter(({ status }) => status === "completed").length,
      recent: listed.slice(-RECENT_SESSION_COUNT).reverse(),
    };
  },
);
