import { View } from "react-native";
import { TYPE_NAMES } from "@/domain/questionTypes";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Button } from "../Button";
import { ButtonRow } from "../ButtonRow";
import { Card } from "../Card";
import { useArrival } from "../focus/pane";
import { Guide, LastSum } from "../help/Guide";
import { NumberField } from "../NumberField";
import { Prompt } from "../Prompt";
import { Body, Footer } from "../Screen";

/** On a map the field does not take the focus, so the top of the question does. */
function TypeBadge({ question }) {
  const [, start] = useArrival(Boolean(question.picture));
  return (
    <View {...start}>
      <Badge>{TYPE_NAMES[question.type]}</Badge>
    </View>
  );
}

/** answer comes from useNumberField, and guide from useGuide. It is null until help is asked for. */
export function Asking({ question, notice, answer, guide, onHelp, onSubmit }) {
  // While a step is being asked, a Submit in the footer would pass for that step's button.
  const isMidHelp = Boolean(guide?.current);
  const field = (props) => (
    <NumberField
      testID="answer-input"
      label="Your answer"
      field={answer}
      blurOnSubmit={false}
      onSubmitEditing={onSubmit}
      {...props}
    />
  );
  return (
    <>
      <Body>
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
          {!guide && field({ autoFocus: !question.picture })}
        </Card>
        {guide && (
          <Guide guide={guide}>
            {!isMidHelp &&
              field({ above: <LastSum {...guide.ending} />, autoFocus: guide.hasReplied })}
          </Guide>
        )}
        {isMidHelp && (
          <Card>
            {field({
              above: <AppText variant="hint">You can skip the steps and answer now.</AppText>,
              children: <Button kind="tinted" title="Submit" onPress={onSubmit} />,
            })}
          </Card>
        )}
      </Body>
      {!isMidHelp && (
        <Footer>
          <ButtonRow>
            {!guide && <Button kind="tinted" title="Help me" onPress={onHelp} />}
            <Button title="Submit" onPress={onSubmit} />
          </ButtonRow>
        </Footer>
      )}
    </>
  );
}
