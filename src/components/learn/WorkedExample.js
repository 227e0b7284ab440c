import { useState } from "react";
import { TYPE_NAMES } from "@/domain/questionTypes";
import { reviewQuestion } from "@/domain/teaching/review";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { Expander } from "../Expander";
import { Prompt } from "../Prompt";
import { AnswerLine } from "../working/AnswerReview";
import { Working } from "../working/Working";

export function WorkedExample({ question }) {
  const [isOpen, setIsOpen] = useState(false);
  const { solution, expected } = reviewQuestion(question);
  return (
    <Card>
      <Badge>{TYPE_NAMES[question.type]}</Badge>
      <Prompt question={question} />
      <AnswerLine label="Answer" value={expected} tone="correct" />
      <Expander subject="working" isOpen={isOpen} onToggle={setIsOpen}>
        <Working solution={solution} />
      </Expander>
    </Card>
  );
}
