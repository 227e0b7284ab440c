// Each action gives true if a session began. A session is stored with its first answer.
import bank from "@/data/bank.json";
import { drawAlike, drawQuestions, shuffled } from "@/domain/drawing";
import { matchesKind } from "@/domain/questionTypes";
import { changeSettings } from "@/domain/records/edits";
import { LONGEST_REDO, longRedoNotice, shortPoolNotice } from "@/domain/session";
import { newId } from "./newId";
import { now } from "./now";
import { commit } from "./saving";
import {
  selectDrill,
  selectLastLength,
  selectLevelGap,
  selectMistakeRows,
  selectQuestions,
  selectQuestionsById,
  selectResetId,
  selectTimesAnswered,
} from "./selectors";
import { drillStarted } from "./slices/drillSlice";

const startSession =
  ({ mode, typeFilter, questions, notice = null }) =>
  (dispatch, getState) => {
    const isUnderWay = selectDrill(getState()).session?.status === "active";
    if (questions.length === 0 || isUnderWay) return false;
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
    dispatch(drillStarted({ session, questions, notice }));
    return true;
  };

export const startPractice =
  ({ type, source, length }) =>
  (dispatch, getState) => {
    const state = getState();
    const pool = selectQuestions(state).filter((question) =>
      matchesKind(question, { type, source }),
    );
    const pupil = { timesAnswered: selectTimesAnswered(state), levelGap: selectLevelGap(state) };
    const started = dispatch(
      startSession({
        mode: source,
        typeFilter: type,
        questions: drawQuestions(pool, length, pupil),
        notice: shortPoolNotice(pool.length, length),
      }),
    );
    if (started && length !== selectLastLength(state)) {
      dispatch(commit([changeSettings({ lastSessionLength: length })]));
    }
    return started;
  };

export const startRedo = (questionIds, typeFilter) => (dispatch, getState) => {
  const state = getState();
  const questions = selectQuestionsById(state);
  const ages = new Map(selectMistakeRows(state).map(({ question }, age) => [question.id, age]));
  const ids = questionIds
    .filter((id) => questions.has(id))
    .sort((a, b) => (ages.get(b) ?? 0) - (ages.get(a) ?? 0));
  return dispatch(
    startSession({
      mode: "mistakes",
      typeFilter,
      questions: shuffled(ids.slice(0, LONGEST_REDO)).map((id) => questions.get(id)),
      notice: longRedoNotice(ids.length),
    }),
  );
};

export const startAlike = (question) => (dispatch, getState) => {
  const alike = drawAlike(question, bank, selectTimesAnswered(getState()));
  return dispatch(startSession({ mode: "bank", typeFilter: question.type, questions: [alike] }));
};
