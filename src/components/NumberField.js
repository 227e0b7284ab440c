import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { UNITS } from "@/domain/units";
import { layout, typography } from "@/theme";
import { Announced } from "./Announced";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { TintedBox } from "./Card";
import { Segments } from "./Choices";
import { TextField } from "./TextField";

function Readings({ message, choices, onChoose }) {
  return (
    <TintedBox tone="warning">
      <Announced message={message}>
        <AppText variant="label" tone="warning">
          {message}
        </AppText>
      </Announced>
      <View style={layout.wrap}>
        {choices.map(({ label, text }) => (
          <Button key={text} title={label} style={styles.choice} onPress={() => onChoose(text)} />
        ))}
      </View>
    </TintedBox>
  );
}

/** field comes from useNumberField. */
export function NumberField({ field, ref, ...props }) {
  const ownRef = useRef(null);
  const input = ref ?? ownRef;
  const { text, setText, unit, reading, error } = field;
  const choose = (choice) => {
    setText(choice);
    input.current.focus();
  };
  return (
    <View style={layout.tight}>
      <TextField
        {...props}
        ref={input}
        value={text}
        onChangeText={setText}
        onBlur={field.onBlur}
        prefix={unit ? null : "1:"}
        suffix={unit}
        error={error}
        hint={reading.readAs && `Read as ${reading.readAs}`}
        isHintSpoken
        inputMode="decimal"
        returnKeyType="done"
        autoCorrect={false}
        style={styles.number}
      />
      {reading.choices && <Readings {...reading} onChoose={choose} />}
    </View>
  );
}

/** field comes from useDistanceField. */
export function DistanceField({ field, label, ...props }) {
  return (
    <View style={layout.tight}>
      <NumberField {...props} field={field} label={label} />
      <Segments
        label={`${label} unit`}
        options={UNITS}
        value={field.unit}
        onChange={field.setUnit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  number: { fontSize: typography.question.fontSize, fontWeight: typography.question.fontWeight },
  choice: { flexGrow: 1 },
});
