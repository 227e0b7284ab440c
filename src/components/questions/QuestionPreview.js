import { formatAnswer } from "@/domain/solve";
import { Announced } from "../Announced";
import { AppText } from "../AppText";
import { TintedBox } from "../Card";
import { AnswerLine } from "../working/AnswerReview";

/** Takes what composeQuestion or composeFromScale gives. */
export function QuestionPreview({ derived, fields, solution }) {
  if (!derived && !fields) return null;
  const scale = derived && `Scale ${formatAnswer(derived)}`;
  const answer = solution && formatAnswer(solution);
  // The whole prompt would be too much to hear at every pause.
  const spoken = [scale, solution?.unit && `Answer: ${answer}`].filter(Boolean).join(". ");
  return (
    <Announced isPolite followsTyping message={spoken}>
      <TintedBox testID="question-preview">
        {scale && (
          <AppText variant="heading" tone="primary">
            {scale}
          </AppText>
        )}
        {fields && <AppText>{fields.prompt}</AppText>}
        {answer && <AnswerLine label="Answer" value={answer} tone="primary" />}
      </TintedBox>
    </Announced>
  );
}
