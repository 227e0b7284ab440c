import { View } from "react-native";
import { TYPE_NAMES } from "@/domain/questionTypes";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Button } from "../Button";
import { Card } from "../Card";
import { FieldButtons } from "../FieldButtons";
import { useArrival } from "../focus/pane";
import { LastSum } from "../help/Asks";
import { Guide } from "../help/Guide";
import { NumberField } from "../NumberField";
import { Prompt } from "../Prompt";
import { Body } from "../Screen";

/** On a map the field does not take the focus, so the top of the question does. */
function TypeBadge({ question }) {
  const [, start] = useArrival(Boolean(question.picture));
  return (
    <View {...start}>
      <Badge>{TYPE_NAMES[question.type]}</Badge>
    </View>
  );
}

function AnswerField({ answer, onSubmit, onHelp, isAside, ...props }) {
  return (
    <NumberField
      {...props}
      testID="answer-input"
      label="Your answer"
      field={answer}
      blurOnSubmit={false}
      onSubmitEditing={onSubmit}
      inputAccessoryViewButtonLabel="Submit"
    >
      <FieldButtons>
        {onHelp && <Button kind="tinted" title="Help me" onPress={onHelp} />}
        <Button kind={isAside ? "tinted" : "filled"} title="Submit" onPress={onSubmit} />
      </FieldButtons>
    </NumberField>
  );
}

/** answer comes from useNumberField, and guide from useGuide. It is null until help is asked for. */
export function Asking({ question, notice, answer, guide, onHelp, onSubmit }) {
  const answering = { answer, onSubmit };
  return (
    <Body hasFields>
      {notice && (
        <AppText variant="label" tone="warning">
          {notice}
        </AppText>
      )}
      <Card>
        <TypeBadge question={question} />
        <Prompt
          testID="question"
          question={question}
          variant={guide ? "strong" : "question"}
          showsPicture={!guide?.isReading}
        />
        {/* The keyboard would hide a map. */}
        {!guide && <AnswerField {...answering} onHelp={onHelp} autoFocus={!question.picture} />}
      </Card>
      {guide && (
        <Guide guide={guide}>
          <AnswerField
            {...answering}
            above={<LastSum guide={guide} />}
            autoFocus={!guide.isOpening}
          />
        </Guide>
      )}
      {guide?.current && (
        <Card>
          <AnswerField
            {...answering}
            isAside
            above={<AppText variant="hint">You can skip the steps.</AppText>}
          />
        </Card>
      )}
    </Body>
  );
}
