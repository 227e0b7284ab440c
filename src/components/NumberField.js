import { StyleSheet } from "react-native";
import { UNITS } from "@/domain/units";
import { typography } from "@/theme";
import { Announced } from "./Announced";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { TintedBox } from "./Card";
import { Segments } from "./Choices";
import { SpokenLine } from "./SpokenLine";
import { TextField } from "./TextField";

function Readings({ message, choices, onChoose }) {
  return (
    <TintedBox tone="warning">
      <Announced message={message}>
        <AppText variant="label" tone="warning">
          {message}
        </AppText>
      </Announced>
      <ButtonRow>
        {choices.map(({ label, text }) => (
          <Button key={text} title={label} onPress={() => onChoose(text)} />
        ))}
      </ButtonRow>
    </TintedBox>
  );
}

/** field comes from useNumberField. */
export function NumberField({ field, children, ...props }) {
  const { text, setText, unit, readAs, offer, error, inputRef, focus, onBlur } = field;
  const choose = (choice) => {
    setText(choice);
    focus();
  };
  return (
    <TextField
      {...props}
      ref={inputRef}
      value={text}
      onChangeText={setText}
      onBlur={onBlur}
      prefix={unit ? null : "1:"}
      suffix={unit}
      error={error}
      inputMode="decimal"
      returnKeyType="done"
      autoCorrect={false}
      style={styles.number}
    >
      {readAs && <SpokenLine followsTyping variant="hint">{`Read as ${readAs}`}</SpokenLine>}
      {offer && <Readings {...offer} onChoose={choose} />}
      {children}
    </TextField>
  );
}

export function UnitPicker({ field, ...props }) {
  return <Segments {...props} options={UNITS} value={field.unit} onChange={field.setUnit} />;
}

/** field comes from useDistanceField. */
export function DistanceField({ field, label, ...props }) {
  return (
    <NumberField {...props} field={field} label={label}>
      <UnitPicker label={`${label} unit`} field={field} />
    </NumberField>
  );
}

const styles = StyleSheet.create({
  number: { fontSize: typography.question.fontSize, fontWeight: typography.question.fontWeight },
});
