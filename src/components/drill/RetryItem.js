import { useState } from "react";
import { View } from "react-native";
import { formatQuantity } from "@/domain/format";
import { promptOf, TYPE_NAMES, unitOfAnswer } from "@/domain/questionTypes";
import { reviewAnswer } from "@/domain/teaching/review";
import { layout } from "@/theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { Expander } from "../Expander";
import { Prompt } from "../Prompt";
import { AnswerLine } from "../working/AnswerReview";
import { Explanation } from "../working/Explanation";

/** A wrong or helped answer. The right one stays folded away, so that a retry is not a copy. */
export function RetryItem({ question, attempt, isDeleted }) {
  const { answeredValue, helpStep } = attempt;
  const [isOpen, setIsOpen] = useState(false);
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
        <Prompt question={question} showsPicture={false} />
      )}
      {!attempt.correct && (
        <AnswerLine
          label="Your answer"
          value={formatQuantity(answeredValue, unitOfAnswer(question))}
        />
      )}
      <Expander subject="working" isOpen={isOpen} onToggle={setIsOpen} />
      {isOpen && (
        <Explanation review={{ ...reviewAnswer(question, answeredValue, helpStep), given: null }} />
      )}
    </Card>
  );
}
