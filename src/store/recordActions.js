import { changesTheAnswer } from "@/domain/customQuestion";
import { mistakeAfterQuestionChange } from "@/domain/mistakes";
import { changeSettings, putRecord, removeRecord } from "@/domain/records/edits";
import { newId } from "./newId";
import { now } from "./now";
import { commit } from "./saving";
import { selectMistakeOf, selectQuestionsById } from "./selectors";

export const removeMistake = (questionId) => commit([removeRecord("mistakes", questionId)]);

export const resetStatistics = () =>
  commit([changeSettings({ statsResetAt: now(), resetId: newId() })]);

/** The form supplies the id, so saving twice makes one record. */
export const saveQuestion = (id, fields) => (dispatch, getState) => {
  const before = selectQuestionsById(getState()).get(id);
  const updatedAt = now();
  const question = { id, createdAt: updatedAt, ...before, ...fields, updatedAt };
  const edits = [putRecord("customQuestions", question)];

  const mistake = selectMistakeOf(getState(), id);
  if (mistake && before && changesTheAnswer(before, question)) {
    edits.push(putRecord("mistakes", mistakeAfterQuestionChange(mistake)));
  }
  dispatch(commit(edits));
};

export const deleteCustomQuestion = (id) =>
  commit([removeRecord("customQuestions", id), removeRecord("mistakes", id)]);

export const saveFeedback = (entry) =>
  commit([putRecord("feedback", { ...entry, createdAt: now() })]);

export const deleteFeedback = (id) => commit([removeRecord("feedback", id)]);
