import { useLocalSearchParams } from "expo-router";
import { useRef } from "react";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card, TintedBox } from "@/components/Card";
import { Segments } from "@/components/Choices";
import { ErrorLine } from "@/components/ErrorLine";
import { TitleBar } from "@/components/TitleBar";
import { DistanceField } from "@/components/NumberField";
import { Body, Footer, Screen } from "@/components/Screen";
import { TextField } from "@/components/TextField";
import { DRILL_TYPES, TYPE_NAMES } from "@/domain/questionTypes";
import { goBackOr } from "@/services/navigation.service";
import { useQuestionForm } from "@/hooks/useQuestionForm";
import { useSettled } from "@/hooks/useSettled";

const TYPE_OPTIONS = Object.fromEntries(DRILL_TYPES.map((type) => [type, TYPE_NAMES[type]]));

export default function QuestionEditorScreen() {
  const form = useQuestionForm(useLocalSearchParams().id);
  const isSettled = useSettled();
  const mapInput = useRef(null);
  const realInput = useRef(null);
  const noteInput = useRef(null);
  // The focus scrolls the field that needs mending into view.
  const save = () =>
    ({ map: mapInput, real: realInput, note: noteInput })[form.save()]?.current.focus();

  return (
    <Screen>
      <TitleBar
        title={form.isNew ? "New question" : "Edit question"}
        onBack={() => goBackOr("/questions")}
      />
      <Body>
        <Card>
          <Segments
            showLabel
            label="Type"
            options={TYPE_OPTIONS}
            value={form.type}
            onChange={form.setType}
          />
          <DistanceField ref={mapInput} testID="map-input" label="Map distance" field={form.map} />
          <DistanceField
            ref={realInput}
            testID="real-input"
            label="Real distance"
            field={form.real}
          />
          {form.scale && (
            <TintedBox aria-live="polite">
              <AppText variant="heading" tone="primary">{`Scale ${form.scale}`}</AppText>
              {form.prompt && <AppText>{form.prompt}</AppText>}
            </TintedBox>
          )}
          <TextField
            ref={noteInput}
            multiline
            label="Note (optional)"
            value={form.note}
            onChangeText={form.setNote}
            error={form.noteError}
            hint="Shown after the question is answered."
          />
        </Card>
      </Body>
      <Footer>
        <ErrorLine message={form.scaleError} />
        <Button title="Save" waiting={!isSettled} onPress={save} />
      </Footer>
    </Screen>
  );
}
