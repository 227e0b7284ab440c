import { memo, useCallback } from "react";
import { View } from "react-native";
import { pluralise, formatDay } from "@/domain/format";
import { masteryProgress } from "@/domain/mistakes";
import { TYPE_NAMES } from "@/domain/questionTypes";
import { formatAnswer, solveQuestion } from "@/domain/solve";
import { reviewAnswer } from "@/domain/teaching/review";
import { layout } from "@/theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Expander } from "../Expander";
import { RecordCard } from "../RecordCard";
import { AnswerLine, AnswerReview } from "../working/AnswerReview";
import { Working } from "../working/Working";
import { SwipeToRemove } from "./SwipeToRemove";

function Explanation({ mistake, question }) {
  if (mistake.questionChanged) {
    const solution = solveQuestion(question);
    return (
      <>
        <AppText variant="hint">This question was edited after your last wrong answer.</AppText>
        <AnswerLine label="Correct answer" value={formatAnswer(solution)} tone="correct" />
        <Working solution={solution} />
      </>
    );
  }
  const review = reviewAnswer(question, mistake.lastWrongAnswer);
  return (
    <>
      <AnswerReview review={review} givenLabel="Last wrong answer" />
      <Working {...review} />
    </>
  );
}

function Summary({ mistake, question }) {
  const isOpen = mistake.status === "open";
  return (
    <>
      <View style={[layout.wrap, layout.spread]}>
        <Badge>{TYPE_NAMES[question.type]}</Badge>
        <Badge tone={isOpen ? "warning" : "correct"}>{isOpen ? "Open" : "Mastered"}</Badge>
      </View>
      <AppText variant="strong">{question.prompt}</AppText>
      <AppText variant="hint">
        {`Wrong ${pluralise(mistake.wrongCount, "time")} · last tried ${formatDay(mistake.lastAttemptAt)}`}
      </AppText>
    </>
  );
}

export const MistakeCard = memo(function MistakeCard({ mistake, question, onRemove }) {
  const remove = useCallback(() => onRemove(question.id), [onRemove, question.id]);
  return (
    <SwipeToRemove onRemove={remove}>
      {(isSwiping) => (
        <RecordCard
          testID="mistake"
          deleteTitle="Remove"
          onDelete={remove}
          foot={
            <AppText variant="label" style={layout.shrink}>
              {masteryProgress(mistake)}
            </AppText>
          }
        >
          <Expander
            subject="working"

            // A mouse drag ends in a click, which must not open the row.
            ignoresPress={isSwiping}
            summary={<Summary mistake={mistake} question={question} />}
          >
            <Explanation mistake={mistake} question={question} />
          </Expander>
        </RecordCard>
      )}
    </SwipeToRemove>
  );
});
