export const DRILL_TYPES = ["findScale", "findMap", "findReal"];

export const TYPE_NAMES = {
  findScale: "Find scale",
  findMap: "Find map distance",
  findReal: "Find real distance",
  mixed: "Mixed",
};

export const UNKNOWN_NAMES = {
  findScale: "Scale",
  findMap: "Map distance",
  findReal: "Real distance",
};

export const SOURCE_NAMES = { bank: "Bank", custom: "My questions", both: "Both" };

export const matchesKind = (question, { type, source }) =>
  (type === "mixed" || question.type === type) && (source === "both" || question.source === source);

/** Null for Find scale: a scale has no unit. */
export const unitOfAnswer = ({ type, answerUnit }) => (type === "findScale" ? null : answerUnit);

export const promptOf = (question) => question?.prompt ?? "deleted";

/** The field in which a question stores its unknown. Grading never reads it. */
export const ANSWER_FIELDS = {
  findScale: "scaleDenominator",
  findMap: "mapValue",
  findReal: "realValue",
};

export const storedAnswerOf = (question) => question[ANSWER_FIELDS[question.type]];
