import { joinUnits } from "@/domain/format";
import { AppText } from "./AppText";
import { QuestionPicture } from "./QuestionPicture";

/** A question's words and its picture, which neither makes sense without. */
export function Prompt({ question, variant = "strong", showsPicture = true, testID }) {
  return (
    <>
      <AppText testID={testID} variant={variant}>
        {joinUnits(question.prompt)}
      </AppText>
      {showsPicture && <QuestionPicture question={question} />}
    </>
  );
}
