import { useState } from "react";
import { View } from "react-native";
import { promptOf, TYPE_NAMES } from "@/domain/questionTypes";
import { reviewAnswer } from "@/domain/teaching/review";
import { layout } from "@/theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { Expander } from "../Expander";
import { Prompt } from "../Prompt";
import { AnswerReview } from "../working/AnswerReview";
import { Working } from "../working/Working";

/** A question of the session that was answered wrongly, or with help. */
export function RetryItem({ question, attempt, isDeleted }) {
  const review = reviewAnswer(question, attempt.answeredValue, attempt.helpStep);
  const [{ isOpen, lookCount }, setWorking] = useState({ isOpen: false, lookCount: 0 });
  return (
    <Card testID="retry-item">
      <View style={[layout.wrap, layout.spread]}>
        <Badge>{TYPE_NAMES[question.type]}</Badge>
        <Badge tone={attempt.helped ? "neutral" : "wrong"}>
          {attempt.helped ? "With help" : "Wrong"}
        </Badge>
      </View>
      {isDeleted ? (
        <AppText variant="strong">{promptOf(null)}</AppText>
      ) : (
        <Prompt question={question} />
      )}
      <AnswerReview
        review={review}
        onLook={() => setWorking({ isOpen: true, lookCount: lookCount + 1 })}
      />
      <Expander
        subject="working"
        isOpen={isOpen}
        onToggle={(next) => setWorking({ isOpen: next, lookCount: 0 })}
      >
        <Working {...review} lookCount={lookCount} />
      </Expander>
    </Card>
  );
}
