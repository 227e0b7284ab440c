import { promptOf, TYPE_NAMES } from "@/domain/questionTypes";
import { reviewAnswer } from "@/domain/teaching/review";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { Expander } from "../Expander";
import { AnswerReview } from "../working/AnswerReview";
import { Working } from "../working/Working";

export function WrongItem({ question, answeredValue, isDeleted }) {
  const review = reviewAnswer(question, answeredValue);
  return (
    <Card>
      <Expander
        subject="working"
        summary={
          <>
            <Badge>{TYPE_NAMES[question.type]}</Badge>
            <AppText variant="strong">{promptOf(isDeleted ? null : question)}</AppText>
            <AnswerReview review={review} />
          </>
        }
      >
        <Working {...review} />
      </Expander>
    </Card>
  );
}
