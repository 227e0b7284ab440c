import { TYPE_NAMES } from "@/domain/questionTypes";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Button } from "../Button";
import { Prompt } from "../Prompt";
import { RecordCard } from "../RecordCard";

export function CustomQuestionCard({ question, onEdit, onDelete }) {
  return (
    <RecordCard
      testID="custom-question"
      onDelete={() => onDelete(question.id)}
      foot={
        <Button
          kind="plain"
          icon="create-outline"
          title="Edit"
          onPress={() => onEdit(question.id)}
        />
      }
    >
      <Badge>{TYPE_NAMES[question.type]}</Badge>
      <Prompt question={question} />
      {Boolean(question.note) && <AppText>{question.note}</AppText>}
    </RecordCard>
  );
}
