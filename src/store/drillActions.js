import { isCorrect } from "@/domain/grading";
import { mistakeAfter } from "@/domain/mistakes";
import { matchesKind } from "@/domain/questionTypes";
import { changeSettings, putRecord } from "@/domain/records/edits";
import { DOUBLE_TAP_MS, drawQuestions, endSession, sessionAfter } from "@/domain/session";
import { solveQuestion } from "@/domain/solve";
import { newId } from "./newId";
import { now } from "./now";
import { commit } from "./saving";
import {
  selectDrill,
  selectLastLength,
  selectMistakes,
  selectQuestions,
  selectQuestionsById,
  selectResetId,
} from "./selectors";
import { answerGraded, drillAbandoned, drillStarted, nextQuestionShown } from "./slices/drillSlice";

/** True if a session began. It is stored with its first answer. */
const startSession =
  ({ mode, typeFilter, pool, length }) =>
  (dispatch, getState) => {
    if (pool.length === 0 || selectDrill(getState()).session?.status === "active") return false;
    const questions = drawQuestions(pool, length);
    const session = {
      id: newId(),
      mode,
      typeFilter,
      length: questions.length,
      startedAt: now(),
      status: "active",
      correctCount: 0,
      answeredCount: 0,
      resetId: selectResetId(getState()),
    };
    dispatch(drillStarted({ session, questions, isShortPool: questions.length < length }));
    return true;
  };

export const startPractice =
  ({ type, source, length }) =>
  (dispatch, getState) => {
    const pool = selectQuestions(getState()).filter((question) =>
      matchesKind(question, { type, source }),
    );
    const started = dispatch(startSession({ mode: source, typeFilter: type, pool, length }));
    if (started && length !== selectLastLength(getState())) {
      dispatch(commit([changeSettings({ lastSessionLength: length })]));
    }
    return started;
  };

export const startRedo = (questionIds, typeFilter) => (dispatch, getState) => {
  const questions = selectQuestionsById(getState());
  const pool = questionIds.map((id) => questions.get(id)).filter(Boolean);
  return dispatch(startSession({ mode: "mistakes", typeFilter, pool, length: pool.length }));
};

export const submitAnswer =
  ({ questionId, value, durationMs }) =>
  (dispatch, getState) => {
    const state = getState();
    const { session, questions, index, attempts } = selectDrill(state);
    const question = questions[index];
    if (session?.status !== "active" || question.id !== questionId || attempts[index]) return;

    const attempt = {
      id: newId(),
      questionId,
      sessionId: session.id,
      type: question.type,
      answeredValue: value,
      correct: isCorrect(solveQuestion(question), value),
      answeredAt: now(),
      durationMs: Math.max(0, Math.round(durationMs)),
      resetId: selectResetId(state),
    };
    const counted = sessionAfter(session, attempt);
    const edits = [putRecord("attempts", attempt), putRecord("sessions", counted)];
    const mistake = mistakeAfter(selectMistakes(state), attempt);
    // Another browser tab may have deleted the question since the session began.
    if (mistake && selectQuestionsById(state).has(questionId)) {
      edits.push(putRecord("mistakes", mistake));
    }
    dispatch(answerGraded({ session: counted, attempt, gradedAtMs: performance.now() }));
    dispatch(commit(edits));
  };

/** Moves past a verdict that has had time to be seen. True if it was the last one. */
export const moveOn = () => (dispatch, getState) => {
  const { session, index, attempts, gradedAtMs } = selectDrill(getState());
  if (!attempts[index] || performance.now() - gradedAtMs < DOUBLE_TAP_MS) return false;
  if (session.status === "active") dispatch(nextQuestionShown());
  return session.status === "completed";
};

export const abandonSession = (sessionId) => (dispatch, getState) => {
  const { session } = selectDrill(getState());
  if (session?.status !== "active" || session.id !== sessionId) return;
  const abandoned = endSession(session, "abandoned", now());
  dispatch(drillAbandoned(abandoned));
  if (abandoned.answeredCount > 0) dispatch(commit([putRecord("sessions", abandoned)]));
};
