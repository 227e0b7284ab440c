import { changesTheGivens } from "@/domain/customQuestion";
import { mistakeAfterEdit } from "@/domain/mistakes";
import { changeSettings, putRecord, removeRecord } from "@/domain/records/edits";
import { newId } from "./newId";
import { now } from "./now";
import { commit } from "./saving";
import { selectFeedback, selectMistakeOf, selectQuestionsById } from "./selectors";

export const removeMistake = (questionId) => commit([removeRecord("mistakes", questionId)]);

export const resetStatistics = () =>
  commit([changeSettings({ statsResetAt: now(), resetId: newId() })]);

/** Feedback with no copy of its question's text gets one, before the question changes. */
const keepReportedText = (id) => (dispatch, getState) => {
  const questionText = selectQuestionsById(getState()).get(id)?.prompt;
  const edits = selectFeedback(getState())
    .filter((entry) => entry.questionId === id && !entry.questionText)
    .map((entry) => putRecord("feedback", { ...entry, questionText }));
  if (edits.length > 0) dispatch(commit(edits));
};

export const deleteCustomQuestion = (id) => (dispatch) => {
  dispatch(keepReportedText(id));
  dispatch(commit([removeRecord("customQuestions", id), removeRecord("mistakes", id)]));
};

export const deleteFeedback = (id) => commit([removeRecord("feedback", id)]);

// A form supplies its record's id, so saving twice makes one record. Each save gives the
// action that takes it back.

export const saveQuestion = (id, fields) => (dispatch, getState) => {
  const before = selectQuestionsById(getState()).get(id);
  const updatedAt = now();
  const question = { id, createdAt: updatedAt, ...before, ...fields, updatedAt };
  const edits = [putRecord("customQuestions", question)];
  if (!before) {
    dispatch(commit(edits));
    return deleteCustomQuestion(id);
  }

  const undoing = [putRecord("customQuestions", before)];
  const mistake = selectMistakeOf(getState(), id);
  if (mistake && changesTheGivens(before, question)) {
    edits.push(putRecord("mistakes", mistakeAfterEdit(mistake)));
    undoing.push(putRecord("mistakes", mistake));
  }
  dispatch(keepReportedText(id));
  dispatch(commit(edits));
  return commit(undoing);
};

export const saveFeedback = (entry) => (dispatch) => {
  dispatch(commit([putRecord("feedback", { ...entry, createdAt: now() })]));
  return deleteFeedback(entry.id);
};
