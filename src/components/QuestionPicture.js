import { BarScale } from "./working/BarScale";

/** What the question draws beside its prompt, if anything. */
export function QuestionPicture({ question }) {
  return question.scaleGivenAs === "bar" ? <BarScale {...question.scaleKey} /> : null;
}
