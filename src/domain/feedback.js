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

/** The linked question as it was reported. An entry without that text takes today's. */
export const reportedText = (entry, question) => entry.questionText ?? promptOf(question);

export function feedbackMessage(entry, question) {
  const parts = [`Map Scale Practice feedback: ${CATEGORY_NAMES[entry.category]}`, entry.text];
  if (entry.questionId)
    parts.push(`Question ${entry.questionId}: ${reportedText(entry, question)}`);
  return parts.join("\n\n");
}

// Prompts group digits with a space that nobody can type.
const searchable = (text) => text.toLowerCase().replace(/(\d)[\u202F,](?=\d{3}(?!\d))/g, "$1");

/** Every word must occur. "500 000" is two words, which "500000" holds both of. */
export function searchQuestions(questions, search) {
  const words = searchable(search).split(/\s+/);
  return questions.filter(({ prompt }) => {
    const text = searchable(prompt);
    return words.every((word) => text.includes(word));
  });
}
