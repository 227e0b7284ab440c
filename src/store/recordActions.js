import { changesTheAnswer, changesTheGivens } from "@/domain/customQuestion";
import { mistakeAfterEdit } from "@/domain/mistakes";
import { changeSettings, putRecord, removeRecord } from "@/domain/records/edits";
import { newId } from "./newId";
import { now } from "./now";
import { commit } from "./saving";
import { selectFeedback, selectMistakeOf, selectQuestionsById } from "./selectors";

export const removeMistake = (questionId) => commit([removeRecord("mistakes", questionId)]);

export const resetStatistics = () =>
  commit([changeSettings({ statsResetAt: now(), resetId: newId() })]);

export const deleteCustomQuestion = (id) =>
  commit([removeRecord("customQuestions", id), removeRecord("mistakes", id)]);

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
    const edited = mistakeAfterEdit(mistake, changesTheAnswer(before, question));
    edits.push(putRecord("mistakes", edited));
    undoing.push(putRecord("mistakes", mistake));
  }
  // An entry with no text of its own would follow the edit.
  for (const entry of selectFeedback(getState())) {
    if (entry.questionId !== id || entry.questionText) continue;
    edits.push(putRecord("feedback", { ...entry, questionText: before.prompt }));
  }
  dispatch(commit(edits));
  return commit(undoing);
};

export const saveFeedback = (entry) => (dispatch) => {
  dispatch(commit([putRecord("feedback", { ...entry, createdAt: now() })]));
  return deleteFeedback(entry.id);
};
