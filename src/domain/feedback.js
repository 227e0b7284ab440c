import { countCharacters, lengthError, MAX_FEEDBACK_LENGTH } from "./limits";
import { promptOf } from "./questionTypes";

export const CATEGORY_NAMES = {
  bug: "Bug",
  question: "Wrong question",
  suggestion: "Suggestion",
};

export const feedbackError = (text) =>
  countCharacters(text) === 0
    ? "Write your feedback first."
    : lengthError(text, MAX_FEEDBACK_LENGTH);

export function feedbackMessage({ category, text, questionId }, question) {
  const parts = [`Map Scale Practice feedback: ${CATEGORY_NAMES[category]}`, text];
  if (questionId) parts.push(`Question ${questionId}: ${promptOf(question)}`);
  return parts.join("\n\n");
}

// Prompts group digits with a space that nobody can type.
const searchable = (text) => text.toLowerCase().replace(/(\d)[\s,](?=\d{3})/g, "$1");

export function searchQuestions(questions, search) {
  const words = searchable(search).split(/\s+/);
  return questions.filter(({ prompt }) => {
    const text = searchable(prompt);
    return words.every((word) => text.includes(word));
  });
}
