import { useLocalSearchParams } from "expo-router";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Segments } from "@/components/Choices";
import { BothDistances, ScaleAndDistance } from "@/components/questions/GivenFields";
import { QuestionPreview } from "@/components/questions/QuestionPreview";
import { Body, Screen } from "@/components/Screen";
import { TextField } from "@/components/TextField";
import { TitleBar } from "@/components/TitleBar";
import { DRILL_TYPES, TYPE_NAMES } from "@/domain/questionTypes";
import { useQuestionForm } from "@/hooks/useQuestionForm";
import { goBackOr } from "@/services/navigation.service";

// Two lines each, so that the three fit one row.
const TYPES = Object.fromEntries(
  DRILL_TYPES.map((type) => [type, TYPE_NAMES[type].replace(/ (\w+)$/, "\n$1")]),
);
const GIVENS = { distances: "Both distances", scale: "The scale" };

export default function QuestionEditorScreen() {
  const form = useQuestionForm(useLocalSearchParams().id);
  const { choices, choose, fields } = form;
  return (
    <Screen>
      <TitleBar
        title={form.isNew ? "New question" : "Edit question"}
        onBack={() => goBackOr("/questions")}
      >
        <Button title="Save" onPress={form.save} />
      </TitleBar>
      <Body hasFields>
        <Card>
          <Segments
            showLabel
            label="Type"
            options={TYPES}
            value={choices.type}
            onChange={(type) => choose({ type })}
          />
          {choices.type !== "findScale" && (
            <Segments
              showLabel
              label="What you know"
              options={GIVENS}
              value={choices.given}
              onChange={(given) => choose({ given })}
            />
          )}
          {choices.byScale ? (
            <ScaleAndDistance {...choices} {...fields} onChoose={choose} />
          ) : (
            <BothDistances {...fields} />
          )}
          <QuestionPreview {...form.composed} />
          <TextField
            {...form.note}
            multiline
            label="Note (optional)"
            hint="Shown in your list, and in a drill once the question is answered."
          />
        </Card>
      </Body>
    </Screen>
  );
}
