import { MapPicture } from "./map/MapPicture";
import { BarScale } from "./working/BarScale";

/** What the question draws beside its prompt, if anything. */
export function QuestionPicture({ question }) {
  if (question.picture) return <MapPicture question={question} />;
  return question.scaleGivenAs === "bar" ? <BarScale {...question.scaleKey} /> : null;
}
