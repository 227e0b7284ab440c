import { CATEGORY_NAMES } from "@/domain/feedback";
import { joinUnits } from "@/domain/format";
import { countCharacters, MAX_FEEDBACK_LENGTH } from "@/domain/limits";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card, TintedBox } from "../Card";
import { Segments } from "../Choices";
import { TextField } from "../TextField";

/** form comes from useFeedbackForm. */
export function FeedbackForm({ form, onPickQuestion }) {
  const { draft, change, question, error, textRef, unlink } = form;
  return (
    <Card>
      <Segments
        showLabel
        label="Category"
        options={CATEGORY_NAMES}
        value={draft.category}
        onChange={(category) => change({ category })}
      />
      <TextField
        ref={textRef}
        multiline
        label="Your feedback"
        value={draft.text}
        onChangeText={(text) => change({ text })}
        error={error}
        hint={`${countCharacters(draft.text)} of ${MAX_FEEDBACK_LENGTH} characters`}
      />
      {question ? (
        <TintedBox>
          <AppText>{`Question: ${joinUnits(question.prompt)}`}</AppText>
          <Button kind="plain" icon="close" title="Unlink question" onPress={unlink} />
        </TintedBox>
      ) : (
        <Button kind="plain" icon="link-outline" title="Link a question" onPress={onPickQuestion} />
      )}
    </Card>
  );
}
