import { View } from "react-native";
import { CHOICES } from "@/domain/teaching/guide";
import { sentences } from "@/domain/teaching/wording";
import { layout } from "@/theme";
import { Announced } from "../Announced";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { ButtonRow } from "../ButtonRow";
import { FieldButtons } from "../FieldButtons";
import { useArrival } from "../focus/pane";
import { NumberField } from "../NumberField";
import { Diagnosis, spokenDiagnosis } from "../working/Diagnosis";
import { StepTitle } from "../working/Steps";

function Miss({ miss }) {
  if (!miss) return null;
  return (
    <Announced message={spokenDiagnosis(miss)}>
      <Diagnosis testID="guide-miss" tone={miss.isGoodWork ? "correct" : "warning"} {...miss} />
    </Announced>
  );
}

function Lead({ heading, lead, tip }) {
  return (
    <>
      {heading && <StepTitle {...heading} />}
      {Boolean(lead) && <AppText>{lead}</AppText>}
      {tip && <AppText variant="hint">{tip}</AppText>}
    </>
  );
}

export function NumberAsk({ guide }) {
  const { current, heading, reply, miss, isOpening, check, fillIn, submit } = guide;
  return (
    <NumberField
      testID="guide-input"
      above={<Lead heading={heading} {...current.task} />}
      label={current.task.label}
      labelVariant="strong"
      field={reply}
      // At first the keyboard would hide the map, or what the scale means.
      autoFocus={!isOpening}
      blurOnSubmit={false}
      onSubmitEditing={check}
      inputAccessoryViewButtonLabel="Check"
    >
      <Miss miss={miss} />
      <FieldButtons>
        <Button kind="tinted" title="Show me" onPress={fillIn} />
        {miss?.answer ? (
          <Button title={`Submit ${miss.answer.text}`} onPress={() => submit(miss.answer.value)} />
        ) : (
          <Button title="Check" onPress={check} />
        )}
      </FieldButtons>
    </NumberField>
  );
}

export function ChoiceAsk({ guide }) {
  const { current, heading, miss, isOpening, choose, fillIn } = guide;
  const [block, start] = useArrival(miss ?? !isOpening);
  return (
    <View {...block} style={layout.snug}>
      <View {...start} style={layout.tight}>
        <Lead heading={heading} />
        <AppText variant="strong">{current.choice.question}</AppText>
      </View>
      <Miss miss={miss} />
      <ButtonRow>
        {Object.entries(CHOICES).map(([operator, name]) => (
          <Button key={name} title={name} onPress={() => choose(operator)} />
        ))}
      </ButtonRow>
      <Button kind="tinted" title="Show me" onPress={fillIn} />
    </View>
  );
}

/** The usual answer field follows it. */
export function LastSum({ guide: { heading, ending } }) {
  const { lead, tip, sum } = ending;
  return (
    <Announced isPolite message={sentences("Last sum.", lead, tip, sum)} style={layout.tight}>
      <Lead heading={heading} {...ending} />
      <AppText testID="guide-sum" variant="question">
        {sum}
      </AppText>
    </Announced>
  );
}
