import { StyleSheet, View } from "react-native";
import { CHOICES } from "@/domain/teaching/guide";
import { layout, space } from "@/theme";
import { Announced } from "../Announced";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { ButtonRow } from "../ButtonRow";
import { useArrival } from "../focus/pane";
import { NumberField } from "../NumberField";
import { QuestionPicture } from "../QuestionPicture";
import { Diagnosis, spokenDiagnosis } from "../working/Diagnosis";
import { StepTitle } from "../working/Steps";

function Miss({ miss }) {
  if (!miss) return null;
  return (
    <Announced message={spokenDiagnosis(miss)}>
      <Diagnosis testID="guide-miss" {...miss} />
    </Announced>
  );
}

export function NumberAsk({ guide }) {
  const { solution, current, isReading, reply, miss, hasReplied, check, fillIn } = guide;
  const { lead, label } = current.task;
  return (
    <NumberField
      testID="guide-input"
      above={
        <>
          <StepTitle {...current} />
          {/* The map comes down to the field while its ruler is being read. */}
          {isReading && <QuestionPicture question={solution.problem} />}
          {lead && <AppText>{lead}</AppText>}
        </>
      }
      label={label}
      labelVariant="strong"
      field={reply}
      // At first the keyboard would hide what the scale means.
      autoFocus={hasReplied}
      blurOnSubmit={false}
      onSubmitEditing={check}
    >
      <View style={styles.afterField}>
        <Miss miss={miss} />
        <ButtonRow>
          <Button title="Check" onPress={check} />
          <Button kind="tinted" title="Show me" onPress={fillIn} />
        </ButtonRow>
      </View>
    </NumberField>
  );
}

export function ChoiceAsk({ guide }) {
  const { current, miss, hasReplied, choose, fillIn } = guide;
  const [block, start] = useArrival(miss ?? hasReplied);
  return (
    <View {...block} style={layout.snug}>
      <View {...start} style={layout.tight}>
        <StepTitle {...current} />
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

const styles = StyleSheet.create({ afterField: { ...layout.snug, marginTop: space.xs } });
