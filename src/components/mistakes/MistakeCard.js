import { memo, useCallback, useState } from "react";
import { View } from "react-native";
import { formatDay, pluralise } from "@/domain/format";
import { masteryProgress } from "@/domain/mistakes";
import { TYPE_NAMES } from "@/domain/questionTypes";
import { reviewAnswer, reviewQuestion } from "@/domain/teaching/review";
import { layout } from "@/theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Button } from "../Button";
import { Expander } from "../Expander";
import { Prompt } from "../Prompt";
import { RecordCard } from "../RecordCard";
import { AnswerReview } from "../working/AnswerReview";
import { Working } from "../working/Working";
import { SwipeToRemove } from "./SwipeToRemove";

function Explanation({ mistake, question }) {
  const [lookCount, setLookCount] = useState(0);
  const wasWrong = mistake.wrongCount > 0;
  const review =
    wasWrong && !mistake.questionChanged
      ? reviewAnswer(question, mistake.lastWrongAnswer)
      : reviewQuestion(question);
  return (
    <>
      {wasWrong && mistake.questionChanged && (
        <AppText variant="hint">This question was edited after your last wrong answer.</AppText>
      )}
      <AnswerReview
        review={review}
        givenLabel="Last wrong answer"
        onLook={() => setLookCount(lookCount + 1)}
      />
      <Working {...review} lookCount={lookCount} />
    </>
  );
}

function Summary({ mistake, question }) {
  const isOpen = mistake.status === "open";
  const history = [
    mistake.neededHelp && "Needed help",
    mistake.wrongCount > 0 && `Wrong ${pluralise(mistake.wrongCount, "time")}`,
    `last tried ${formatDay(mistake.lastAttemptAt)}`,
  ];
  return (
    <>
      <View style={[layout.wrap, layout.spread]}>
        <Badge>{TYPE_NAMES[question.type]}</Badge>
        <Badge tone={isOpen ? "warning" : "correct"}>{isOpen ? "Open" : "Mastered"}</Badge>
      </View>
      <Prompt question={question} />
      <AppText variant="hint">
        {`${history.filter(Boolean).join(" · ")}\n${masteryProgress(mistake)}`}
      </AppText>
    </>
  );
}

export const MistakeCard = memo(function MistakeCard({ mistake, question, onRemove, onTryAlike }) {
  const [isOpen, setIsOpen] = useState(false);
  const remove = useCallback(() => onRemove(question.id), [onRemove, question.id]);
  return (
    <SwipeToRemove onRemove={remove}>
      <RecordCard
        testID="mistake"
        deleteTitle="Remove"
        onDelete={remove}
        foot={
          <Button
            kind="plain"
            icon="play-outline"
            title="Try one like it"
            onPress={() => onTryAlike(question)}
          />
        }
      >
        <Expander
          subject="working"
          isOpen={isOpen}
          onToggle={setIsOpen}
          summary={<Summary mistake={mistake} question={question} />}
        >
          <Explanation mistake={mistake} question={question} />
        </Expander>
      </RecordCard>
    </SwipeToRemove>
  );
});
