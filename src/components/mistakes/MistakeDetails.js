import { StyleSheet, View } from "react-native";
import { reviewAnswer, reviewQuestion } from "@/domain/teaching/review";
import { layout, space } from "@/theme";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { ButtonRow } from "../ButtonRow";
import { Explanation } from "../working/Explanation";

export function MistakeDetails({ mistake, question, onRemove, onTryAlike }) {
  const wasWrong = mistake.wrongCount > 0;
  const review =
    wasWrong && !mistake.questionChanged
      ? reviewAnswer(question, mistake.lastWrongAnswer)
      : reviewQuestion(question);
  return (
    <View style={styles.details}>
      <ButtonRow>
        <Button kind="tinted" title="Try one like it" onPress={onTryAlike} />
        <Button kind="tinted" tone="wrong" title="Remove" onPress={onRemove} />
      </ButtonRow>
      {wasWrong && mistake.questionChanged && (
        <AppText variant="hint">This question was edited after your last wrong answer.</AppText>
      )}
      <Explanation review={review} givenLabel="Last wrong answer" />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { ...layout.stack, padding: space.lg, paddingTop: space.xs },
});
