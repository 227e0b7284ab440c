import { CATEGORY_NAMES } from "../feedback";
import { DRILL_TYPES } from "../questionTypes";
import { SESSION_LENGTHS } from "../session";
import { UNITS } from "../units";

// Plain predicates, not a schema library: they run on every record at launch.
export const isObject = (value) =>
  typeof value === "object" && value !== null && !Array.isArray(value);
const isText = (value) => typeof value === "string";
const isDate = (value) => isText(value) && !Number.isNaN(Date.parse(value));
const isCount = (value) => Number.isInteger(value) && value >= 0;
const isPositive = (value) => Number.isFinite(value) && value > 0;
const isAbsent = (value) => value === undefined || value === null;
const isUnit = (value) => UNITS.includes(value);
const hasDistances = ({ mapValue, mapUnit, realValue, realUnit }) =>
  isPositive(mapValue) && isUnit(mapUnit) && isPositive(realValue) && isUnit(realUnit);

function hasScaleForm({ scaleGivenAs, scaleKey }) {
  if (!isAbsent(scaleKey)) return hasDistances(scaleKey);
  return isAbsent(scaleGivenAs) || ["ratio", "fraction", "words"].includes(scaleGivenAs);
}

/** Each stored list: the field that names a record, the page size and the record's shape. */
export const LISTS = {
  attempts: {
    idField: "id",
    pageSize: 100,
    appendOnly: true,
    isValid: (attempt) =>
      isText(attempt.id) &&
      isText(attempt.questionId) &&
      isText(attempt.answeredAt) &&
      typeof attempt.correct === "boolean" &&
      (isAbsent(attempt.type) || DRILL_TYPES.includes(attempt.type)),
  },
  sessions: {
    idField: "id",
    pageSize: 50,
    isValid: (session) =>
      isText(session.id) &&
      isDate(session.startedAt) &&
      ["bank", "custom", "both", "mistakes"].includes(session.mode) &&
      ["active", "completed", "abandoned"].includes(session.status) &&
      (session.typeFilter === "mixed" || DRILL_TYPES.includes(session.typeFilter)) &&
      [session.length, session.answeredCount, session.correctCount].every(isCount) &&
      isCount(session.helpedCount ?? 0),
  },
  mistakes: {
    idField: "questionId",
    pageSize: 100,
    isValid: (mistake) =>
      isText(mistake.questionId) &&
      isDate(mistake.lastAttemptAt) &&
      (mistake.wrongCount === 0 || isPositive(mistake.lastWrongAnswer)) &&
      ["open", "mastered"].includes(mistake.status) &&
      [mistake.wrongCount, mistake.consecutiveCorrect, mistake.order ?? 0].every(isCount),
  },
  customQuestions: {
    idField: "id",
    pageSize: 50,
    isValid: (question) =>
      question.source === "custom" &&
      DRILL_TYPES.includes(question.type) &&
      [question.id, question.prompt, question.note ?? ""].every(isText) &&
      isPositive(question.scaleDenominator) &&
      hasDistances(question) &&
      hasScaleForm(question) &&
      isUnit(question.answerUnit) &&
      isCount(question.answerDecimals ?? 0),
  },
  feedback: {
    idField: "id",
    pageSize: 50,
    isValid: (entry) =>
      [entry.id, entry.text, entry.questionId ?? "", entry.questionText ?? ""].every(isText) &&
      isDate(entry.createdAt) &&
      Object.keys(CATEGORY_NAMES).includes(entry.category),
  },
};

export const LIST_NAMES = Object.keys(LISTS);

export const isValidRecord = (list, record) => isObject(record) && LISTS[list].isValid(record);

export function isValidSetting([name, value]) {
  if (isAbsent(value)) return true;
  if (name === "lastSessionLength") return SESSION_LENGTHS.includes(value);
  if (name === "statsResetAt") return isDate(value);
  return name !== "resetId" || isText(value);
}

export function isValidEdit(edit) {
  if (!isObject(edit)) return false;
  if (isObject(edit.settings)) return Object.entries(edit.settings).every(isValidSetting);
  return (
    LIST_NAMES.includes(edit.list) && (isText(edit.remove) || isValidRecord(edit.list, edit.put))
  );
}
