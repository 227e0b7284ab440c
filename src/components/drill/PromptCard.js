import { TYPE_NAMES } from "@/domain/questionTypes";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { QuestionPicture } from "../QuestionPicture";

export function PromptCard({ question, isAnswered = false, children }) {
  return (
    <Card>
      <Badge>{TYPE_NAMES[question.type]}</Badge>
      <AppText testID="question" variant={isAnswered ? "strong" : "question"}>
        {question.prompt}
      </AppText>
      <QuestionPicture question={question} />
      {children}
    </Card>
  );
}
